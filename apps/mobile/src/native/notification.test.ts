import notifee, { AndroidForegroundServiceType, EventType } from '@notifee/react-native';
import { AppState } from 'react-native';
import { createNotification } from './notification';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const PLAYBACK = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK;
const MICROPHONE = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;
const content = {
  title: 'Pricing',
  body: 'Vera · 1:20 · 28 credits',
  channelName: 'Live huddle',
  actionLabels: { pause: 'Pause', end: 'End' },
  usesMicrophone: true,
};

const getLastNotification = () => jest.mocked(notifee.displayNotification).mock.lastCall?.[0];

beforeEach(() => {
  AppState.currentState = 'active';
});

test('a huddle runs as a silent foreground service with Pause and End', async () => {
  await createNotification().show(content);

  expect(getLastNotification()?.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [PLAYBACK, MICROPHONE],
    onlyAlertOnce: true,
    actions: [
      { title: 'Pause', pressAction: { id: 'pause' } },
      { title: 'End', pressAction: { id: 'end' } },
    ],
  });
});

test('without the microphone the service is for playback only', async () => {
  await createNotification().show({ ...content, usesMicrophone: false });

  expect(getLastNotification()?.android?.foregroundServiceTypes).toEqual([PLAYBACK]);
});

test('a title stays text', async () => {
  await createNotification().show({ ...content, title: '<b>R&D' });

  expect(getLastNotification()?.title).toBe('&#60;b&#62;R&#38;D');
});

test('no service starts in the background', async () => {
  AppState.currentState = 'background';

  await createNotification().show(content);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('an update in the background changes the text but not the service types', async () => {
  const notification = createNotification();
  await notification.show({ ...content, usesMicrophone: false });
  AppState.currentState = 'background';

  await notification.show({ ...content, body: 'Theo' });

  expect(getLastNotification()).toMatchObject({
    body: 'Theo',
    android: { foregroundServiceTypes: [PLAYBACK] },
  });
});

test('hiding stops the service and finishes its task', async () => {
  const notification = createNotification();
  await notification.show(content);
  const task = jest.mocked(notifee.registerForegroundService).mock.calls[0][0]({});

  await notification.hide();

  await expect(task).resolves.toBeUndefined();
  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'an action from %s reaches the subscriber',
  async registration => {
    const listener = jest.fn();
    createNotification().subscribe(listener);
    const handleEvent = jest.mocked(notifee[registration]).mock.calls[0][0];

    await handleEvent({ type: EventType.PRESS, detail: { pressAction: { id: 'default' } } });
    await handleEvent({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'end' } } });

    expect(listener.mock.calls).toEqual([['end']]);
  }
);
