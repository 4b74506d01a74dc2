import { radius, Skeleton, SkeletonGroup, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

function TurnSkeleton() {
  return (
    <View style={styles.turn}>
      <Skeleton width={32} height={32} borderRadius={radius.full} />
      <View style={styles.lines}>
        <Skeleton width={96} height={12} />
        <Skeleton height={14} />
        <Skeleton width="70%" height={14} />
      </View>
    </View>
  );
}

export function TranscriptSkeleton({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')} style={[styles.transcript, style]}>
      <View style={styles.bubble}>
        <Skeleton width="70%" height={48} borderRadius={radius.md} />
      </View>
      <TurnSkeleton />
      <TurnSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: space.xl },
  bubble: { alignItems: 'flex-end' },
  turn: { flexDirection: 'row', gap: space.md },
  lines: { flex: 1, gap: 10 },
});
