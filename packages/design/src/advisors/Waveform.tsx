import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { radius, type ColorName } from '../theme/tokens';
import { useLoop } from '../theme/useLoop';

const WAVE_PERIOD_MS = 1800;

/** Whole cycle counts keep the loop seamless; unequal ones keep it from looking mechanical. */
const BARS = [
  { heightRatio: 0.4, cycleCount: 3 },
  { heightRatio: 0.7, cycleCount: 4 },
  { heightRatio: 1, cycleCount: 2 },
  { heightRatio: 0.7, cycleCount: 3 },
  { heightRatio: 0.4, cycleCount: 4 },
];

interface BarProps {
  cycleCount: number;
  progress: SharedValue<number>;
  style: ViewStyle;
}

function Bar({ cycleCount, progress, style }: BarProps) {
  const waveStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 0.72 + 0.28 * Math.cos(2 * Math.PI * cycleCount * progress.get()) }],
  }));
  return <Animated.View style={[styles.bar, style, waveStyle]} />;
}

interface WaveformProps {
  color?: ColorName;
  height?: number;
  isAnimated?: boolean;
}

export function Waveform({ color = 'accent', height = 16, isAnimated = true }: WaveformProps) {
  const { colors } = useTheme();
  const progress = useLoop(WAVE_PERIOD_MS, isAnimated);
  const width = Math.max(3, Math.round(height / 9));

  return (
    <View aria-hidden style={[styles.waveform, { height, gap: Math.round(0.8 * width) }]}>
      {BARS.map(({ heightRatio, cycleCount }, index) => (
        <Bar
          key={index}
          cycleCount={cycleCount}
          progress={progress}
          style={{ width, height: height * heightRatio, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderRadius: radius.full },
});
