import { Card, IconButton, ProgressBar, space, Text, useAnnouncement } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FailureCode } from '../../api/apiError';
import { isRefused, type Upload } from '../uploadQueue';
import { LocalFileTile } from './FileTile';

function UploadFailure({ code }: { code: FailureCode }) {
  const { t } = useTranslation();
  const message = t(`errors.${code}`);
  useAnnouncement(message);
  return (
    <View role="alert">
      <Text variant="meta" color="danger">
        {message}
      </Text>
      {code === 'unsupported_file_type' && (
        <Text variant="meta" color="textSecondary">
          {t('attachments.unsupportedHint')}
        </Text>
      )}
    </View>
  );
}

function getActivity({ status, progress }: Upload) {
  if (status === 'waiting') return 'waiting';
  return progress < 1 ? 'uploading' : 'processing';
}

interface UploadRowProps {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onRemove: (upload: Upload) => void;
}

export function UploadRow({ upload, onRetry, onRemove }: UploadRowProps) {
  const { t } = useTranslation();
  const { failureCode, file, progress } = upload;
  const { name } = file;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <LocalFileTile file={file} size={36} />
        <View style={styles.texts}>
          <Text variant="smallStrong" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          {!failureCode && (
            <Text variant="meta" color="textMuted" isTabular>
              {t(`attachments.${getActivity(upload)}`, { percent: Math.floor(100 * progress) })}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          {failureCode && !isRefused(upload) && (
            <IconButton
              icon="refresh"
              color="accent"
              label={t('attachments.retryLabel', { name })}
              onPress={() => onRetry(upload)}
            />
          )}
          <IconButton
            icon="close"
            color="textSecondary"
            label={t(failureCode ? 'attachments.removeLabel' : 'attachments.cancelLabel', { name })}
            onPress={() => onRemove(upload)}
          />
        </View>
      </View>
      {failureCode ? (
        <UploadFailure code={failureCode} />
      ) : (
        <ProgressBar label={t('attachments.progressLabel', { name })} progress={progress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, paddingTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', marginHorizontal: -space.sm },
});
