import { normalizePhrase, splitWords } from './words';

/** Transcribers put a full stop after any fragment, so the last word is the better evidence. */
const CONTINUATION_WORDS = new Set(
  (
    'a an the my your our their and but or so because if unless although whether than when ' +
    "while which of for to with from at into about as is are was were i i'm um uh er"
  ).split(' ')
);

const DONE_PHRASES = new Set(['done', "i'm done", 'i am done', "that's it", 'over to you']);
const LAST_CLAUSE = /[^.!?,]+[.!?,\s]*$/;

export function isCompleteSentence(text: string): boolean {
  if (/[?!？！。]["”]?$/.test(text)) return true;
  if (!/[^.]\.["”]?$/.test(text)) return false;
  return !CONTINUATION_WORDS.has(splitWords(text).at(-1) ?? '');
}

/** Returns `text` without its last clause if that clause only says "done", and otherwise null. */
export function removeDonePhrase(text: string): string | null {
  const clause = LAST_CLAUSE.exec(text);
  if (!clause || !DONE_PHRASES.has(normalizePhrase(clause[0]))) return null;
  return text.slice(0, clause.index).trim();
}
