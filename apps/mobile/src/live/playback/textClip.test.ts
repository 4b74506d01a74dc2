import { ManualClock } from '../../../test/fakeServices';
import { createTextClip } from './textClip';

function playHundredCharacters(speed: number) {
  const clock = new ManualClock();
  const clip = createTextClip(clock, 'x'.repeat(100));
  const onEnd = jest.fn();
  void clip.play(speed).then(onEnd);
  return { clock, clip, onEnd };
}

test('the duration follows the length of the text and the speed', async () => {
  const { clock, onEnd } = playHundredCharacters(1.5);

  await clock.advance(1999);
  expect(onEnd).not.toHaveBeenCalled();

  await clock.advance(1);
  expect(onEnd).toHaveBeenCalled();
});

test('time does not count while the clip is paused', async () => {
  const { clock, clip, onEnd } = playHundredCharacters(1);
  await clock.advance(1000);

  clip.pause();
  await clock.advance(10_000);
  expect(onEnd).not.toHaveBeenCalled();

  clip.resume();
  await clock.advance(2000);
  expect(onEnd).toHaveBeenCalled();
});
