import type { Speaker } from '@quintet/contracts';
import { EmptyState, Skeleton, SkeletonGroup, radius, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TranscriptQuery } from '../../api/turns';
import { QueryFallback } from '../../common/components/QueryFallback';

function TranscriptSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.userTurn}>
        <Skeleton width="70%" height={64} borderRadius={radius.md} />
      </View>
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.advisorTurn}>
          <Skeleton width={32} height={32} borderRadius={radius.full} />
          <View style={styles.lines}>
            <Skeleton width="30%" height={14} />
            <Skeleton height={14} />
            <Skeleton width="75%" height={14} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface TranscriptStatusProps {
  transcript: TranscriptQuery;
  /** The filtered speaker, if the filter leaves no rows. */
  silentSpeaker: Speaker | null;
}

/** Follows the rows: says why some are missing, or why there are none. */
export function TranscriptStatus({ transcript, silentSpeaker }: TranscriptStatusProps) {
  const { t } = useTranslation();
  if (!transcript.data || transcript.hasNextPage) {
    return (
      <QueryFallback
        query={transcript}
        errorTitle={t('detail.transcript.loadFailed')}
        skeleton={<TranscriptSkeleton />}
      />
    );
  }
  if (!silentSpeaker || silentSpeaker === 'user') return null;
  return (
    <EmptyState
      icon="message-text-outline"
      color={silentSpeaker}
      title={t('detail.transcript.silentTitle', { name: t(`advisors.${silentSpeaker}.name`) })}
      message={t('detail.transcript.silentMessage')}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.xl, paddingTop: space.lg },
  userTurn: { alignItems: 'flex-end' },
  advisorTurn: { flexDirection: 'row', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
