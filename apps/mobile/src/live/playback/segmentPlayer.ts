import { PlaybackBlockedError, type AudioClip } from '../../services';
import type { OutputLog } from '../../voice/outputLog';
import type { Segment } from './playbackQueue';

export interface SegmentPlayer {
  /** The segment that is playing, paused or blocked. */
  getSegment(): Segment | null;
  isBlocked(): boolean;
  /** Takes ownership of `clip`. */
  play(segment: Segment, clip: AudioClip, speed: number): void;
  setPaused(isPaused: boolean): void;
  /** Call from a user gesture. */
  unblock(): void;
  stop(): void;
}

interface Playback {
  segment: Segment;
  clip: AudioClip;
  speed: number;
  status: 'playing' | 'paused' | 'blocked';
  endOutput: () => void;
}

/** Plays one clip at a time, and calls `onChange` when it ends or the platform blocks it. */
export function createSegmentPlayer(outputLog: OutputLog, onChange: () => void): SegmentPlayer {
  let current: Playback | null = null;

  function stop() {
    current?.endOutput();
    current?.clip.release();
    current = null;
  }

  async function run(playback: Playback) {
    playback.status = 'playing';
    // A clip that fails in another way counts as finished, since its text is on screen.
    const isBlocked = await playback.clip.play(playback.speed).then(
      () => false,
      (error: unknown) => error instanceof PlaybackBlockedError
    );
    if (current !== playback) return;
    if (isBlocked) playback.status = 'blocked';
    else stop();
    onChange();
  }

  return {
    getSegment: () => current?.segment ?? null,
    isBlocked: () => current?.status === 'blocked',
    play(segment, clip, speed) {
      current = {
        segment,
        clip,
        speed,
        status: 'playing',
        endOutput: outputLog.begin(segment.text),
      };
      void run(current);
    },
    setPaused(isPaused) {
      if (isPaused && current?.status === 'playing') {
        current.status = 'paused';
        current.clip.pause();
      } else if (!isPaused && current?.status === 'paused') {
        current.status = 'playing';
        current.clip.resume();
      }
    },
    unblock() {
      if (current?.status === 'blocked') void run(current);
    },
    stop,
  };
}
