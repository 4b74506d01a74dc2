import { Platform } from 'react-native';
import { openSettings, request, requestNotifications } from 'react-native-permissions';
import { permissions, requestNotificationAccess } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
] as const)('%s is asked for %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await permissions.requestMicrophone()).toBe('granted');
  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test.each(['denied', 'blocked', 'unavailable'] as const)('"%s" is a denial', async result => {
  jest.mocked(request).mockResolvedValueOnce(result);

  expect(await permissions.requestMicrophone()).toBe('denied');
});

test('a request waits for the open dialog', async () => {
  let closeDialog: (result: never) => void;
  jest
    .mocked(requestNotifications)
    .mockReturnValueOnce(new Promise(resolve => (closeDialog = resolve)));

  void requestNotificationAccess();
  const status = permissions.requestMicrophone();
  await new Promise(setImmediate);
  expect(request).not.toHaveBeenCalled();

  closeDialog({ status: 'granted' } as never);
  expect(await status).toBe('granted');
});

test("openSettings opens the app's own page", async () => {
  await permissions.openSettings?.();

  expect(openSettings).toHaveBeenCalledWith('application');
});
