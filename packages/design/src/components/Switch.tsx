import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { durationMs, radius } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export interface SwitchProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'isDisabled'> {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A whole list row that toggles, so that its label is part of the target. */
export function Switch({ label, value, onValueChange, ...rowProps }: SwitchProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationMs.fast }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      title={label}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.border }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onAccent : colors.textMuted },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
});
