import { EmptyState, ErrorState, radius, Skeleton, SkeletonGroup, space } from '@quintet/design';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFailureCode } from '../../api/apiError';

interface ListPlaceholderProps {
  query: UseQueryResult;
  errorTitle: string;
}

/** Stands in for a list whose `query` has no data. */
export function ListPlaceholder({ query, errorTitle }: ListPlaceholderProps) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return <EmptyState icon="cloud-off-outline" title={errorTitle} message={t('errors.network')} />;
  }
  if (query.error) {
    return (
      <ErrorState
        title={errorTitle}
        message={t(`errors.${getFailureCode(query.error)}`)}
        retryLabel={t('common.retry')}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="30%" />
      <Skeleton height={192} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md },
});
