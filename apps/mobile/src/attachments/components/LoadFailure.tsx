import { EmptyState, ErrorState } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/apiError';
import { useIsOnline } from '../../api/useIsOnline';

interface LoadFailureProps {
  title?: string;
  error: unknown;
  onRetry: () => void;
}

/** Offline there is no retry button, because the query resumes by itself. */
export function LoadFailure({ title, error, onRetry }: LoadFailureProps) {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <ErrorState
      title={title ?? t('attachments.unavailable')}
      message={t(`errors.${getFailureCode(error)}`)}
      retryLabel={t('common.retry')}
      onRetry={onRetry}
    />
  ) : (
    <EmptyState
      icon="wifi-off"
      color="textSecondary"
      title={t('common.offline')}
      message={t('attachments.offlineMessage')}
    />
  );
}
