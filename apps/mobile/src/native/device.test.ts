import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createNetworkStatus, getDeviceInfo, haptics, keepAwake, lifecycle } from './device';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ getModel: () => 'Pixel 9' }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('the device is a phone named by its model', () => {
  expect(getDeviceInfo()).toEqual({ kind: 'phone', name: 'Pixel 9' });
});

test('a tick is a light impact', () => {
  haptics.tick();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});

test('the screen stays awake between activate and deactivate', () => {
  keepAwake.activate();
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  keepAwake.deactivate();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('a system dialog on iOS does not count as the background', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const changeState = jest.mocked(AppState.addEventListener).mock.calls[0][1];

  for (const state of ['inactive', 'background', 'active'] as const) changeState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as online %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('no third-party host is polled for reachability', () => {
  createNetworkStatus();

  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
});
