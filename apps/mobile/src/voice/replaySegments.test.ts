import type { AudioPlayer } from '../services';
import { replaySegments } from './replaySegments';

/** A clip ends at once. The clip `endless` aborts the replay as it plays; `broken` fails to load. */
function createSubject(urls: string[]) {
  const controller = new AbortController();
  const playbacks: string[] = [];
  const openUrls = new Set<string>();
  const player: AudioPlayer = {
    async load({ url }) {
      if (url === 'broken') throw new Error('download failed');
      openUrls.add(url);
      let endPlayback = () => {};
      return {
        async play(speed) {
          playbacks.push(`${url} at ${speed}`);
          if (url !== 'endless') return;
          const playback = new Promise<void>(resolve => (endPlayback = resolve));
          controller.abort();
          await playback;
        },
        pause() {},
        resume() {},
        release() {
          openUrls.delete(url);
          endPlayback();
        },
      };
    },
  };
  const sources = urls.map(url => ({ url, headers: {} }));
  const replay = replaySegments({ player, sources, speed: 1.2, signal: controller.signal });
  return { replay, playbacks, openUrls };
}

test('segments play in order at the voice speed', async () => {
  const { replay, playbacks } = createSubject(['first', 'second']);
  await replay;
  expect(playbacks).toEqual(['first at 1.2', 'second at 1.2']);
});

test('an abort stops the playing clip, skips the rest and releases all of them', async () => {
  const { replay, playbacks, openUrls } = createSubject(['endless', 'second']);
  await replay;
  expect(playbacks).toEqual(['endless at 1.2']);
  expect(openUrls.size).toBe(0);
});

test('a failed download rejects and releases the other clips', async () => {
  const { replay, openUrls } = createSubject(['first', 'broken', 'third']);
  await expect(replay).rejects.toThrow('download failed');
  expect(openUrls.size).toBe(0);
});
