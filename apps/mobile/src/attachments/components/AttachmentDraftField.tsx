import { Chip, SectionLabel, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ATTACHMENT_COUNT } from '../fileTypes';
import type { AttachmentDraft } from '../hooks/useAttachmentDraft';
import type { Upload } from '../uploadQueue';
import { AttachSheet } from './AttachSheet';
import { LocalFileTile } from './FileTile';
import { UploadList } from './UploadList';

function needsRow({ status }: Upload): boolean {
  return status === 'uploading' || status === 'failed';
}

/** Shows a file as a chip, and as a row while it has progress or an error. */
export function AttachmentDraftField({ draft }: { draft: AttachmentDraft }) {
  const { t } = useTranslation();
  const chipUploads = draft.uploads.filter(upload => !needsRow(upload));

  return (
    <View style={styles.field}>
      <SectionLabel>
        {t('attachments.count', { used: draft.fileCount, limit: MAX_ATTACHMENT_COUNT })}
      </SectionLabel>
      <View style={styles.chips}>
        {chipUploads.map(upload => (
          <Chip
            key={upload.id}
            label={upload.file.name}
            accessibilityLabel={t('attachments.removeLabel', { name: upload.file.name })}
            leading={<LocalFileTile file={upload.file} size={26} />}
            icon={upload.kind === 'diagram' ? 'sitemap-outline' : undefined}
            iconColor="textSecondary"
            trailingIcon="close"
            onPress={() => draft.remove(upload)}
            style={styles.chip}
          />
        ))}
        <Chip
          label={t('attachments.add')}
          accessibilityLabel={t('attachments.addLabel')}
          icon="plus"
          color="accent"
          onPress={draft.open}
        />
      </View>
      <UploadList attach={{ ...draft, uploads: draft.uploads.filter(needsRow) }} />
      <AttachSheet attach={draft} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { maxWidth: '100%' },
});
