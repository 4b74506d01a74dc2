import { createSound } from 'react-native-nitro-sound';
import { runExclusive } from '../common/runExclusive';

const END_EVENT_TIMEOUT_MS = 3000;

export interface Playback {
  /** Resolves when the file ends or is stopped. Rejects if it cannot be played. */
  completion: Promise<void>;
  pause(): void;
  resume(): void;
  stop(): void;
}

/** Plays the file at `path` once, on its own native player, so that no late event reaches another. */
export function startPlayback(path: string, speed: number): Playback {
  const sound = createSound();
  let state: 'playing' | 'paused' | 'finished' = 'playing';
  let durationMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let settle: (error?: Error) => void;
  const completion = new Promise<void>((resolve, reject) => {
    settle = error => (error ? reject(error) : resolve());
  });

  function setState(nextState: typeof state): void {
    state = nextState;
    clearTimeout(timer);
    if (state !== 'playing') return;
    // The library emits no event after a decoding error.
    const timeoutMs = durationMs / speed + END_EVENT_TIMEOUT_MS;
    timer = setTimeout(
      () => finish(new Error(`${path} did not end in ${timeoutMs} ms`)),
      timeoutMs
    );
  }

  function finish(error?: Error): void {
    if (state === 'finished') return;
    setState('finished');
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    runCommand(() => sound.stopPlayer());
    settle(error);
  }

  // The native player rejects a command that arrives before it has started.
  function runCommand(command: () => Promise<unknown>): void {
    runExclusive(sound, command).catch(finish);
  }

  sound.addPlaybackEndListener(() => finish());
  sound.addPlayBackListener(({ duration }) => {
    // While this listener exists, iOS reports the end 100 ms early, in the middle of a word.
    sound.removePlayBackListener();
    durationMs = duration;
    setState(state);
  });
  setState('playing');
  runCommand(async () => {
    await sound.startPlayer(path);
    // Android accepts a speed only for a started player.
    await sound.setPlaybackSpeed(speed);
  });

  return {
    completion,
    pause() {
      if (state !== 'playing') return;
      setState('paused');
      runCommand(() => sound.pausePlayer());
    },
    resume() {
      if (state !== 'paused') return;
      setState('playing');
      runCommand(() => sound.resumePlayer());
    },
    stop: () => finish(),
  };
}
