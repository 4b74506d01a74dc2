import { runExclusive } from '../../common/runExclusive';
import { createTimer } from '../../common/timer';
import type { NotificationAction, Services } from '../../services';
import { getNotificationContent, type NotificationFacts } from './notificationContent';

/** Android drops the updates of an app that posts more than a few a second. */
const UPDATE_INTERVAL_MS = 1000;

export interface Notifier {
  /** Null hides the notification. */
  update(facts: NotificationFacts | null): void;
}

/** Keeps the ongoing notification current. The huddle goes on if the system refuses to show it. */
export function createNotifier(
  { clock, notification }: Pick<Services, 'clock' | 'notification'>,
  onAction: (action: NotificationAction) => void
): Notifier {
  const timer = createTimer(clock, show);
  let currentFacts: NotificationFacts | null = null;
  let unsubscribe: (() => void) | undefined;

  function show() {
    if (!notification || !currentFacts) return;
    const content = getNotificationContent(currentFacts, clock.now());
    runExclusive(notification, () => notification.show(content)).catch(() => undefined);
    timer.start(UPDATE_INTERVAL_MS);
  }

  return {
    update(facts) {
      if (!notification) return;
      const wasShown = currentFacts !== null;
      currentFacts = facts;
      if (facts && !wasShown) {
        unsubscribe = notification.subscribe(onAction);
        show();
      } else if (!facts && wasShown) {
        unsubscribe?.();
        timer.cancel();
        runExclusive(notification, () => notification.hide()).catch(() => undefined);
      }
    },
  };
}
