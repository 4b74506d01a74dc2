import { space, Spinner, Text, Waveform } from '@quintet/design';
import { StyleSheet, View } from 'react-native';
import { useScreenAnnouncement } from '../hooks/useScreenAnnouncement';
import { useLiveStatus } from '../hooks/useLiveStatus';
import { MAX_BAR_FONT_SCALE } from './barFontScale';

export function StatusLine() {
  const { text, color, indicator, isAnnounced } = useLiveStatus();
  useScreenAnnouncement(isAnnounced ? text : null);

  return (
    <View style={styles.line}>
      {indicator === 'waveform' && <Waveform color={color} />}
      {indicator === 'spinner' && (
        <View style={styles.spinner}>
          <Spinner color={color} />
        </View>
      )}
      <Text
        testID="live-status"
        variant="meta"
        color="textSecondary"
        aria-live={isAnnounced ? 'polite' : 'off'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    height: 32,
    paddingHorizontal: space.md,
  },
  spinner: { transform: [{ scale: 0.7 }] },
  text: { flexShrink: 1 },
});
