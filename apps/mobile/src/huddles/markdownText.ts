const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** Characters that start inline markup, HTML, entities, tables or math anywhere in a line. */
const INLINE_MARKUP = /[\\`*_[\]<>&~|#$]/g;
/** A list marker, a thematic break or a heading's underline. */
const BLOCK_MARKER = /^[-+=]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])/;

function escapeLine(line: string): string {
  return line
    .replace(INLINE_MARKUP, '\\$&')
    .replace(BLOCK_MARKER, '\\$&')
    .replace(ORDERED_LIST_MARKER, '$1\\$2');
}

/** Indentation is dropped, because four spaces would start a code block. */
function escapeLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(line => escapeLine(line.trim()))
    .filter(line => line !== '');
}

/** Escapes `text` for a heading or a list item, which must stay on one line. */
export function escapeInlineText(text: string): string {
  return escapeLines(text).join(' ');
}

/** Escapes `text` as one paragraph per line. */
export function escapeParagraphs(text: string): string {
  return escapeLines(text).join('\n\n');
}
