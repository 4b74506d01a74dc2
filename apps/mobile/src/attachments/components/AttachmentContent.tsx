import type { Attachment } from '@quintet/contracts';
import { Banner, layout, ListGroup, Switch } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFailureCode } from '../../api/apiError';
import { useUpdateAttachment } from '../../api/attachments';
import { getCaveat, getFileType } from '../fileTypes';
import { useHasVision } from '../hooks/useHasVision';
import { PdfView } from './PdfView';
import { PreviewPane } from './PreviewPane';
import { TextView } from './TextView';

function DiagramSwitch({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const update = useUpdateAttachment(attachment);
  const { kind } = update.isPending ? update.variables : attachment;
  return (
    <>
      {update.isError && (
        <Banner
          tone="danger"
          message={t(`errors.${getFailureCode(update.error)}`)}
          style={styles.inset}
        />
      )}
      <ListGroup style={styles.inset}>
        <Switch
          label={t('attachments.markImage')}
          icon="sitemap-outline"
          value={kind === 'diagram'}
          onValueChange={isDiagram => update.mutate({ kind: isDiagram ? 'diagram' : 'image' })}
        />
      </ListGroup>
    </>
  );
}

/** The body of the viewer. */
export function AttachmentContent({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const caveat = getCaveat(attachment, useHasVision());
  const fileType = getFileType(attachment);

  return (
    <>
      {caveat && (
        <Banner
          tone={caveat === 'scan' ? 'info' : 'warning'}
          message={t(`attachments.caveats.${caveat}`)}
          style={styles.inset}
        />
      )}
      {fileType === 'image' && (
        <PreviewPane attachment={attachment} page={1} label={attachment.fileName} />
      )}
      {fileType === 'pdf' && <PdfView attachment={attachment} />}
      {(fileType === 'word' || fileType === 'text') && <TextView attachment={attachment} />}
      {(attachment.kind === 'image' || attachment.kind === 'diagram') && (
        <DiagramSwitch attachment={attachment} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: layout.gutter },
});
