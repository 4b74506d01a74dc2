import { EmptyState, radius, Skeleton, SkeletonGroup, space, Text } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttachments } from '../../api/attachments';
import { AttachmentCard } from './AttachmentCard';
import { LoadFailure } from './LoadFailure';

interface AttachmentListProps {
  huddleId: string;
  /** For a side panel: the empty state is one line of text. */
  isCompact?: boolean;
}

export function AttachmentList({ huddleId, isCompact }: AttachmentListProps) {
  const { t } = useTranslation();
  const { data: attachments, error, isPaused, refetch } = useAttachments(huddleId);

  if (!attachments) {
    return error || isPaused ? (
      <LoadFailure
        title={t('attachments.listFailed')}
        error={error}
        onRetry={() => void refetch()}
      />
    ) : (
      <SkeletonGroup label={t('common.loading')} style={styles.list}>
        <Skeleton height={70} borderRadius={radius.md} />
        {!isCompact && <Skeleton height={70} borderRadius={radius.md} />}
      </SkeletonGroup>
    );
  }
  if (attachments.length === 0) {
    return isCompact ? (
      <Text variant="meta" color="textMuted">
        {t('attachments.emptyMessage')}
      </Text>
    ) : (
      <EmptyState
        icon="paperclip"
        title={t('attachments.emptyTitle')}
        message={t('attachments.emptyMessage')}
      />
    );
  }
  return (
    <View style={styles.list}>
      {attachments.map(attachment => (
        <AttachmentCard key={attachment.id} attachment={attachment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
