/** Transcribers describe sounds in brackets, as in "[BLANK_AUDIO]" or "(coughs)". */
const SOUND_DESCRIPTION = /\[[^\]]*\]|\([^)]*\)/g;
const WORD_SEPARATOR = /[\s.,!?;:…"“”*♪\-–—。，、！？]+/;

/** Lower-case words without punctuation, for comparing what was said. */
export function splitWords(text: string): string[] {
  return text
    .replace(SOUND_DESCRIPTION, ' ')
    .replace(/’/g, "'")
    .toLowerCase()
    .split(WORD_SEPARATOR)
    .filter(word => word !== '');
}

export function normalizePhrase(text: string): string {
  return splitWords(text).join(' ');
}
