import type { Huddle, PlaybackPosition, Turn } from '@quintet/contracts';
import type { LiveApi } from '../../api/live';
import type { Services } from '../../services';
import { createChunkUploader } from './chunkUploader';
import type { Outbox } from './outbox';
import {
  isOutboxEmpty,
  listUntranscribedChunks,
  removeTurns,
  withholdTurns,
  type DraftChunk,
} from './outboxState';
import { createTurnSender } from './turnSender';
import type { UploadSchedule } from './uploadSchedule';

export interface Delivery {
  getUploadSchedule(): UploadSchedule;
  /** Chunks are transcribed in every phase. Turns are sent only under `joinedEpoch`. */
  update(joinedEpoch: number | null): void;
  /** Call with a current transcript. The queue becomes a draft if the huddle went on without it. */
  withholdIfOutdated(huddle: Huddle): void;
  stop(): void;
}

interface DeliveryOptions {
  clientId: string;
  liveApi: LiveApi;
  services: Pick<Services, 'clock' | 'files'>;
  outbox: Outbox;
  isTurnStored: (turnId: string) => boolean;
  getPlaybackPosition: () => PlaybackPosition | undefined;
  onText: (chunk: DraftChunk, text: string) => void;
  onStored: (turn: Turn) => void;
  onRequestFailure: (error: unknown) => void;
  onChange: () => void;
}

/** Empties the outbox into the server. */
export function createDelivery(options: DeliveryOptions): Delivery {
  const { outbox } = options;
  const uploader = createChunkUploader(options);
  const sender = createTurnSender({
    ...options,
    clock: options.services.clock,
    onInvalid: () => outbox.apply(withholdTurns),
  });
  let wasJoined = false;

  // The transcript is the proof of delivery, since the response to a request can be lost.
  function removeStoredTurns() {
    outbox.apply(state => removeTurns(state, options.isTurnStored));
  }

  return {
    getUploadSchedule: () => uploader.getSchedule(),
    update(joinedEpoch) {
      if (joinedEpoch !== null && !wasJoined) uploader.retryNow();
      wasJoined = joinedEpoch !== null;
      removeStoredTurns();
      uploader.update(listUntranscribedChunks(outbox.getState()));
      sender.update(outbox.getState().turns[0], joinedEpoch);
    },
    withholdIfOutdated(huddle) {
      removeStoredTurns();
      if (isOutboxEmpty(outbox.getState())) return;
      const isResumedHere = huddle.status === 'active' && huddle.clientId === options.clientId;
      const expectedEpoch = (outbox.getEpoch() ?? Infinity) + (isResumedHere ? 1 : 0);
      if (huddle.status !== 'ended' && huddle.epoch <= expectedEpoch) return;
      outbox.setEpoch(null);
      outbox.apply(withholdTurns);
    },
    stop() {
      uploader.update([]);
      sender.update(undefined, null);
    },
  };
}
