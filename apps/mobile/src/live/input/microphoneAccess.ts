import type { Permissions, PermissionStatus } from '../../services';

export interface MicrophoneAccess {
  /** Null until the first answer. */
  getStatus(): PermissionStatus | null;
  /** Asks again, since the user may have changed the system's settings. */
  request(): void;
  /** A microphone that does not start is as unusable as a denied one. */
  recordFailure(): void;
}

export function createMicrophoneAccess(
  permissions: Permissions,
  onChange: () => void
): MicrophoneAccess {
  let status: PermissionStatus | null = null;
  let isRequesting = false;

  async function request() {
    isRequesting = true;
    status = await permissions.requestMicrophone().catch(() => 'denied' as const);
    isRequesting = false;
    onChange();
  }

  return {
    getStatus: () => status,
    request() {
      // The permission dialog itself takes the app out of the foreground and back.
      if (!isRequesting) void request();
    },
    recordFailure() {
      status = 'denied';
      onChange();
    },
  };
}
