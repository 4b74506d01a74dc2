import type { PauseReason } from '@quintet/contracts';
import type { ColorName, IconName } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import type { LivePhase } from '../liveState';
import { useCredits } from './useCredits';

export type PausedPhase = Extract<LivePhase, { name: 'paused' }>;

const APPEARANCES: Record<PauseReason, { icon: IconName; color: ColorName }> = {
  user: { icon: 'pause', color: 'accent' },
  background: { icon: 'clock-outline', color: 'accent' },
  idle: { icon: 'sleep', color: 'accent' },
  interruption: { icon: 'phone-in-talk-outline', color: 'accent' },
  disconnected: { icon: 'wifi-off', color: 'warning' },
  out_of_credits: { icon: 'timer-sand-empty', color: 'warning' },
  panel_unavailable: { icon: 'cloud-off-outline', color: 'warning' },
  other_device: { icon: 'devices', color: 'accent' },
  other_huddle: { icon: 'forum-outline', color: 'accent' },
};

/** Why the huddle is paused, and what stands in the way of resuming it. */
export function usePauseNotice({ reason, resumeFailure }: PausedPhase) {
  const { t } = useTranslation();
  const { balance } = useCredits();
  const isOnline = useIsOnline();
  const ranOutOfCredits = reason === 'out_of_credits' || resumeFailure === 'out_of_credits';
  const shownReason = ranOutOfCredits ? 'out_of_credits' : reason;
  const hasNewCredits = ranOutOfCredits && Boolean(balance);
  const textKey = hasNewCredits
    ? 'live.creditsAdded'
    : (`live.pauseReasons.${shownReason}` as const);

  return {
    ...(hasNewCredits ? ({ icon: 'check', color: 'success' } as const) : APPEARANCES[shownReason]),
    title: t(`${textKey}.title`),
    message: t(`${textKey}.message`),
    resumeLabel: t(reason === 'other_device' ? 'live.resumeHere' : 'live.resume'),
    needsCredits: ranOutOfCredits && !hasNewCredits,
    isOnline,
    failure: resumeFailure === 'out_of_credits' ? null : resumeFailure,
  };
}
