import { Card, Skeleton, SkeletonGroup, layout, radius, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const TITLE_WIDTHS = ['80%', '60%', '90%', '70%'] as const;

export function HuddleListSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.row}>
          <View style={styles.texts}>
            <Skeleton width={width} height={18} />
            <Skeleton width="50%" height={14} />
          </View>
          <Skeleton
            width={layout.touchTarget}
            height={layout.touchTarget}
            borderRadius={radius.full}
          />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: 85 },
  texts: { flex: 1, gap: space.md },
});
