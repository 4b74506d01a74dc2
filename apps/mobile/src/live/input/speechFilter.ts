import { createTimer } from '../../common/timer';
import type { Clock } from '../../services';
import { classifySpeech } from '../../voice/speechKind';
import type { Outbox } from '../outbox/outbox';
import { listUntranscribedChunks, setChunkText, type DraftChunk } from '../outbox/outboxState';
import { getHoldDeadline, isLouderThanEcho, NO_ECHO, updateEchoEstimate } from './bargeIn';

export interface SpeechFilter {
  /** Adds the text to the draft unless it is nothing, an echo or a lone acknowledgement. */
  receiveText(chunk: DraftChunk, text: string): void;
  /** Returns whether playback must wait to learn what the user is saying. */
  update(speechPeakDb: number | null): boolean;
  /** The next stretch may use another loudspeaker. */
  reset(): void;
}

export function createSpeechFilter(
  clock: Clock,
  outbox: Outbox,
  onChange: () => void
): SpeechFilter {
  const holdTimer = createTimer(clock, onChange);
  let echo = NO_ECHO;

  return {
    receiveText(chunk, text) {
      const { draft } = outbox.getState();
      const kind = classifySpeech(text, chunk.playedText);
      if (chunk.playedText) echo = updateEchoEstimate(echo, kind, chunk.speech.peakDb);
      const isMidTurn = draft.text !== '' && !draft.isHeld;
      const isKept = kind === 'words' || (kind === 'acknowledgement' && isMidTurn);
      outbox.apply(state => setChunkText(state, chunk.file.uri, isKept ? text.trim() : ''));
    },
    update(speechPeakDb) {
      const speech = listUntranscribedChunks(outbox.getState()).map(chunk => chunk.speech);
      const remainingMs = getHoldDeadline(echo, speech) - clock.now();
      if (remainingMs > 0) holdTimer.start(remainingMs);
      else holdTimer.cancel();
      return remainingMs > 0 || isLouderThanEcho(echo, speechPeakDb);
    },
    reset() {
      holdTimer.cancel();
      echo = NO_ECHO;
    },
  };
}
