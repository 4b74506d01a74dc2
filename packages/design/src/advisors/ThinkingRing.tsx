import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useLoop } from '../theme/useLoop';

const ROTATION_PERIOD_MS = 1200;

/** An arc that circles the parent disc. */
export function ThinkingRing({ color }: { color: string }) {
  const progress = useLoop(ROTATION_PERIOD_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1.18 }, { rotate: `${360 * progress.get()}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" stroke={color}>
        <Circle cx={50} cy={50} r={48} strokeWidth={3.5} opacity={0.2} />
        <Circle
          cx={50}
          cy={50}
          r={48}
          strokeWidth={3.5}
          strokeDasharray="90 300"
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}
