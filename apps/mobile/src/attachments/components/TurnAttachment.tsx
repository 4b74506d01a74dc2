import {
  Card,
  Icon,
  radius,
  Skeleton,
  SkeletonGroup,
  space,
  Text,
  useIsLargeText,
} from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAttachment } from '../hooks/useAttachment';
import { AttachmentCard } from './AttachmentCard';

interface TurnAttachmentProps {
  huddleId: string;
  attachmentId: string;
}

/** The transcript entry of a shared file. */
export function TurnAttachment({ huddleId, attachmentId }: TurnAttachmentProps) {
  const { t } = useTranslation();
  const state = useAttachment(huddleId, attachmentId);
  const entryStyle = [styles.entry, useIsLargeText() && styles.fullWidth];

  if (state.status === 'found')
    return <AttachmentCard attachment={state.attachment} hasCover style={entryStyle} />;
  if (state.status === 'loading') {
    return (
      <SkeletonGroup label={t('common.loading')} style={entryStyle}>
        <Skeleton height={70} borderRadius={radius.md} />
      </SkeletonGroup>
    );
  }
  return (
    <Card style={[entryStyle, styles.missing]}>
      <Icon name="paperclip" color="textMuted" size={18} />
      <Text variant="meta" color="textMuted" style={styles.message}>
        {t(`attachments.${state.status}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { alignSelf: 'flex-end', width: 264, maxWidth: '100%' },
  fullWidth: { width: '100%' },
  missing: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  message: { flex: 1 },
});
