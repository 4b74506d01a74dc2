import type { AdvisorId, PerspectiveSummary } from '@quintet/contracts';
import { AdvisorAvatar, Badge, Card, Skeleton, SkeletonGroup, Text, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface PerspectiveCardProps {
  advisorId: AdvisorId;
  /** Undefined while it loads or is being written. */
  summary?: PerspectiveSummary;
  isBeingWritten?: boolean;
}

export function PerspectiveCard({ advisorId, summary, isBeingWritten }: PerspectiveCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.byline}>
        <AdvisorAvatar
          advisorId={advisorId}
          size={32}
          state={isBeingWritten ? 'thinking' : 'idle'}
        />
        <Text variant="bodyStrong" color={advisorId} headingLevel={2}>
          {t(`advisors.${advisorId}.name`)}
        </Text>
        <Text variant="meta" color="textMuted" style={styles.role}>
          {t(`advisors.${advisorId}.role`)}
        </Text>
        {summary?.hasSpoken === false && <Badge label={t('detail.perspectives.didNotSpeak')} />}
      </View>
      {summary ? (
        <Text testID="perspective-summary" color="textSecondary" selectable>
          {summary.summary}
        </Text>
      ) : (
        <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
          <Skeleton height={14} />
          <Skeleton width="70%" height={14} />
        </SkeletonGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  role: { flexGrow: 1 },
  skeleton: { gap: 9, paddingVertical: 4.5 },
});
