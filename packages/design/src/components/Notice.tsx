import { StyleSheet, View } from 'react-native';
import type { IconName } from '../iconNames';
import { space, type ColorName } from '../theme/tokens';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

export interface NoticeProps {
  icon?: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  headingLevel?: 1 | 2;
}

/** A centred icon, title and message: the head of a dialog or of an empty state. */
export function Notice({ icon, color, title, message, headingLevel = 2 }: NoticeProps) {
  return (
    <View style={styles.notice}>
      {icon && <IconBadge name={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="heading" headingLevel={headingLevel} isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', alignItems: 'center', gap: space.md, paddingBottom: space.xs },
  texts: { width: '100%', maxWidth: 420, gap: space.sm },
});
