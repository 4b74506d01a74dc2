import type { Turn, TurnPage } from '@quintet/contracts';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from './ApiContext';
import { huddleKeys } from './huddleCache';

function selectSpokenTurns(data: InfiniteData<TurnPage>): Turn[] {
  return data.pages
    .flatMap(page => page.turns)
    .filter(turn => turn.status === 'played' || turn.playedSegmentCount > 0);
}

/** `data` holds the first page as soon as it arrives, and grows until `hasNextPage` is false. */
export function useTranscript(huddleId: string) {
  const { http } = useApi();
  const transcript = useInfiniteQuery({
    queryKey: huddleKeys.turns(huddleId),
    queryFn: async ({ pageParam, signal }) => {
      const params = { cursor: pageParam || undefined };
      return (await http.get<TurnPage>(`/huddles/${huddleId}/turns`, { params, signal })).data;
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: selectSpokenTurns,
    staleTime: 0,
  });

  const { data, fetchNextPage, fetchStatus, hasNextPage, isError } = transcript;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [data, fetchNextPage, fetchStatus, hasNextPage, isError]);

  return transcript;
}

export type TranscriptQuery = ReturnType<typeof useTranscript>;
