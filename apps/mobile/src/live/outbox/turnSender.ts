import type { PlaybackPosition, Turn } from '@quintet/contracts';
import { getFailureCode, type FailureCode } from '../../api/apiError';
import type { LiveApi } from '../../api/live';
import { createTimer } from '../../common/timer';
import type { Clock } from '../../services';
import type { OutgoingTurn } from './outboxState';

const RETRY_DELAY_MS = 2000;
const INVALID_TURN_CODES: readonly FailureCode[] = [
  'invalid_request',
  'body_too_large',
  'id_conflict',
];

export interface TurnSender {
  /** Sends `turn`, the first in the queue, until the server has it. Null `joinedEpoch` waits. */
  update(turn: OutgoingTurn | undefined, joinedEpoch: number | null): void;
}

interface TurnSenderOptions {
  liveApi: LiveApi;
  clock: Clock;
  getPlaybackPosition: () => PlaybackPosition | undefined;
  onStored: (turn: Turn) => void;
  /** The server will never accept the turn as it is. */
  onInvalid: () => void;
  onRequestFailure: (error: unknown) => void;
  onChange: () => void;
}

/** Sends one turn at a time, which keeps their order. A repeated id is stored only once. */
export function createTurnSender(options: TurnSenderOptions): TurnSender {
  const { liveApi, clock, onChange } = options;
  const retryTimer = createTimer(clock, onChange);
  let retryAt = 0;
  let isSending = false;

  async function send(turn: OutgoingTurn, epoch: number) {
    isSending = true;
    try {
      const playbackPosition = options.getPlaybackPosition();
      options.onStored(await liveApi.createTurn({ ...turn, epoch, playbackPosition }));
    } catch (error) {
      retryAt = clock.now() + RETRY_DELAY_MS;
      if (INVALID_TURN_CODES.includes(getFailureCode(error))) options.onInvalid();
      else options.onRequestFailure(error);
    }
    isSending = false;
    onChange();
  }

  return {
    update(turn, joinedEpoch) {
      retryTimer.cancel();
      if (!turn || joinedEpoch === null || isSending) return;
      if (retryAt > clock.now()) retryTimer.start(retryAt - clock.now());
      else void send(turn, joinedEpoch);
    },
  };
}
