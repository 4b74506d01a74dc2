import type { CreditHistoryPage, Credits, Purchase, User } from '@quintet/contracts';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { userKeys } from './user';
import { useSocketEvent } from './useSocketEvent';

export const creditKeys = {
  packs: ['credits', 'packs'] as const,
  storePacks: ['credits', 'storePacks'] as const,
  history: ['credits', 'history'] as const,
};

export function useCreditPacks() {
  const { http } = useApi();
  return useQuery({
    queryKey: creditKeys.packs,
    queryFn: async ({ signal }) => (await http.get<Credits>('/credits', { signal })).data.packs,
  });
}

const selectEntries = (data: InfiniteData<CreditHistoryPage>) =>
  data.pages.flatMap(page => page.entries);

/** Reloads whenever the balance changes while `isVisible`, and on becoming visible. */
export function useCreditHistory(isVisible: boolean) {
  const { http } = useApi();
  const queryClient = useQueryClient();
  useSocketEvent('credits', () => {
    void queryClient.invalidateQueries({ queryKey: creditKeys.history });
  });
  return useInfiniteQuery({
    queryKey: creditKeys.history,
    queryFn: async ({ pageParam, signal }) => {
      const params = { cursor: pageParam || undefined };
      return (await http.get<CreditHistoryPage>('/credits/history', { params, signal })).data;
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: selectEntries,
    enabled: isVisible,
    staleTime: 0,
  });
}

/** The returned function resolves once the cached balance includes the payment. */
export function useConfirmPayment() {
  const { http } = useApi();
  const queryClient = useQueryClient();
  return async (paymentId: string): Promise<Purchase> => {
    const { data } = await http.post<Purchase>('/credits/confirm', { paymentId });
    queryClient.setQueryData<User>(
      userKeys.user,
      user => user && { ...user, creditBalance: data.balance }
    );
    void queryClient.invalidateQueries({ queryKey: creditKeys.history });
    return data;
  };
}
