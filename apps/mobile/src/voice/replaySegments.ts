import type { AudioClip, AudioPlayer, RemoteFile } from '../services';

interface ReplayOptions {
  player: AudioPlayer;
  /** The audio of each segment, in order. */
  sources: readonly RemoteFile[];
  speed: number;
  signal: AbortSignal;
}

async function playClip(clip: AudioClip, speed: number, signal: AbortSignal) {
  const releaseClip = () => clip.release();
  signal.addEventListener('abort', releaseClip);
  try {
    if (!signal.aborted) await clip.play(speed);
  } finally {
    signal.removeEventListener('abort', releaseClip);
  }
}

/** Plays `sources` without gaps. Resolves at the end or on abort, with every clip released. */
export async function replaySegments({ player, sources, speed, signal }: ReplayOptions) {
  const downloads = sources.map(source => player.load(source, signal));
  // Handles a failed download at once, although playback reaches it later.
  const settledDownloads = Promise.allSettled(downloads);
  try {
    for (const download of downloads) await playClip(await download, speed, signal);
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    for (const download of await settledDownloads) {
      if (download.status === 'fulfilled') download.value.release();
    }
  }
}
