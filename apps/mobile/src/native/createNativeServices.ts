import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { systemClock, type Services } from '../services';
import { createAnnouncer } from './announcer';
import { createAudioSession } from './audioSession';
import { credentials } from './credentials';
import { createNetworkStatus, getDeviceInfo, haptics, keepAwake, lifecycle } from './device';
import { filePicker } from './filePicker';
import { files } from './files';
import { createNotification } from './notification';
import { permissions } from './permissions';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';

export function createNativeServices(serverUrl: string | undefined): Services {
  if (!serverUrl || !/^https?:\/\/[^/]/.test(serverUrl)) {
    throw new Error(`QUINTET_SERVER_URL must be an absolute HTTP URL, but is "${serverUrl ?? ''}"`);
  }
  const audioSession = createAudioSession();
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    basePath: '',
    announcer: createAnnouncer(audioSession),
    audioSession,
    billing: null,
    clock: systemClock,
    credentials,
    device: getDeviceInfo(),
    fileDrop: null,
    filePicker,
    files,
    haptics,
    keepAwake,
    lifecycle,
    network: createNetworkStatus(),
    // iOS has no ongoing notification. Its background audio mode keeps a huddle running.
    notification: Platform.OS === 'android' ? createNotification() : null,
    permissions,
    player: createPlayer(audioSession),
    recorder: createRecorder(audioSession),
    sharing,
    storage: createAsyncStorage('quintet'),
    talkKey: null,
    viewCapture,
  };
}
