import { Banner, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attach } from '../hooks/useAttach';
import { UploadRow } from './UploadRow';

/** The files that are on their way or have failed. */
export function UploadList({ attach }: { attach: Attach }) {
  const { t } = useTranslation();
  if (attach.uploads.length === 0 && !attach.isLimitExceeded) return null;
  return (
    <View style={styles.list}>
      {attach.isLimitExceeded && (
        <Banner
          tone="danger"
          message={t('errors.attachment_limit')}
          action={{ label: t('attachments.dismiss'), onPress: attach.dismissLimit }}
        />
      )}
      {attach.uploads.map(upload => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={attach.retry}
          onRemove={attach.remove}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
