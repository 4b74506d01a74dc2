import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../iconNames';
import { useTheme } from '../theme/theme';
import { layout, radius, space, type ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the label's colour in the `secondary` and `text` variants. */
  color?: ColorName;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but takes a press, so that the screen can say what is missing. */
  isDimmed?: boolean;
  /** For screen readers, where `label` alone is ambiguous. It should contain `label`. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  color = LABEL_COLORS[variant],
  icon,
  isCompact,
  isLoading,
  isDisabled,
  isDimmed,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps) {
  const { colors, getTint } = useTheme();
  const looksDisabled = isDisabled || isDimmed;
  const labelColor = looksDisabled ? 'textMuted' : color;
  const variantStyles: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: looksDisabled ? colors.surfaceRaised : colors.accent },
    secondary: { borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: looksDisabled ? colors.surfaceRaised : getTint('danger') },
    text: { paddingHorizontal: space.md },
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isLoading}
      highlightColor={labelColor}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, variantStyles[variant], style]}
    >
      {isLoading ? <Spinner color={labelColor} /> : icon && <Icon name={icon} color={labelColor} />}
      <Text
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    minWidth: layout.touchTarget,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: {
    minHeight: layout.touchTarget,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
});
