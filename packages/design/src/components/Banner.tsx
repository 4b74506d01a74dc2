import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../iconNames';
import { useTheme } from '../theme/theme';
import { layout, radius, space, type ColorName } from '../theme/tokens';
import { useIsLargeText } from '../theme/useLayout';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { color: 'accent', icon: 'information-outline' },
  neutral: { color: 'textSecondary', icon: 'information-outline' },
  success: { color: 'success', icon: 'check-circle-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  danger: { color: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

export interface BannerProps {
  message: string;
  detail?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, detail, tone = 'info', icon, action, style }: BannerProps) {
  const { getTint } = useTheme();
  const isStacked = useIsLargeText();
  const { color } = TONES[tone];
  useAnnouncement(tone === 'danger' || tone === 'warning' ? message : null);

  return (
    <View
      style={[
        styles.banner,
        isStacked ? styles.stacked : styles.inline,
        { backgroundColor: getTint(color) },
        style,
      ]}
    >
      <View style={[styles.content, !isStacked && styles.flexible]}>
        <Icon name={icon ?? TONES[tone].icon} color={color} />
        <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.flexible}>
          <Text variant={detail ? 'smallStrong' : 'small'}>{message}</Text>
          {detail ? (
            <Text variant="meta" color="textSecondary">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Button
          {...action}
          variant="text"
          color={color}
          isCompact
          style={isStacked && styles.stackedAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: layout.touchTarget, borderRadius: radius.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  flexible: { flex: 1 },
  stackedAction: { alignSelf: 'flex-end' },
});
