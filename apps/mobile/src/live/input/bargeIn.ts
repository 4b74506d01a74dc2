import type { SpeechKind } from '../../voice/speechKind';
import type { Speech } from '../../voice/voiceActivity';

/** What the false interruptions so far have shown about the loudspeaker's echo. */
export interface EchoEstimate {
  peakDb: number;
  /** Consecutive interruptions that held no words. */
  emptyCount: number;
}

export const NO_ECHO: EchoEstimate = { peakDb: -Infinity, emptyCount: 0 };

const ECHO_MARGIN_DB = 4;
/** One sound without words is a cough. A second is an echo that was too short to transcribe. */
const ECHO_EMPTY_COUNT = 2;
/** Playback continues if the text has not arrived by then, and stops again if it holds words. */
const MAX_HOLD_MS = 4000;

/** Without the estimate, an echo would pause playback again each time that it continues. */
export function updateEchoEstimate(
  estimate: EchoEstimate,
  kind: SpeechKind,
  peakDb: number
): EchoEstimate {
  const emptyCount = kind === 'nothing' ? estimate.emptyCount + 1 : 0;
  const isEcho = kind === 'echo' || emptyCount >= ECHO_EMPTY_COUNT;
  return { peakDb: isEcho ? Math.max(estimate.peakDb, peakDb) : estimate.peakDb, emptyCount };
}

export function isLouderThanEcho(estimate: EchoEstimate, peakDb: number | null): boolean {
  return peakDb !== null && peakDb > estimate.peakDb + ECHO_MARGIN_DB;
}

/** The time until which playback waits for the text of `untranscribedSpeech`. */
export function getHoldDeadline(estimate: EchoEstimate, untranscribedSpeech: Speech[]): number {
  const deadlines = untranscribedSpeech
    .filter(speech => isLouderThanEcho(estimate, speech.peakDb))
    .map(speech => speech.endedAt + MAX_HOLD_MS);
  return Math.max(0, ...deadlines);
}
