// Stands in for react-native-nitro-sound's native objects, and keeps its real enums.
import type {
  PlayBackListener,
  PlaybackEndListener,
  RecordBackListener,
} from 'react-native-nitro-sound';
import { writeFile } from './fileSystem';

jest.mock('react-native-nitro-modules', () => ({}));

export const { AudioEncoderAndroidType, AudioSourceAndroidType, OutputFormatAndroidType } =
  jest.requireActual('react-native-nitro-sound');

/** The commands that reached any native object, in order. */
export const commandLog: string[] = [];
export const sounds: FakeSound[] = [];
/** Each of these commands rejects the next time that it is called. */
export const failingCommands = new Set<string>();

beforeEach(() => {
  commandLog.length = 0;
  sounds.length = 0;
  failingCommands.clear();
});

function createCommand(name: string, onSuccess?: (path: string) => Promise<void>) {
  return jest.fn(async (...args: unknown[]) => {
    commandLog.push(name);
    if (failingCommands.delete(name)) throw new Error(`${name} failed`);
    await onSuccess?.(args[0] as string);
  });
}

class FakeSound {
  onRecordBack?: RecordBackListener;
  onPlayBack?: PlayBackListener;
  onPlaybackEnd?: PlaybackEndListener;

  startRecorder = createCommand('startRecorder', path => writeFile(path, 'aac'));
  stopRecorder = createCommand('stopRecorder');
  startPlayer = createCommand('startPlayer');
  setPlaybackSpeed = createCommand('setPlaybackSpeed');
  pausePlayer = createCommand('pausePlayer');
  resumePlayer = createCommand('resumePlayer');
  stopPlayer = createCommand('stopPlayer');
  setSubscriptionDuration = jest.fn();

  addRecordBackListener = (listener: RecordBackListener) => (this.onRecordBack = listener);
  removeRecordBackListener = () => delete this.onRecordBack;
  addPlayBackListener = (listener: PlayBackListener) => (this.onPlayBack = listener);
  removePlayBackListener = () => delete this.onPlayBack;
  addPlaybackEndListener = (listener: PlaybackEndListener) => (this.onPlaybackEnd = listener);
  removePlaybackEndListener = () => delete this.onPlaybackEnd;
}

export function createSound(): FakeSound {
  const sound = new FakeSound();
  sounds.push(sound);
  return sound;
}
