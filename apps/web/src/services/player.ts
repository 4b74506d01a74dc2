import {
  PlaybackBlockedError,
  type AudioClip,
  type AudioPlayer,
} from '@quintet/mobile/src/services';
import { fetchBlob } from './files';

interface Playback {
  url: string;
  finish(error?: Error): void;
}

export function createPlayer(): AudioPlayer {
  // Safari grants autoplay to one element at a time, so every clip plays through this one.
  const audio = new Audio();
  let playback: Playback | null = null;

  function finishPlayback(error?: Error): void {
    audio.pause();
    playback?.finish(error);
    playback = null;
  }

  function startAudio(): void {
    const startedPlayback = playback;
    audio.play().catch((error: DOMException) => {
      // An AbortError follows a pause or the next clip, and a decoding error has its own event.
      if (error.name === 'NotAllowedError' && playback === startedPlayback) {
        finishPlayback(new PlaybackBlockedError(error.message));
      }
    });
  }

  function createClip(url: string): AudioClip {
    const isCurrent = () => playback?.url === url;
    let isReleased = false;
    return {
      play: speed =>
        new Promise((resolve, reject) => {
          if (isReleased) return resolve();
          finishPlayback();
          playback = { url, finish: error => (error ? reject(error) : resolve()) };
          audio.src = url;
          audio.preservesPitch = true;
          audio.playbackRate = speed;
          startAudio();
        }),
      pause() {
        if (isCurrent()) audio.pause();
      },
      resume() {
        if (isCurrent()) startAudio();
      },
      release() {
        isReleased = true;
        if (isCurrent()) finishPlayback();
        URL.revokeObjectURL(url);
      },
    };
  }

  audio.onended = () => finishPlayback();
  audio.onerror = () => finishPlayback(new Error(`playback failed: ${audio.error?.message}`));

  return {
    load: async (source, signal) =>
      createClip(URL.createObjectURL(await fetchBlob(source, signal))),
  };
}
