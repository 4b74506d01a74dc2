import { Banner, Spinner, space } from '@quintet/design';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFailureCode } from '../../api/apiError';

interface PagingFooterProps {
  query: Pick<UseInfiniteQueryResult, 'error' | 'isFetchingNextPage' | 'isFetchNextPageError'> & {
    fetchNextPage: () => Promise<unknown>;
  };
}

/** Ends a list while its next page loads, or after that failed. */
export function PagingFooter({ query }: PagingFooterProps) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <View style={styles.footer}>
        <Spinner label={t('common.loading')} />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.footer}>
      <Banner
        tone="warning"
        message={t(`errors.${getFailureCode(query.error)}`)}
        action={{ label: t('common.retry'), onPress: () => void query.fetchNextPage() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: space.md },
});
