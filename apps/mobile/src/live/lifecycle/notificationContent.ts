import { i18n } from '../../i18n';
import type { NotificationContent } from '../../services';
import { formatElapsedTime, getElapsedSeconds } from '../elapsedTime';
import type { LiveState } from '../liveState';

export type NotifiedState = Pick<LiveState, 'phase' | 'activity' | 'huddle' | 'huddleReceivedAt'>;

export interface NotificationFacts {
  state: NotifiedState;
  creditBalance: number;
  usesMicrophone: boolean;
}

function describeSpeaker({ phase, activity }: NotifiedState): string {
  if (phase.name !== 'active') return i18n.t('notices.notification.paused');
  if (!phase.isConnected) return i18n.t('notices.notification.reconnecting');
  if (activity.name === 'thinking') return i18n.t('notices.notification.thinking');
  if (activity.name !== 'speaking') return i18n.t('notices.notification.yourTurn');
  const name = i18n.t(`advisors.${activity.advisorId}.name`);
  return i18n.t('notices.notification.speaking', { name });
}

/** Title, speaker, elapsed time and credits: what glasses that mirror notifications show. */
export function getNotificationContent(facts: NotificationFacts, now: number): NotificationContent {
  return {
    title: facts.state.huddle?.title ?? '',
    body: i18n.t('notices.notification.body', {
      speaker: describeSpeaker(facts.state),
      elapsedTime: formatElapsedTime(getElapsedSeconds(facts.state, now)),
      credits: i18n.t('notices.notification.credits', { count: facts.creditBalance }),
    }),
    channelName: i18n.t('notices.notification.channelName'),
    actionLabels: {
      pause: i18n.t('notices.notification.pause'),
      end: i18n.t('notices.notification.end'),
    },
    usesMicrophone: facts.usesMicrophone,
  };
}
