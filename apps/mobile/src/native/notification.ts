import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import type { NotificationAction, NotificationContent, OngoingNotification } from '../services';
import { requestNotificationAccess } from './permissions';

const NOTIFICATION_ID = 'huddle';
const ACTIONS: NotificationAction[] = ['pause', 'end'];

function getServiceTypes(usesMicrophone: boolean): AndroidForegroundServiceType[] {
  const playback = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK;
  const microphone = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;
  return usesMicrophone ? [playback, microphone] : [playback];
}

// Notifee renders the title and the body as HTML.
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
}

async function displayNotification(
  content: NotificationContent,
  foregroundServiceTypes: AndroidForegroundServiceType[]
): Promise<void> {
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: content.channelName,
    importance: AndroidImportance.LOW,
    vibration: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeHtml(content.title),
    body: escapeHtml(content.body),
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes,
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      actions: ACTIONS.map(id => ({ title: content.actionLabels[id], pressAction: { id } })),
    },
  });
}

/** Android only. Call it once, at start-up: Notifee needs its handlers before any component. */
export function createNotification(): OngoingNotification {
  const listeners = new Set<(action: NotificationAction) => void>();
  let serviceTypes: AndroidForegroundServiceType[] | null = null;
  let finishServiceTask: (() => void) | null = null;
  let accessRequest: Promise<void> | null = null;

  function handleEvent({ type, detail }: Event): void {
    const action = ACTIONS.find(id => id === detail.pressAction?.id);
    if (type !== EventType.ACTION_PRESS || !action) return;
    for (const listener of listeners) listener(action);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  // JavaScript timers run in the background for as long as this task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        if (serviceTypes) finishServiceTask = resolve;
        else resolve();
      })
  );

  return {
    async show(content) {
      // Android ends an app that starts a service, or adds the microphone, in the background.
      if (AppState.currentState === 'active') {
        serviceTypes = getServiceTypes(content.usesMicrophone);
      }
      if (!serviceTypes) return;
      await displayNotification(content, serviceTypes);
      // The service runs without this permission; only its notification is hidden.
      accessRequest ??= requestNotificationAccess();
    },
    async hide() {
      if (!serviceTypes) return;
      serviceTypes = null;
      finishServiceTask?.();
      await notifee.stopForegroundService();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
