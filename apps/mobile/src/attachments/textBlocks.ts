/** One Text element of this length lays out quickly on a phone. */
const MAX_BLOCK_LENGTH = 2000;

export interface TextBlock {
  text: string;
  /** Set on the first block of a numbered page. */
  pageNumber?: number;
}

function findBlockEnd(text: string, start: number): number {
  const limit = start + MAX_BLOCK_LENGTH;
  if (text.length <= limit) return text.length;
  const candidate = text.slice(start, limit);
  for (const separator of ['\n', ' ']) {
    const index = candidate.lastIndexOf(separator);
    if (index > 0) return start + index + 1;
  }
  const isInSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
  return isInSurrogatePair ? limit - 1 : limit;
}

/** Cuts extracted text into list items. Text after page `pageCount`, such as footnotes, has no number. */
export function splitTextBlocks(extractedText: string, pageCount = 0): TextBlock[] {
  const blocks: TextBlock[] = [];
  extractedText.split('\f').forEach((pageText, pageIndex) => {
    for (let start = 0; start < pageText.length;) {
      const end = findBlockEnd(pageText, start);
      const pageNumber = start === 0 && pageIndex < pageCount ? pageIndex + 1 : undefined;
      blocks.push({ text: pageText.slice(start, end).replace(/\n$/, ''), pageNumber });
      start = end;
    }
  });
  return blocks;
}
