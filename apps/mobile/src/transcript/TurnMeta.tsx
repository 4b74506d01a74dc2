import { Icon, space, Text, type IconName } from '@quintet/design';
import { StyleSheet, View } from 'react-native';

/** A small note on a turn, such as whom it answers or that it waits to be sent. */
export function TurnMeta({ icon, text }: { icon?: IconName; text: string }) {
  return (
    <View style={styles.meta}>
      {icon && <Icon name={icon} color="textMuted" size={16} />}
      <Text variant="meta" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meta: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
