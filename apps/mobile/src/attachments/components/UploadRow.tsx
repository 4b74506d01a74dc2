import { Card, IconButton, ProgressBar, space, Text, useIsLargeText } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRefused, type Upload } from '../uploadQueue';
import { LocalFileTile } from './FileTile';

function UploadStatus({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const { failureCode, progress } = upload;

  if (failureCode) {
    return (
      <View role="alert" aria-live="polite">
        <Text variant="meta" color="danger">
          {t(`errors.${failureCode}`)}
        </Text>
        {failureCode === 'unsupported_file_type' && (
          <Text variant="meta" color="textSecondary">
            {t('attachments.unsupportedHint')}
          </Text>
        )}
      </View>
    );
  }
  const activity = progress < 1 ? 'uploading' : 'processing';
  return (
    <View style={styles.progress}>
      <Text variant="meta" color="textMuted" isTabular>
        {t(`attachments.${upload.status === 'waiting' ? 'waiting' : activity}`, {
          percent: Math.floor(100 * progress),
        })}
      </Text>
      <ProgressBar
        label={t('attachments.progressLabel', { name: upload.file.name })}
        progress={progress}
      />
    </View>
  );
}

interface UploadRowProps {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onRemove: (upload: Upload) => void;
}

export function UploadRow({ upload, onRetry, onRemove }: UploadRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name } = upload.file;
  const hasFailed = upload.status === 'failed';

  return (
    <Card style={styles.row}>
      {!isLargeText && <LocalFileTile file={upload.file} />}
      <View style={styles.texts}>
        <Text variant="smallStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <UploadStatus upload={upload} />
      </View>
      <View style={styles.actions}>
        {hasFailed && !isRefused(upload) && (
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
          label={t(hasFailed ? 'attachments.removeLabel' : 'attachments.cancelLabel', { name })}
          onPress={() => onRemove(upload)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  texts: { flex: 1 },
  progress: { gap: space.xs },
  actions: { flexDirection: 'row', marginHorizontal: -space.sm },
});
