import type { ColorName } from '@quintet/design';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import type { LiveState } from '../liveState';
import { useLiveState } from './useLiveState';

export interface LiveStatus {
  text: string;
  color: ColorName;
  indicator: 'waveform' | 'spinner' | 'none';
  /** False while a screen reader would talk over an advisor or into the open microphone. */
  isAnnounced: boolean;
}

function describeProgress(text: string, color: ColorName = 'textMuted'): LiveStatus {
  return { text, color, indicator: 'spinner', isAnnounced: true };
}

function describeSilence(text: string): LiveStatus {
  return { text, color: 'textMuted', indicator: 'none', isAnnounced: true };
}

export function describeStatus(state: LiveState, t: TFunction): LiveStatus {
  const { phase, activity, isVoiceAudible } = state;
  if (phase.name === 'opening') return describeProgress(t('live.status.opening'));
  if (phase.name === 'ended') return describeSilence(t('live.status.ended'));
  // A pause has a notice of its own, so the status shows in that phase only while the huddle ends.
  if (phase.name !== 'active') return describeProgress(t('live.status.ending'));

  if (activity.name === 'speaking') {
    const name = t(`advisors.${activity.advisorId}.name`);
    const status = t(isVoiceAudible ? 'live.status.speaking' : 'live.status.writing', { name });
    const text = activity.nextAdvisorId
      ? t('live.status.withNext', { status, name: t(`advisors.${activity.nextAdvisorId}.name`) })
      : status;
    return { text, color: activity.advisorId, indicator: 'waveform', isAnnounced: false };
  }
  if (activity.name === 'listening' && (phase.isConnected || state.talkState !== 'idle')) {
    const text = t('live.status.listening');
    return { text, color: 'accent', indicator: 'waveform', isAnnounced: false };
  }
  if (!phase.isConnected) return describeProgress(t('live.status.reconnecting'), 'warning');
  if (activity.name === 'transcribing') return describeProgress(t('live.status.transcribing'));
  if (activity.name !== 'thinking') return describeSilence(t('live.status.waiting'));
  if (!activity.advisorId) return describeProgress(t('live.status.panelThinking'));
  const name = t(`advisors.${activity.advisorId}.name`);
  return describeProgress(t('live.status.thinking', { name }), activity.advisorId);
}

/** What is happening in the huddle, in one line. */
export function useLiveStatus(): LiveStatus {
  const { t } = useTranslation();
  return useLiveState(useShallow(state => describeStatus(state, t)));
}
