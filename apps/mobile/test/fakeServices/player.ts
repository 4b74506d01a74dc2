import {
  PlaybackBlockedError,
  type AudioClip,
  type AudioPlayer,
  type Clock,
  type RemoteFile,
} from '../../src/services';
import { downloadBlob } from './files';

export interface PlaybackEvent {
  type: 'started' | 'paused' | 'resumed' | 'stopped';
  url: string;
  speed: number;
  time: number;
}

/** Downloads each clip from the server, and plays it silently for `clipDurationMs` on the clock. */
export class FakePlayer implements AudioPlayer {
  clipDurationMs = 100;
  /** Rejects `play`, as a browser does before the first gesture. */
  isBlocked = false;
  /** Clips that are loaded and not released. */
  openClipCount = 0;
  readonly events: PlaybackEvent[] = [];

  constructor(private readonly clock: Clock) {}

  get isPlaying(): boolean {
    const lastType = this.events.at(-1)?.type;
    return lastType === 'started' || lastType === 'resumed';
  }

  get startedUrls(): string[] {
    return this.events.filter(event => event.type === 'started').map(event => event.url);
  }

  async load(source: RemoteFile, signal: AbortSignal): Promise<AudioClip> {
    await downloadBlob(source, signal);
    this.openClipCount++;
    return this.createClip(source.url);
  }

  private createClip(url: string): AudioClip {
    let playback: { speed: number; remainingMs: number; resolve: () => void } | null = null;
    let timer: { startedAt: number; cancel: () => void } | null = null;
    let isReleased = false;

    const run = (type: 'started' | 'resumed') => {
      if (!playback || timer) return;
      const time = this.clock.now();
      this.events.push({ type, url, speed: playback.speed, time });
      timer = { startedAt: time, cancel: this.clock.schedule(stop, playback.remainingMs) };
    };
    const suspend = (type: 'paused' | 'stopped') => {
      if (!playback || !timer) return;
      const time = this.clock.now();
      this.events.push({ type, url, speed: playback.speed, time });
      playback.remainingMs -= time - timer.startedAt;
      timer.cancel();
      timer = null;
    };
    const stop = () => {
      suspend('stopped');
      playback?.resolve();
      playback = null;
    };

    return {
      play: speed =>
        new Promise((resolve, reject) => {
          if (this.isBlocked) throw new PlaybackBlockedError();
          if (this.isPlaying) return reject(new Error('play was called while a clip is playing'));
          playback = { speed, remainingMs: this.clipDurationMs / speed, resolve };
          run('started');
        }),
      pause: () => suspend('paused'),
      resume: () => run('resumed'),
      release: () => {
        if (!isReleased) this.openClipCount--;
        isReleased = true;
        stop();
      },
    };
  }
}
