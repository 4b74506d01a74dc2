import { StyleSheet, View } from 'react-native';
import type { IconName } from '../iconNames';
import { useTheme } from '../theme/theme';
import { radius, type ColorName } from '../theme/tokens';
import { Icon } from './Icon';

interface IconBadgeProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon on a tinted disc, which heads a state or a dialog. */
export function IconBadge({ name, color = 'accent', size = 56 }: IconBadgeProps) {
  const { getTint } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
