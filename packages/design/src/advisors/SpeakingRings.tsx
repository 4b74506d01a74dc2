import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { radius } from '../theme/tokens';
import { useLoop } from '../theme/useLoop';

const PULSE_PERIOD_MS = 1500;

interface RingProps {
  color: string;
  progress: SharedValue<number>;
  /** 1 is the inner ring. Each further ring is larger, fainter and later. */
  order: number;
}

function Ring({ color, progress, order }: RingProps) {
  const pulseStyle = useAnimatedStyle(() => {
    const wave = Math.sin(2 * Math.PI * progress.get() - 0.7 * order);
    return { transform: [{ scale: 1 + order * (0.17 + 0.035 * wave) }] };
  });
  return (
    <Animated.View
      style={[styles.disc, { backgroundColor: color, opacity: 0.3 / order }, pulseStyle]}
    />
  );
}

/** A glow and two pulsing rings around the parent, which is a disc `size` wide. */
export function SpeakingRings({ color, size }: { color: string; size: number }) {
  const progress = useLoop(PULSE_PERIOD_MS);
  return (
    <>
      <View
        style={[styles.disc, { boxShadow: `0 0 ${0.7 * size}px ${0.1 * size}px ${color}55` }]}
      />
      <Ring color={color} progress={progress} order={2} />
      <Ring color={color} progress={progress} order={1} />
    </>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.full },
});
