import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { useLoop } from '../theme/useLoop';

const PULSE_PERIOD_MS = 1400;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** One grey shape. Put the shapes of a loading state in a SkeletonGroup. */
export function Skeleton({ width = '100%', height = 16, borderRadius = radius.sm }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

/** Pulses its children, and is a single element named `label` to a screen reader. */
export function SkeletonGroup({ label, style, children }: ViewProps & { label: string }) {
  const progress = useLoop(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.65 + 0.2 * Math.cos(2 * Math.PI * progress.get()),
  }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
