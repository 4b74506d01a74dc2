import { systemClock, type Services } from '@quintet/mobile/src/services';
import { announcer } from './announcer';
import { createAudioSession } from './audioSession';
import { getBrowserName } from './browserName';
import { fileDrop } from './fileDrop';
import { filePicker } from './filePicker';
import { files } from './files';
import { createKeepAwake } from './keepAwake';
import { lifecycle, network } from './pageStatus';
import { permissions } from './permissions';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { sharing } from './sharing';
import { credentials, storage } from './storage';
import { createTalkKey } from './talkKey';
import { viewCapture } from './viewCapture';

export function createBrowserServices(): Services {
  const audioSession = createAudioSession();
  return {
    serverUrl: location.origin,
    basePath: import.meta.env.BASE_URL.replace(/\/$/, ''),
    announcer,
    audioSession,
    billing: null,
    clock: systemClock,
    credentials,
    device: { kind: 'web', name: getBrowserName(navigator.userAgent) },
    fileDrop,
    filePicker,
    files,
    haptics: null,
    keepAwake: createKeepAwake(),
    lifecycle,
    network,
    notification: null,
    permissions,
    player: createPlayer(),
    recorder: createRecorder(audioSession),
    sharing,
    storage,
    talkKey: createTalkKey(),
    viewCapture,
  };
}
