import { createAudioSession } from './audioSession';
import NativeAudioSession from './specs/NativeAudioSession';

jest.mock('./specs/NativeAudioSession', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
  onSessionEvent: jest
    .requireActual('../../test/nativeLibraries/eventEmitter')
    .createEventEmitter(),
}));

test('native events reach a subscriber until it leaves', async () => {
  const listener = jest.fn();
  const unsubscribe = createAudioSession().subscribe(listener);

  await NativeAudioSession.onSessionEvent.emit('interruptionBegan');
  unsubscribe();
  await NativeAudioSession.onSessionEvent.emit('interruptionEnded');

  expect(listener.mock.calls).toEqual([['interruptionBegan']]);
});

test("subscribing leaves other apps' audio alone until the first sound", () => {
  const session = createAudioSession();

  session.subscribe(jest.fn());
  expect(NativeAudioSession.activate).not.toHaveBeenCalled();
  session.activate();
  expect(NativeAudioSession.activate).toHaveBeenCalled();
});

test('a sound without a subscriber does not take the output', () => {
  createAudioSession().activate();

  expect(NativeAudioSession.activate).not.toHaveBeenCalled();
});

test('the last subscriber to leave deactivates the session', async () => {
  const session = createAudioSession();
  const unsubscribeFirst = session.subscribe(jest.fn());
  const unsubscribeSecond = session.subscribe(jest.fn());

  unsubscribeFirst();
  await Promise.resolve();
  expect(NativeAudioSession.deactivate).not.toHaveBeenCalled();
  unsubscribeSecond();
  await Promise.resolve();
  expect(NativeAudioSession.deactivate).toHaveBeenCalled();
});

test('a subscriber that follows in the same tick keeps the session active', async () => {
  const session = createAudioSession();
  const unsubscribe = session.subscribe(jest.fn());

  unsubscribe();
  session.subscribe(jest.fn());
  await Promise.resolve();

  expect(NativeAudioSession.deactivate).not.toHaveBeenCalled();
});
