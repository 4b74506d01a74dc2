import { Platform } from 'react-native';
import { disk } from '../../test/nativeLibraries/fileSystem';
import {
  AudioSourceAndroidType,
  commandLog,
  failingCommands,
  sounds,
} from '../../test/nativeLibraries/nitroSound';
import { createRecorder } from './recorder';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/nativeLibraries/fileSystem')
);
jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('../../test/nativeLibraries/nitroSound')
);

const audioSession = { activate: jest.fn(), reportEvent: jest.fn(), subscribe: jest.fn() };
const onLevel = jest.fn();

async function startRecorder(platform: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const recorder = createRecorder(audioSession);
  await recorder.start(onLevel);
  return recorder;
}

test('records mono speech with metering, in the mode of a call', async () => {
  await startRecorder();

  expect(sounds[0].startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/container\/Documents\/chunks\/[\w-]+\.m4a$/),
    expect.objectContaining({
      AudioChannels: 1,
      AVModeIOS: 'voiceChat',
      AudioSourceAndroid: AudioSourceAndroidType.VOICE_COMMUNICATION,
    }),
    true
  );
});

test('starting activates the audio session', async () => {
  await startRecorder();

  expect(audioSession.activate).toHaveBeenCalledTimes(1);
});

test('levels continue after a cut', async () => {
  const recorder = await startRecorder();
  await recorder.cutChunk();

  sounds[1].onRecordBack({ currentPosition: 35, currentMetering: -24 });

  expect(onLevel.mock.calls).toEqual([[-24]]);
});

test("Android's first, silent reading is dropped", async () => {
  await startRecorder('android');

  sounds[0].onRecordBack({ currentPosition: 0, currentMetering: -160 });
  sounds[0].onRecordBack({ currentPosition: 105, currentMetering: -50 });

  expect(onLevel.mock.calls).toEqual([[-50]]);
});

test("a chunk's uri does not depend on the app's container", async () => {
  const recorder = await startRecorder();

  const { file } = await recorder.cutChunk();

  expect(file).toEqual({
    uri: expect.stringMatching(/^chunk:[\w-]+\.m4a$/),
    name: 'chunk.m4a',
    mimeType: 'audio/mp4',
    sizeBytes: 3,
  });
});

test('iOS starts the next file before it closes the last', async () => {
  const recorder = await startRecorder('ios');

  await recorder.cutChunk();

  expect(commandLog).toEqual(['startRecorder', 'startRecorder', 'stopRecorder']);
});

test('Android closes the last file before it starts the next', async () => {
  const recorder = await startRecorder('android');

  await recorder.cutChunk();

  expect(commandLog).toEqual(['startRecorder', 'stopRecorder', 'startRecorder']);
});

test('recording goes on after Android refuses to close an empty file', async () => {
  const recorder = await startRecorder('android');
  failingCommands.add('stopRecorder');

  await expect(recorder.cutChunk()).rejects.toThrow('stopRecorder failed');

  expect(await recorder.stop()).not.toBeNull();
  expect(disk.size).toBe(1);
});

test('losing the microphone at a cut keeps the chunk and reports an interruption', async () => {
  const recorder = await startRecorder();
  failingCommands.add('startRecorder');

  const chunk = await recorder.cutChunk();

  expect(chunk.file.sizeBytes).toBe(3);
  expect(audioSession.reportEvent).toHaveBeenCalledWith('interruptionBegan');
});

test('stopping releases the microphone and the level listener', async () => {
  const recorder = await startRecorder();

  await recorder.stop();

  expect(commandLog).toEqual(['startRecorder', 'stopRecorder']);
  expect(sounds[0].onRecordBack).toBeUndefined();
});

test('stopping an idle recorder yields no chunk', async () => {
  expect(await createRecorder(audioSession).stop()).toBeNull();
});
