import { Banner } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import type { AttachmentDraft } from '../hooks/useAttachmentDraft';
import { isRefused } from '../uploadQueue';

/** Names the file that keeps a huddle from starting, whose own row may be scrolled out of view. */
export function DraftFailureBanner({ draft }: { draft: AttachmentDraft }) {
  const { t } = useTranslation();
  const failed = draft.uploads.find(({ status }) => status === 'failed');
  if (!failed) return null;
  const { name } = failed.file;
  return (
    <Banner
      tone="danger"
      message={t(isRefused(failed) ? 'attachments.draftRefused' : 'attachments.draftFailed', {
        name,
      })}
    />
  );
}
