import { normalizePhrase, splitWords } from './words';

export type SpeechKind = 'words' | 'nothing' | 'echo' | 'acknowledgement';

const ACKNOWLEDGEMENT =
  /^((m+h*m*|h+m+|u+h+|u+m+|huh|a+h+|aha|o+h+|yeah|yep|yup|yes|ok|okay|right|alright|all right|sure|true|exactly|interesting|i see|got it|makes sense) )+$/;

/** Below 1, because the transcriber gets some words of an echo wrong. */
const MIN_ECHO_RATIO = 0.5;

function listWordPairs(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]} ${word}`);
}

/** Compares word pairs, so that a reply which reuses the advisor's words is not an echo. */
function isEcho(heardWords: string[], playedText: string): boolean {
  const playedPhrase = ` ${normalizePhrase(playedText)} `;
  const fragments = heardWords.length === 1 ? heardWords : listWordPairs(heardWords);
  const matchCount = fragments.filter(fragment => playedPhrase.includes(` ${fragment} `)).length;
  return matchCount / fragments.length > MIN_ECHO_RATIO;
}

/** `playedText` is what the device said during the speech, or null if the user had the floor. */
export function classifySpeech(text: string, playedText: string | null): SpeechKind {
  const words = splitWords(text);
  if (words.length === 0) return 'nothing';
  if (playedText === null) return 'words';
  if (isEcho(words, playedText)) return 'echo';
  return ACKNOWLEDGEMENT.test(`${words.join(' ')} `) ? 'acknowledgement' : 'words';
}
