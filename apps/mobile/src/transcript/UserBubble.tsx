import { radius, space, useTheme } from '@quintet/design';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface UserBubbleProps extends ViewProps {
  /** Outlined instead of filled: the words are not sent yet. */
  isDraft?: boolean;
}

export function UserBubble({ isDraft, style, ...viewProps }: UserBubbleProps) {
  const { colors } = useTheme();
  const colorStyle = isDraft
    ? { backgroundColor: colors.surface, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised };
  return <View {...viewProps} style={[styles.bubble, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    gap: space.xs,
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.md + space.xs,
    borderBottomRightRadius: space.xs,
  },
});
