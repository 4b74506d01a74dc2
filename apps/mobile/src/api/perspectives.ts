import type { Huddle, Perspectives } from '@quintet/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { huddleKeys } from './huddleCache';

/** Loads the summaries each time that their job finishes. A failed job leaves the earlier ones. */
export function usePerspectives({ id, summaryStatus }: Huddle) {
  const { http } = useApi();
  return useQuery({
    queryKey: huddleKeys.perspectives(id),
    queryFn: async ({ signal }) =>
      (await http.get<Perspectives>(`/huddles/${id}/perspectives`, { signal })).data,
    enabled: summaryStatus === 'ready' || summaryStatus === 'failed',
    staleTime: 0,
  });
}

export function useRetryPerspectives(huddleId: string) {
  const { http } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => http.post(`/huddles/${huddleId}/perspectives`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: huddleKeys.scope(huddleId) }),
  });
}
