import { Banner } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import type { FileSelection } from '../hooks/useFileSelection';

export function LimitBanner({ selection }: { selection: FileSelection }) {
  const { t } = useTranslation();
  if (!selection.isLimitExceeded) return null;
  return (
    <Banner
      tone="danger"
      message={t('errors.attachment_limit')}
      action={{ label: t('attachments.dismiss'), onPress: selection.dismissLimit }}
    />
  );
}
