import type { HuddleStatus } from '@quintet/contracts';
import { Badge, Text, space, type ColorName } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const STATUS_COLORS: Record<HuddleStatus, ColorName> = {
  active: 'success',
  paused: 'warning',
  ended: 'textSecondary',
};

export function StatusLine({ status, facts }: { status: HuddleStatus; facts: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Badge label={t(`huddles.status.${status}`)} color={STATUS_COLORS[status]} />
      <Text variant="meta" color="textMuted" style={styles.facts}>
        {facts}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  facts: { flexShrink: 1 },
});
