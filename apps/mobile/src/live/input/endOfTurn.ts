import { limits } from '@quintet/contracts';
import { isCompleteSentence } from '../../voice/sentence';

export type EndOfTurnMode =
  /** The user has ended the turn, by the talk button or by saying "done". */
  | 'requested'
  /** Open microphone: the text decides. */
  | 'adaptive'
  /** "Let me finish". */
  | 'manual';

const TRAILING_SENTENCE_WAIT_MS = 2500;
/** Leaves room for the text of one more chunk. */
const MAX_DRAFT_LENGTH = limits.TurnText.maxLength - 1000;

/** The silence after `text` that ends the turn. Infinite if no silence does. */
export function getEndOfTurnSilenceMs(text: string, mode: EndOfTurnMode): number {
  if (mode === 'requested' || text.length > MAX_DRAFT_LENGTH) return 0;
  if (mode === 'manual') return Infinity;
  return isCompleteSentence(text) ? 0 : TRAILING_SENTENCE_WAIT_MS;
}
