import { runExclusive } from '../common/runExclusive';
import type { RecordedChunk, Services } from '../services';
import { shouldCutChunk } from './chunking';
import { appendLevel, EMPTY_HISTORY, type LevelHistory } from './noiseFloor';
import { detectVoiceActivity, getMeterLevel, type Speech } from './voiceActivity';

export interface SpeechChunk extends RecordedChunk {
  speech: Speech;
}

export interface MicrophoneState {
  /** The peak level of speech that has not reached `onChunk` yet. Null if there is none. */
  speechPeakDb: number | null;
  /** The recorder is closing a file that holds speech. */
  isSavingSpeech: boolean;
}

export interface Microphone {
  getState(): MicrophoneState;
  setOpen(isOpen: boolean): void;
  /** Cuts the current chunk at once if it holds speech. */
  flush(): void;
}

interface MicrophoneOptions {
  services: Pick<Services, 'clock' | 'files' | 'recorder'>;
  /** Receives each chunk that holds speech, in order, and owns its file. */
  onChunk: (chunk: SpeechChunk) => void;
  onLevel: (level: number) => void;
  onChange: () => void;
  onStartFailure: () => void;
}

interface Recording {
  levels: LevelHistory;
  chunkStartedAt: number;
  speech: Speech | null;
}

/** Drives the recorder: detects speech in its levels, cuts chunks and removes the silent ones. */
export function createMicrophone(options: MicrophoneOptions): Microphone {
  const { clock, files, recorder } = options.services;
  const savingSpeech = new Set<Speech>();
  let recording: Recording | null = null;

  function saveChunk(source: Recording, closeFile: () => Promise<RecordedChunk | null>) {
    const { speech } = source;
    if (speech) savingSpeech.add(speech);
    source.speech = null;
    source.chunkStartedAt = clock.now();
    void runExclusive(recorder, async () => {
      // Android refuses to close a file without frames, and goes on recording.
      const chunk = await closeFile().catch(() => null);
      if (chunk && speech) options.onChunk({ ...chunk, speech });
      else if (chunk) void files.remove(chunk.file);
      if (speech) savingSpeech.delete(speech);
      options.onChange();
    });
  }

  function cutChunk(source: Recording) {
    saveChunk(source, () => recorder.cutChunk());
  }

  function handleLevel(source: Recording, levelDb: number) {
    if (recording !== source) return;
    const time = clock.now();
    const previousPeakDb = source.speech?.peakDb;
    source.levels = appendLevel(source.levels, { time, levelDb });
    const activity = detectVoiceActivity(source.levels, source.chunkStartedAt);
    source.speech = activity.speech;
    options.onLevel(getMeterLevel(levelDb));
    if (shouldCutChunk(time - source.chunkStartedAt, activity)) cutChunk(source);
    if (source.speech?.peakDb !== previousPeakDb) options.onChange();
  }

  function open() {
    const source: Recording = { levels: EMPTY_HISTORY, chunkStartedAt: clock.now(), speech: null };
    recording = source;
    runExclusive(recorder, () => {
      source.chunkStartedAt = clock.now();
      return recorder.start(levelDb => handleLevel(source, levelDb));
    }).catch(() => {
      if (recording === source) options.onStartFailure();
    });
  }

  function close(source: Recording) {
    recording = null;
    saveChunk(source, () => recorder.stop());
    options.onLevel(0);
  }

  return {
    getState() {
      const unsavedSpeech = [...savingSpeech, ...(recording?.speech ? [recording.speech] : [])];
      const peaksDb = unsavedSpeech.map(speech => speech.peakDb);
      return {
        speechPeakDb: peaksDb.length > 0 ? Math.max(...peaksDb) : null,
        isSavingSpeech: savingSpeech.size > 0,
      };
    },
    setOpen(isOpen) {
      if (isOpen && !recording) open();
      else if (!isOpen && recording) close(recording);
    },
    flush() {
      if (recording?.speech) cutChunk(recording);
    },
  };
}
