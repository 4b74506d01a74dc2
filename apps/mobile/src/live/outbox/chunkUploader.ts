import type { LiveApi } from '../../api/live';
import { createTimer, runWithTimeout } from '../../common/timer';
import type { Services } from '../../services';
import type { DraftChunk } from './outboxState';
import { transcribeChunk } from './transcribeChunk';
import {
  clearRetryDelays,
  EMPTY_SCHEDULE,
  getDueTime,
  recordFailure,
  recordSuccess,
  type UploadSchedule,
} from './uploadSchedule';

const CHUNK_TIMEOUT_MS = 10_000;
/** Leaves half of a browser's six connections for turns and the advisors' audio. */
const MAX_CONCURRENT_UPLOAD_COUNT = 3;

export interface ChunkUploader {
  getSchedule(): UploadSchedule;
  /** Uploads `chunks` until each has a text, and aborts every other upload. */
  update(chunks: readonly DraftChunk[]): void;
  retryNow(): void;
}

interface ChunkUploaderOptions {
  liveApi: LiveApi;
  services: Pick<Services, 'clock' | 'files'>;
  onText: (chunk: DraftChunk, text: string) => void;
  onRequestFailure: (error: unknown) => void;
  onChange: () => void;
}

export function createChunkUploader(options: ChunkUploaderOptions): ChunkUploader {
  const { clock, files } = options.services;
  const retryTimer = createTimer(clock, options.onChange);
  const uploads = new Map<string, AbortController>();
  let schedule = EMPTY_SCHEDULE;

  async function upload(chunk: DraftChunk) {
    const { uri } = chunk.file;
    const controller = new AbortController();
    uploads.set(uri, controller);
    const text = await runWithTimeout(clock, CHUNK_TIMEOUT_MS, controller, signal =>
      transcribeChunk(options.liveApi, files, chunk, signal)
    ).catch((error: unknown) => {
      options.onRequestFailure(error);
      return null;
    });
    if (uploads.get(uri) !== controller) return;
    uploads.delete(uri);
    schedule =
      text === null ? recordFailure(schedule, uri, clock.now()) : recordSuccess(schedule, uri);
    if (text !== null) options.onText(chunk, text);
    options.onChange();
  }

  return {
    getSchedule: () => schedule,
    update(chunks) {
      for (const [uri, controller] of uploads) {
        if (chunks.some(chunk => chunk.file.uri === uri)) continue;
        uploads.delete(uri);
        controller.abort();
      }
      // The chunk that has been due the longest goes first, so retries cannot starve new chunks.
      const waitingChunks = chunks
        .filter(chunk => !uploads.has(chunk.file.uri))
        .map(chunk => ({ chunk, delayMs: getDueTime(schedule, chunk.file.uri) - clock.now() }))
        .sort((a, b) => a.delayMs - b.delayMs)
        .slice(0, MAX_CONCURRENT_UPLOAD_COUNT - uploads.size);
      retryTimer.cancel();
      for (const { chunk, delayMs } of waitingChunks) {
        if (delayMs > 0) return retryTimer.start(delayMs);
        void upload(chunk);
      }
    },
    retryNow() {
      schedule = clearRetryDelays(schedule);
    },
  };
}
