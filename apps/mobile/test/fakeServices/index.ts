import {
  systemClock,
  type AudioSessionEvent,
  type Billing,
  type Clock,
  type DeviceInfo,
  type FileSharing,
  type LocalFile,
  type Services,
} from '../../src/services';
import {
  FakeAnnouncer,
  FakeCredentials,
  FakeEventSource,
  FakeKeepAwake,
  FakeNetwork,
  FakeNotification,
  FakePermissions,
  FakeStorage,
} from './device';
import { FakeFilePicker, FakeFileStorage } from './files';
import { FakePlayer } from './player';
import { FakeRecorder } from './recorder';

export { ManualClock } from './manualClock';

/** A white image of 1 by 1 pixels. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64'
);

class FakeSharing implements FileSharing {
  readonly sharedTexts: { fileName: string; mimeType: string; text: string }[] = [];
  readonly sharedFiles: LocalFile[] = [];

  async shareText(fileName: string, mimeType: string, text: string): Promise<void> {
    this.sharedTexts.push({ fileName, mimeType, text });
  }

  async shareFile(file: LocalFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}

export interface FakeServicesOptions {
  serverUrl?: string;
  /** The app starts signed in with this token. */
  token?: string;
  /** Real time by default. Pass a `ManualClock` to control it. */
  clock?: Clock;
  billing?: Billing | null;
  device?: DeviceInfo;
}

/** The services of a phone, in memory. Pass the same object to a second `<App>` for a restart. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const clock = options.clock ?? systemClock;
  const files = new FakeFileStorage();
  return {
    serverUrl: options.serverUrl ?? 'http://quintet.invalid',
    basePath: '',
    announcer: new FakeAnnouncer(clock),
    audioSession: new FakeEventSource<AudioSessionEvent>(),
    billing: options.billing ?? null,
    clock,
    credentials: new FakeCredentials(options.token ?? null),
    device: options.device ?? { kind: 'phone', name: 'Test phone' },
    fileDrop: null,
    filePicker: new FakeFilePicker(),
    files,
    haptics: null,
    keepAwake: new FakeKeepAwake(),
    lifecycle: new FakeEventSource<boolean>(),
    network: new FakeNetwork(),
    notification: new FakeNotification(),
    permissions: new FakePermissions(),
    player: new FakePlayer(clock),
    recorder: new FakeRecorder(clock, files),
    sharing: new FakeSharing(),
    storage: new FakeStorage(),
    talkKey: null,
    viewCapture: {
      capturePng: async (_view, name) => files.createFile(name, 'image/png', PNG_BYTES),
    },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
