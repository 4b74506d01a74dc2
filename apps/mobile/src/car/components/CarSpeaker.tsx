import { AdvisorAvatar, radius, Spinner, Text, useTheme, Waveform } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCredits } from '../../live/hooks/useCredits';
import { useLiveState } from '../../live/hooks/useLiveState';
import { useLiveStatus } from '../../live/hooks/useLiveStatus';
import { useScreenAnnouncement } from '../../live/hooks/useScreenAnnouncement';
import { selectCurrentAdvisorId } from '../../live/liveSelectors';

const MAX_PICTURE_SIZE = 112;
const MIN_PICTURE_SIZE = 48;
/** The height of the two lines of text and their spacing. */
const TEXT_HEIGHT = 96;
/** The speaking rings reach this far, as a multiple of the picture's size. */
const RING_SCALE = 1.45;

/** The most pressing warning, or null. */
function useWarning(): string | null {
  const { t } = useTranslation();
  const { isLow } = useCredits();
  return useLiveState(({ phase, textOnlyReason, isConnectionSlow, isVoiceAudible }) => {
    if (phase.name !== 'active') return null;
    // Car Audio overrides the text-only setting.
    if (textOnlyReason && textOnlyReason !== 'setting') return t(`car.textOnly.${textOnlyReason}`);
    if (isLow) return t('live.banners.lowCredit');
    if (isConnectionSlow || !phase.isConnected) return t('car.weakConnection');
    return isVoiceAudible ? null : t('errors.speech_unavailable');
  });
}

/** Who has the floor: one picture and one word. */
export function CarSpeaker({ height }: { height: number }) {
  const { t } = useTranslation();
  const { getTint } = useTheme();
  const advisorId = useLiveState(selectCurrentAdvisorId);
  const isSpeaking = useLiveState(state => state.activity.name === 'speaking');
  const status = useLiveStatus();
  const warning = useWarning();
  const size = Math.min(MAX_PICTURE_SIZE, Math.floor((height - TEXT_HEIGHT) / RING_SCALE));
  useScreenAnnouncement(status.isAnnounced ? status.text : null);

  return (
    <>
      {size >= MIN_PICTURE_SIZE && (
        <View style={[styles.centered, { height: size * RING_SCALE }]}>
          {advisorId ? (
            <AdvisorAvatar
              advisorId={advisorId}
              size={size}
              state={isSpeaking ? 'speaking' : 'thinking'}
            />
          ) : (
            <View
              style={[
                styles.centered,
                styles.disc,
                { width: size, height: size, backgroundColor: getTint(status.color) },
              ]}
            >
              {status.indicator === 'spinner' ? (
                <Spinner color={status.color} />
              ) : (
                <Waveform
                  color={status.color}
                  height={size / 2.4}
                  isAnimated={status.indicator === 'waveform'}
                />
              )}
            </View>
          )}
        </View>
      )}
      <Text
        testID="car-status"
        variant={advisorId && size === MAX_PICTURE_SIZE ? 'display' : 'title'}
        isCentered
        maxFontSizeMultiplier={1.1}
        aria-live={status.isAnnounced ? 'polite' : 'off'}
      >
        {advisorId ? t(`advisors.${advisorId}.name`) : status.text}
      </Text>
      <Text
        variant={warning ? 'bodyStrong' : 'small'}
        color={warning ? 'warning' : 'textMuted'}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {warning ?? t('car.commands')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.full },
});
