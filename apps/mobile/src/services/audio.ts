import type { LocalFile, RemoteFile } from './files';

/** A complete audio file that can be decoded alone. */
export interface RecordedChunk {
  file: LocalFile;
  durationMs: number;
}

/** The caller waits for each call to settle before it makes the next. */
export interface AudioRecorder {
  /**
   * Opens the microphone with echo cancellation. `onLevel` receives the input level in dBFS every
   * 50 ms or less.
   */
  start(onLevel: (levelDb: number) => void): Promise<void>;
  /**
   * Closes the current file and continues in a new one. The caller owns the returned file. Rejects
   * if the file has no frame yet; the recording goes on.
   */
  cutChunk(): Promise<RecordedChunk>;
  /** Releases the microphone. Resolves to null if nothing was being recorded. */
  stop(): Promise<RecordedChunk | null>;
}

/** Audio that is downloaded and ready to start without delay. One clip plays at a time. */
export interface AudioClip {
  /**
   * Resolves when the clip ends or is released. Rejects with `PlaybackBlockedError` if the platform
   * needs a user gesture first; call it again from one.
   */
  play(speed: number): Promise<void>;
  pause(): void;
  /** Continues from the position of `pause`. */
  resume(): void;
  /** Stops the clip if it plays, and frees its file. */
  release(): void;
}

export interface AudioPlayer {
  load(source: RemoteFile, signal: AbortSignal): Promise<AudioClip>;
}

export class PlaybackBlockedError extends Error {}

export type AudioSessionEvent = 'interruptionBegan' | 'interruptionEnded' | 'routeLost';

/**
 * Reports calls and disconnected headsets. On a phone, a subscription also holds the audio focus
 * from the first sound on. `interruptionEnded` does not follow if another player took over.
 */
export interface AudioSession {
  subscribe(listener: (event: AudioSessionEvent) => void): () => void;
}

/** The platform's own text-to-speech, which works without the network. */
export interface SpeechAnnouncer {
  /** Resolves when `text` has been spoken or stopped. Never rejects. */
  speak(text: string): Promise<void>;
  stop(): void;
}
