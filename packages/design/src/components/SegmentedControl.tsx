import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { layout, radius, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

/** Segments wrap to further rows when their labels do not fit in one. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>) {
  const { colors, isDark } = useTheme();
  const selectedColor = isDark ? 'background' : 'surface';

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            highlightColor={isSelected ? selectedColor : 'text'}
            onPress={() => onValueChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors[selectedColor] }]}
          >
            <Text variant="smallStrong" color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: space.sm,
    borderRadius: radius.md - 3,
  },
});
