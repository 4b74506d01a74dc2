import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** Makes the whole card one control, which must then hold no other control. */
  onPress?: () => void;
  isHighlighted?: boolean;
}

export function Card({ onPress, isHighlighted, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: isHighlighted ? colors.accent : colors.border },
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderWidth: 1, borderRadius: radius.md },
});
