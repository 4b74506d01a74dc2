import { EmptyState, ErrorState } from '@quintet/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/apiError';
import { useIsOnline } from '../../api/useIsOnline';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };
  errorTitle: string;
  /** Omit it where the caller draws the loading state itself. */
  skeleton?: ReactNode;
}

/** Stands in for the data of `query` while it is offline, has failed or is loading. */
export function QueryFallback({ query, errorTitle, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        color="textSecondary"
        title={t('common.notCached.title')}
        message={t('common.notCached.message')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <ErrorState
      title={errorTitle}
      message={t(`errors.${getFailureCode(query.error)}`)}
      retryLabel={t('common.retry')}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}
