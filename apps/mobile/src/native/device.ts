import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { getModel } from 'react-native-device-info';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import type { AppLifecycle, DeviceInfo, Haptics, KeepAwake, NetworkStatus } from '../services';

export function getDeviceInfo(): DeviceInfo {
  return { kind: 'phone', name: getModel() };
}

export const haptics: Haptics = { tick: () => triggerHaptic('impactLight') };

export const keepAwake: KeepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is "inactive" behind a permission dialog or the Control Centre, and still visible.
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google host, and a server on the LAN needs no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
