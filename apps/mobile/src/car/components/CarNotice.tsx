import { IconBadge, space, Text, type ColorName, type IconName } from '@quintet/design';
import { StyleSheet, View } from 'react-native';

const MIN_HEIGHT_FOR_ICON = 230;

export interface CarNoticeContent {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
}

/** Why the huddle is not running, in type that can be read at a glance. */
export function CarNotice({
  height,
  icon,
  color,
  title,
  message,
}: CarNoticeContent & { height: number }) {
  return (
    <View role="alert" style={styles.notice}>
      {height >= MIN_HEIGHT_FOR_ICON && <IconBadge name={icon} color={color} size={80} />}
      <Text variant="title" isCentered maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', alignSelf: 'stretch', gap: space.md },
});
