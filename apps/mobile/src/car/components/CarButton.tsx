import {
  Icon,
  layout,
  radius,
  space,
  Spinner,
  Text,
  Touchable,
  useTheme,
  type ColorName,
  type IconName,
  type TouchableProps,
} from '@quintet/design';
import { StyleSheet, useWindowDimensions } from 'react-native';

const MIN_HEIGHT_FOR_LARGE_BUTTON = 700;

export interface CarButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  /** The icon stands beside the label instead of above it. */
  isInline?: boolean;
  isLoading?: boolean;
  color?: ColorName;
}

/** A control that a driver can hit without looking. It fills the space that its parent gives. */
export function CarButton({
  icon,
  label,
  isPrimary,
  isInline,
  isLoading,
  color = 'text',
  style,
  children,
  ...touchableProps
}: CarButtonProps) {
  const { colors, isDark } = useTheme();
  const isLarge =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_BUTTON && isPrimary && !isInline;
  const isFilled = isPrimary && !touchableProps.disabled;
  const enabledColor = isPrimary ? 'onAccent' : color;
  const contentColor = touchableProps.disabled ? 'textMuted' : enabledColor;
  const plainStyle = isDark
    ? { backgroundColor: colors.surfaceRaised }
    : { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      highlightColor={contentColor}
      style={[
        styles.button,
        isFilled ? { backgroundColor: colors.accent } : plainStyle,
        isInline && styles.inline,
        style,
      ]}
    >
      {children}
      {isLoading ? (
        <Spinner color={contentColor} />
      ) : (
        <Icon name={icon} color={contentColor} size={isLarge ? 76 : 40} />
      )}
      <Text
        variant={isLarge ? 'title' : 'heading'}
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.carTouchTarget,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  inline: { flexDirection: 'row', gap: space.sm },
});
