import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../iconNames';
import { useTheme } from '../theme/theme';
import { layout, radius, space, type ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** Drawn before the label, such as an AdvisorAvatar. */
  leading?: ReactNode;
  /** The label's colour, and the colour of the selected state. */
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  iconColor,
  trailingIcon,
  leading,
  color = isSelected ? 'accent' : 'text',
  isDisabled,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ChipProps) {
  const { colors, getTint } = useTheme();
  // The check mark keeps the selected state from resting on colour alone.
  const leadingIcon = isSelected && role !== 'button' && !leading ? 'check' : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: getTint(color), borderColor: colors[color] }
          : { backgroundColor: colors.surface, borderColor: colors.border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {leading}
      {leadingIcon && <Icon name={leadingIcon} color={iconColor ?? color} size={18} />}
      <Text
        variant="smallStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
