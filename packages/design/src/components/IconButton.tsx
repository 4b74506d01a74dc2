import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../iconNames';
import { useTheme } from '../theme/theme';
import { layout, radius, type ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'raised' | 'primary';
  color?: ColorName;
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'text',
  size = layout.touchTarget,
  isLoading,
  isDisabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const backgroundColor = {
    plain: undefined,
    raised: colors.surfaceRaised,
    primary: colors.accent,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      highlightColor={color}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} color={color} size={24} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  disabled: { opacity: 0.4 },
});
