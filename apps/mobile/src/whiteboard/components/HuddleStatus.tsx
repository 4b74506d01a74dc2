import { space, Text, Waveform } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { LiveSession } from '../../live/liveSession';

/** Shows that the huddle goes on, and who is speaking, while the user draws. */
export function HuddleStatus({ session }: { session: LiveSession }) {
  const { t } = useTranslation();
  const isActive = useStore(session.store, ({ phase }) => phase.name === 'active');
  const speakerId = useStore(session.store, ({ activity }) =>
    activity.name === 'speaking' ? activity.advisorId : null
  );

  return (
    <View style={styles.status}>
      <Waveform color={speakerId ?? 'textMuted'} height={14} isAnimated={speakerId !== null} />
      <Text
        variant="meta"
        color={speakerId ?? 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {speakerId
          ? t('attachments.whiteboard.speaking', { name: t(`advisors.${speakerId}.name`) })
          : t(isActive ? 'attachments.whiteboard.live' : 'attachments.whiteboard.paused')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
