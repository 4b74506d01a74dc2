import { limits } from '@quintet/contracts';
import {
  Banner,
  IconBadge,
  ListGroup,
  ListRow,
  Spinner,
  Switch,
  Text,
  type IconName,
} from '@quintet/design';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileAccessDeniedError, type FileSource } from '../../services';
import { useServices } from '../../services/ServicesContext';
import { formatFileSize } from '../fileTypes';
import type { FileSelection } from '../hooks/useFileSelection';
import { useHasVision } from '../hooks/useHasVision';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  photos: 'image-multiple-outline',
  camera: 'camera-outline',
  documents: 'file-document-outline',
};

function PickFailure({ error, source }: { error: Error; source: FileSource }) {
  const { t } = useTranslation();
  const { openSettings } = useServices().permissions;
  if (!(error instanceof FileAccessDeniedError))
    return <Banner tone="danger" message={t('attachments.pickFailed')} />;
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      message={t(`attachments.denied.${source}`)}
      detail={t('attachments.deniedDetail')}
      action={
        openSettings
          ? { label: t('attachments.openSettings'), onPress: () => void openSettings() }
          : undefined
      }
    />
  );
}

/** Stays open under the picker: iOS cannot present one while a modal is being dismissed. */
export function SourceMenu({ selection }: { selection: FileSelection }) {
  const { t } = useTranslation();
  const { fileDrop, filePicker } = useServices();
  const hasVision = useHasVision();
  const [isDiagram, setIsDiagram] = useState(false);
  const pick = useMutation({
    mutationFn: (source: FileSource) => filePicker.pickFiles(source),
    onSuccess: files => {
      if (files.length > 0) selection.addFiles(files, isDiagram ? 'diagram' : undefined);
    },
  });
  const size = formatFileSize(t, limits.DocumentSize.maximum);
  const isFull = selection.isFull && selection.isSheetOpen;

  return (
    <>
      {isFull && <Banner tone="warning" message={t('errors.attachment_limit')} />}
      {pick.isError && <PickFailure error={pick.error} source={pick.variables} />}
      {!hasVision && !isFull && (
        <Banner
          icon="eye-off-outline"
          message={t('attachments.noVision')}
          detail={t('attachments.noVisionDetail')}
        />
      )}
      <ListGroup>
        {filePicker.sources.map(source => (
          <ListRow
            key={source}
            leading={<IconBadge name={SOURCE_ICONS[source]} size={44} />}
            title={t(`attachments.sources.${source}.title`)}
            subtitle={t(`attachments.sources.${source}.subtitle`, { size })}
            trailing={pick.isPending && pick.variables === source && <Spinner />}
            isDisabled={isFull || pick.isPending}
            onPress={() => pick.mutate(source)}
          />
        ))}
      </ListGroup>
      {hasVision && !isFull && (
        <ListGroup>
          <Switch
            label={t('attachments.markImages')}
            subtitle={t('attachments.markHint')}
            value={isDiagram}
            onValueChange={setIsDiagram}
          />
        </ListGroup>
      )}
      {fileDrop && !isFull && (
        <Text variant="meta" color="textMuted" isCentered>
          {t('attachments.dropHint')}
        </Text>
      )}
    </>
  );
}
