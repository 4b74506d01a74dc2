import type { AudioRecorder, RecordedChunk } from '@quintet/mobile/src/services';
import type { BrowserAudioSession } from './audioSession';
import { saveDurableFile } from './files';
import { openMicrophone, type Microphone } from './microphone';

const BITS_PER_SECOND = 32_000;

type FinishChunk = () => Promise<RecordedChunk>;

// A time slice of one MediaRecorder cannot be decoded alone, so each chunk has its own recorder.
function startChunk(stream: MediaStream): FinishChunk {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
  const recording = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  const startedAt = performance.now();
  recorder.start();

  return async () => {
    const durationMs = Math.round(performance.now() - startedAt);
    recorder.stop();
    const blob = await recording;
    const extension = /\/(\w+)/.exec(blob.type)?.[1] ?? 'webm';
    return { file: await saveDurableFile(blob, `chunk.${extension}`), durationMs };
  };
}

export function createRecorder(audioSession: BrowserAudioSession): AudioRecorder {
  let microphone: Microphone | null = null;
  let finishChunk: FinishChunk | null = null;

  return {
    async start(onLevel) {
      if (microphone) throw new Error('start was called while recording');
      microphone = await openMicrophone(onLevel, audioSession);
      finishChunk = startChunk(microphone.stream);
    },
    async cutChunk() {
      if (!microphone || !finishChunk) throw new Error('cutChunk was called before start');
      const finishPreviousChunk = finishChunk;
      // The next recorder starts first, so that no sample falls between the two files.
      finishChunk = microphone.stream.active ? startChunk(microphone.stream) : null;
      return finishPreviousChunk();
    },
    stop() {
      const chunk = finishChunk?.() ?? Promise.resolve(null);
      microphone?.close();
      microphone = null;
      finishChunk = null;
      return chunk;
    },
  };
}
