import NativeSlider from '@react-native-community/slider';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { layout } from '../theme/tokens';
import { getKeyProps } from './keyboard';

export interface SliderProps {
  label: string;
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  minimum: number;
  maximum: number;
  step: number;
  /** Called while the thumb moves. */
  onValueChange?: (value: number) => void;
  /** Called when the thumb is released, and after each key press. */
  onCommit: (value: number) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider(props: SliderProps) {
  const { label, value, valueText, minimum, maximum, step, onValueChange, onCommit } = props;
  const { colors } = useTheme();

  // Steps accumulate floating-point error: 0.8 + 3 * 0.1 is 1.1000000000000001.
  const normalizeValue = (rawValue: number) =>
    Number(Math.min(maximum, Math.max(minimum, rawValue)).toFixed(4));

  function commitValue(rawValue: number) {
    if (props.isDisabled) return;
    onValueChange?.(normalizeValue(rawValue));
    onCommit(normalizeValue(rawValue));
  }

  // The phones' sliders expose their range and take keys themselves. The web one does neither.
  const webProps = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    'aria-valuemin': minimum,
    'aria-valuemax': maximum,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    ...getKeyProps({
      ArrowRight: () => commitValue(value + step),
      ArrowUp: () => commitValue(value + step),
      ArrowLeft: () => commitValue(value - step),
      ArrowDown: () => commitValue(value - step),
      Home: () => commitValue(minimum),
      End: () => commitValue(maximum),
    }),
  };

  return (
    <View style={props.style}>
      <NativeSlider
        {...webProps}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        disabled={props.isDisabled}
        onValueChange={rawValue => onValueChange?.(normalizeValue(rawValue))}
        onSlidingComplete={commitValue}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        tapToSeek
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: layout.touchTarget },
});
