import type { DeviceKind } from '@quintet/contracts';

export interface DeviceInfo {
  readonly kind: DeviceKind;
  /** Names the model or the browser in the list of signed-in devices. */
  readonly name: string;
}

export type PermissionStatus = 'granted' | 'denied';

export interface Permissions {
  /** Asks only if the user has not answered yet. */
  requestMicrophone(): Promise<PermissionStatus>;
  /** Null where the app cannot open the system's settings, as in a browser. */
  readonly openSettings: (() => Promise<void>) | null;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, then with each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface AppLifecycle {
  /** Calls `listener` with each change. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}

export interface Haptics {
  tick(): void;
}

export interface TalkKey {
  /** Reports Space going down and up, unless a control or a text field with text takes the key. */
  subscribe(listener: (isPressed: boolean) => void): () => void;
}

export type NotificationAction = 'pause' | 'end';

export interface NotificationContent {
  title: string;
  body: string;
  channelName: string;
  actionLabels: Record<NotificationAction, string>;
  /** Android starts a microphone service only after the permission is granted. */
  usesMicrophone: boolean;
}

/**
 * On Android this is the foreground service that keeps a huddle running in the background. The
 * caller waits for each call to settle before it makes the next.
 */
export interface OngoingNotification {
  /** Shows the notification, or updates it silently. In the background it only updates. */
  show(content: NotificationContent): Promise<void>;
  hide(): Promise<void>;
  subscribe(listener: (action: NotificationAction) => void): () => void;
}
