import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import { runExclusive } from '../common/runExclusive';
import type { Permissions } from '../services';

// Android denies a request that arrives while another one's dialog is open.
function enqueueRequest<Result>(showDialog: () => Promise<Result>): Promise<Result> {
  return runExclusive(permissions, showDialog);
}

async function requestPermission(permission: Permission): Promise<boolean> {
  return (await enqueueRequest(() => request(permission))) === RESULTS.GRANTED;
}

/** Android's camera app holds the permission itself, so only iOS asks. */
export async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS === 'android' || requestPermission(PERMISSIONS.IOS.CAMERA);
}

export async function requestNotificationAccess(): Promise<void> {
  await enqueueRequest(() => requestNotifications());
}

export const permissions: Permissions = {
  async requestMicrophone() {
    const permission =
      Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
    return (await requestPermission(permission)) ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
