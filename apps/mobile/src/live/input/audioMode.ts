import type { PermissionStatus } from '../../services';
import type { LivePreferences } from '../liveSession';
import type { TextOnlyReason } from '../liveState';

export interface AudioMode {
  textOnlyReason: TextOnlyReason | null;
  isOpenMic: boolean;
  /** Replies are played as audio, unless the voice service fails. */
  hasVoice: boolean;
}

function getTextOnlyReason(
  { settings, capabilities, isCarMode }: LivePreferences,
  microphoneStatus: PermissionStatus | null
): TextOnlyReason | null {
  // A driver cannot read or type, so Car Audio overrides the setting.
  if (settings.textOnly && !isCarMode) return 'setting';
  if (!capabilities.transcription) return 'no_transcription';
  return microphoneStatus === 'denied' ? 'microphone_denied' : null;
}

export function getAudioMode(
  preferences: LivePreferences,
  microphoneStatus: PermissionStatus | null
): AudioMode {
  const { settings, capabilities, isCarMode } = preferences;
  const textOnlyReason = getTextOnlyReason(preferences, microphoneStatus);
  const isSilent = textOnlyReason === 'setting' || textOnlyReason === 'microphone_denied';
  return {
    textOnlyReason,
    isOpenMic: textOnlyReason === null && (settings.openMic || isCarMode),
    hasVoice: capabilities.voice && (isCarMode || !isSilent),
  };
}
