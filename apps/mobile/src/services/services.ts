import type { AudioPlayer, AudioRecorder, AudioSession, SpeechAnnouncer } from './audio';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type {
  AppLifecycle,
  DeviceInfo,
  Haptics,
  KeepAwake,
  NetworkStatus,
  OngoingNotification,
  Permissions,
  TalkKey,
} from './device';
import type { FileDrop, FilePicker, FileSharing, FileStorage, ViewCapture } from './files';
import type { CredentialStorage, KeyValueStorage } from './storage';

/** Everything that an entry point hands to the app. Null means that the platform lacks it. */
export interface Services {
  /** Absolute, without a trailing slash. */
  serverUrl: string;
  /** The path under which the screens' addresses live: `/app` on the web, empty on a phone. */
  basePath: string;
  announcer: SpeechAnnouncer;
  audioSession: AudioSession;
  billing: Billing | null;
  clock: Clock;
  credentials: CredentialStorage;
  device: DeviceInfo;
  fileDrop: FileDrop | null;
  filePicker: FilePicker;
  files: FileStorage;
  haptics: Haptics | null;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  network: NetworkStatus;
  notification: OngoingNotification | null;
  permissions: Permissions;
  player: AudioPlayer;
  recorder: AudioRecorder;
  sharing: FileSharing;
  storage: KeyValueStorage;
  talkKey: TalkKey | null;
  viewCapture: ViewCapture;
}
