import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { IconName } from '../iconNames';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text next to it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
