import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, space, type ColorName } from '../theme/tokens';
import { Text } from './Text';

export function Badge({ label, color = 'textSecondary' }: { label: string; color?: ColorName }) {
  const { getTint } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.full },
});
