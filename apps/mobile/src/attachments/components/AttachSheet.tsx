import { Sheet } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import type { FileSelection } from '../hooks/useFileSelection';
import { DropOverlay } from './DropOverlay';
import { SourceMenu } from './SourceMenu';

/** Every way to choose a file: the pickers, and drop and paste where the platform has them. */
export function AttachSheet({ attach }: { attach: FileSelection }) {
  const { t } = useTranslation();
  return (
    <>
      <Sheet
        isVisible={attach.isSheetOpen}
        title={t('attachments.sheetTitle')}
        closeLabel={t('common.close')}
        onClose={attach.close}
      >
        <SourceMenu selection={attach} />
      </Sheet>
      <DropOverlay onFiles={attach.addFiles} />
    </>
  );
}
