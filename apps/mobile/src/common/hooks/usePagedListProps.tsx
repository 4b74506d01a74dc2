import { useTheme } from '@quintet/design';
import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../api/useIsOnline';
import { userKeys } from '../../api/user';
import { PagingFooter } from '../components/PagingFooter';

/** Returns the FlatList props that give `query` paging and pull to refresh. */
export function usePagedListProps<Data>(query: UseInfiniteQueryResult<Data>) {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  // A background refetch must not show the spinner, so this is not `query.isRefetching`.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    // The balance is on screen too, and has a query of its own.
    await Promise.all([query.refetch(), queryClient.refetchQueries({ queryKey: userKeys.user })]);
    setIsRefreshing(false);
  }

  async function loadNextPage() {
    // A refetch in flight would swallow the request, and the list reports its end only once.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={() => void refreshList()}
        tintColor={colors.textMuted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
    onEndReached: () => {
      if (query.hasNextPage && !query.isFetchNextPageError) void loadNextPage();
    },
    ListFooterComponent: <PagingFooter query={query} />,
  };
}
