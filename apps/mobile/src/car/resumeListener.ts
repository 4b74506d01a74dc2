import { v4 as createUuid } from 'uuid';
import type { LiveApi } from '../api/live';
import { createTimer } from '../common/timer';
import { transcribeChunk } from '../live/outbox/transcribeChunk';
import type { Services } from '../services';
import type { SpeechChunk } from '../voice/microphone';
import { classifySpeech } from '../voice/speechKind';
import { isResumeCommand } from './spokenCommands';

const LISTENING_DURATION_MS = 60_000;

export interface ResumeListener {
  isListening(): boolean;
  start(): void;
  stop(): void;
  /** Takes the chunk, and returns true, if its speech began while this listener was listening. */
  acceptChunk(chunk: SpeechChunk, playedText: string | null): boolean;
}

interface ResumeListenerOptions {
  liveApi: LiveApi;
  services: Pick<Services, 'clock' | 'files'>;
  onResume: () => void;
  onChange: () => void;
}

/** Listens for "resume" after a spoken pause. Nothing else that it hears is kept. */
export function createResumeListener(options: ResumeListenerOptions): ResumeListener {
  const { clock, files } = options.services;
  const timer = createTimer(clock, () => {
    stop();
    options.onChange();
  });
  let controller: AbortController | null = null;
  let stoppedAt = 0;

  function stop() {
    if (!controller) return;
    timer.cancel();
    controller.abort();
    controller = null;
    stoppedAt = clock.now();
  }

  async function checkChunk({ file }: SpeechChunk, playedText: string | null, signal: AbortSignal) {
    const upload = { utteranceId: createUuid(), chunkIndex: 0, file };
    const text = await transcribeChunk(options.liveApi, files, upload, signal).catch(() => null);
    void files.remove(file);
    if (text === null || signal.aborted) return;
    if (classifySpeech(text, playedText) === 'words' && isResumeCommand(text)) options.onResume();
  }

  return {
    isListening: () => controller !== null,
    start() {
      controller = new AbortController();
      timer.start(LISTENING_DURATION_MS);
    },
    stop,
    acceptChunk(chunk, playedText) {
      if (controller) void checkChunk(chunk, playedText, controller.signal);
      else if (chunk.speech.startedAt < stoppedAt) void files.remove(chunk.file);
      else return false;
      return true;
    },
  };
}
