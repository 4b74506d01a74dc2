import { createFakeServices, ManualClock } from '../../../test/fakeServices';
import type { LiveApi } from '../../api/live';
import { createClipLoader } from './clipLoader';

const SEGMENT = { turnId: 'turn', index: 0, text: 'First.' };

async function prefetchWithFailure() {
  const clock = new ManualClock();
  const services = createFakeServices({ clock });
  jest.spyOn(services.player, 'load').mockRejectedValue(new Error('status 404'));
  const liveApi = { getSegmentAudio: jest.fn() } as unknown as LiveApi;
  const loader = createClipLoader({ liveApi, services, onChange: jest.fn() });
  loader.prefetch([SEGMENT]);
  await clock.advance(0);
  return loader;
}

test('a failed load of a segment that is then discarded is no voice failure', async () => {
  const loader = await prefetchWithFailure();

  loader.prefetch([]);

  expect(loader.isFailing()).toBe(false);
});

test('a failed load of a segment that is due is a voice failure', async () => {
  const loader = await prefetchWithFailure();

  expect(loader.takeClip(SEGMENT)).toBe('failed');
  expect(loader.isFailing()).toBe(true);
});
