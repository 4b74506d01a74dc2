import Speech from '@mhpdev/react-native-speech';
import { createAnnouncer } from './announcer';

jest.mock('@mhpdev/react-native-speech', () => {
  const { createEventEmitter } = jest.requireActual('../../test/nativeLibraries/eventEmitter');
  return {
    speak: jest.fn(async () => 'utterance-1'),
    stop: jest.fn(async () => undefined),
    onFinish: createEventEmitter(),
    onError: createEventEmitter(),
  };
});

const releaseSession = jest.fn();
const announcer = createAnnouncer({ subscribe: () => releaseSession });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a notice is spoken in the app's language, with no option that changes the session", () => {
  void announcer.speak('Paused');

  expect(Speech.speak).toHaveBeenCalledWith('Paused', { language: 'en' });
});

test.each(['onFinish', 'onError'] as const)('speak resolves at its own %s', async eventName => {
  const onSpoken = jest.fn();
  const completion = announcer.speak('Paused').then(onSpoken);

  await Speech[eventName].emit({ id: 'another-utterance' });
  expect(onSpoken).not.toHaveBeenCalled();
  await Speech[eventName].emit({ id: 'utterance-1' });
  await completion;
});

test('speak resolves on a phone without a speech engine', async () => {
  jest.mocked(Speech.speak).mockRejectedValueOnce(new Error('Failed to initialize TTS engine'));

  await expect(announcer.speak('Paused')).resolves.toBeUndefined();
});

test('speak resolves if no event arrives', async () => {
  const completion = announcer.speak('Paused');

  await jest.runAllTimersAsync();

  await expect(completion).resolves.toBeUndefined();
});

test('stop silences the engine and resolves the notice', async () => {
  const completion = announcer.speak('Paused');

  announcer.stop();

  await completion;
  expect(Speech.stop).toHaveBeenCalled();
});

test('the audio session is held until the notice ends', async () => {
  void announcer.speak('Paused');
  expect(releaseSession).not.toHaveBeenCalled();

  await Speech.onFinish.emit({ id: 'utterance-1' });

  expect(releaseSession).toHaveBeenCalledTimes(1);
});
