import type { LedgerEntry } from '@quintet/contracts';
import { Text, radius, space, useTheme } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../common/relativeTime';
import { joinFacts } from '../../huddles/huddleFacts';

interface HistoryRowProps {
  entry: LedgerEntry;
  now: number;
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of a virtualized list, which together look like one card. */
export function HistoryRow({ entry, now, isFirst, isLast }: HistoryRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title =
    entry.reason === 'purchase'
      ? t('credits.history.purchase', { count: entry.delta })
      : (entry.huddleTitle ?? t('credits.history.deletedHuddle'));
  const facts = joinFacts([
    entry.reason === 'refund' && t('credits.history.refund'),
    formatDay(entry.createdAt, now),
  ]);

  return (
    <View
      accessible
      testID="history-entry"
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      <View style={styles.texts}>
        <Text variant="smallStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta" color="textMuted">
          {facts}
        </Text>
      </View>
      <Text variant="bodyStrong" color={entry.delta > 0 ? 'success' : 'text'} isTabular>
        {entry.delta > 0 ? `+${entry.delta}` : `−${-entry.delta}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  lastRow: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  texts: { flex: 1 },
});
