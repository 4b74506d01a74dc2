import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

/** Without a `label` it is decorative. */
export function Spinner({ color = 'accent', label }: { color?: ColorName; label?: string }) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={label} aria-hidden={!label} />;
}
