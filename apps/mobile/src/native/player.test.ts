import { answerDownloads, disk } from '../../test/nativeLibraries/fileSystem';
import { commandLog, failingCommands, sounds } from '../../test/nativeLibraries/nitroSound';
import { createPlayer } from './player';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/nativeLibraries/fileSystem')
);
jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('../../test/nativeLibraries/nitroSound')
);

const audioSession = { activate: jest.fn(), reportEvent: jest.fn(), subscribe: jest.fn() };
const source = { url: 'https://quintet.invalid/audio', headers: {} };
const END_EVENT = { duration: 4000, currentPosition: 4000 };

const loadClip = (player = createPlayer(audioSession)) =>
  player.load(source, new AbortController().signal);
const flushCommands = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  answerDownloads(200, 'audio/mpeg', 'mp3');
});

afterEach(() => jest.useRealTimers());

test('plays a downloaded file, and sets the speed after the start', async () => {
  void (await loadClip()).play(1.25);
  await flushCommands();

  expect(commandLog).toEqual(['startPlayer', 'setPlaybackSpeed']);
  expect(sounds[0].startPlayer).toHaveBeenCalledWith(expect.stringMatching(/^\/container.*\.mp3$/));
  expect(sounds[0].setPlaybackSpeed).toHaveBeenCalledWith(1.25);
});

test('play resolves at the end event', async () => {
  const completion = (await loadClip()).play(1);

  sounds[0].onPlaybackEnd(END_EVENT);

  await expect(completion).resolves.toBeUndefined();
});

test('the progress listener, which ends a clip early on iOS, is removed after one call', async () => {
  void (await loadClip()).play(1);

  sounds[0].onPlayBack({ duration: 4000, currentPosition: 60 });

  expect(sounds[0].onPlayBack).toBeUndefined();
});

test('a pause at the first instant waits for the native start', async () => {
  const clip = await loadClip();

  void clip.play(1);
  clip.pause();
  clip.resume();
  await flushCommands();

  expect(commandLog).toEqual(['startPlayer', 'setPlaybackSpeed', 'pausePlayer', 'resumePlayer']);
});

test('play rejects if the file cannot be opened', async () => {
  failingCommands.add('startPlayer');

  await expect((await loadClip()).play(1)).rejects.toThrow('startPlayer failed');
});

test('play rejects if no end event follows the duration', async () => {
  const onError = jest.fn();
  (await loadClip()).play(0.8).catch(onError);
  sounds[0].onPlayBack({ duration: 8000, currentPosition: 60 });

  await jest.advanceTimersByTimeAsync(10_000);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(3000);
  expect(onError).toHaveBeenCalled();
});

test('a paused clip does not time out', async () => {
  const clip = await loadClip();
  const completion = clip.play(1);
  clip.pause();

  await jest.advanceTimersByTimeAsync(60_000);
  clip.resume();
  sounds[0].onPlaybackEnd(END_EVENT);

  await expect(completion).resolves.toBeUndefined();
});

test('releasing stops the player and removes the file', async () => {
  const clip = await loadClip();
  const completion = clip.play(1);

  clip.release();
  await completion;
  await flushCommands();

  expect(sounds[0].stopPlayer).toHaveBeenCalled();
  expect(disk.size).toBe(0);
});

test('a second clip ends the first', async () => {
  const player = createPlayer(audioSession);
  const firstCompletion = (await loadClip(player)).play(1);

  void (await loadClip(player)).play(1);

  await expect(firstCompletion).resolves.toBeUndefined();
});
