import { EmptyState, radius, Skeleton, SkeletonGroup, space, Text } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttachments } from '../../api/attachments';
import { QueryFallback } from '../../common/components/QueryFallback';
import { AttachmentCard } from './AttachmentCard';

interface AttachmentListProps {
  huddleId: string;
  /** For a side panel: the empty state is one line of text. */
  isCompact?: boolean;
}

export function AttachmentList({ huddleId, isCompact }: AttachmentListProps) {
  const { t } = useTranslation();
  const query = useAttachments(huddleId);
  const attachments = query.data;

  if (!attachments) {
    const skeleton = (
      <SkeletonGroup label={t('common.loading')} style={styles.list}>
        <Skeleton height={70} borderRadius={radius.md} />
        {!isCompact && <Skeleton height={70} borderRadius={radius.md} />}
      </SkeletonGroup>
    );
    return (
      <QueryFallback query={query} errorTitle={t('attachments.listFailed')} skeleton={skeleton} />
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
