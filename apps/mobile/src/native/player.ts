import type { AudioPlayer } from '../services';
import type { PhoneAudioSession } from './audioSession';
import { files } from './files';
import { convertUriToPath } from './paths';
import { startPlayback, type Playback } from './playback';

export function createPlayer(audioSession: PhoneAudioSession): AudioPlayer {
  let latestPlayback: Playback | null = null;

  return {
    async load(source, signal) {
      // iOS ignores the headers of a playback URL, so the player gets a file.
      const file = await files.download(source, 'clip', signal);
      let playback: Playback | null = null;
      let isReleased = false;

      return {
        async play(speed) {
          if (isReleased) return;
          latestPlayback?.stop();
          audioSession.activate();
          playback = startPlayback(convertUriToPath(file.uri), speed);
          latestPlayback = playback;
          await playback.completion;
        },
        pause: () => playback?.pause(),
        resume: () => playback?.resume(),
        release() {
          isReleased = true;
          playback?.stop();
          void files.remove(file);
        },
      };
    },
  };
}
