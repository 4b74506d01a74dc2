import type { Huddle, HuddleCreation, HuddlePage } from '@quintet/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from './ApiContext';
import type { ApiClient } from './apiClient';
import { getFailureCode } from './apiError';
import { creditKeys } from './credits';
import { cacheHuddle, evictHuddle, findListedHuddle, huddleKeys } from './huddleCache';
import { flattenHuddlePages, selectNewerHuddle } from './huddlePages';
import { useSocketEvent } from './useSocketEvent';

/** Every query string has its own cache entry, so searches expire soon and are not persisted. */
const SEARCH_OPTIONS = {
  gcTime: 60_000,
  meta: { isTransient: true },
  placeholderData: keepPreviousData,
  staleTime: 0,
};

const selectHuddles = (data: InfiniteData<HuddlePage>) => flattenHuddlePages(data.pages);

/** `data` holds the loaded huddles, most recently active first. */
export function useHuddleList(query = '') {
  const { http } = useApi();
  return useInfiniteQuery({
    queryKey: huddleKeys.list(query),
    queryFn: async ({ pageParam, signal }) => {
      const params = { query: query || undefined, cursor: pageParam || undefined };
      return (await http.get<HuddlePage>('/huddles', { params, signal })).data;
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: selectHuddles,
    ...(query ? SEARCH_OPTIONS : {}),
  });
}

/** Shows the huddle's row from a cached list until its own response arrives. */
export function useHuddle(huddleId: string) {
  const { http } = useApi();
  const queryClient = useQueryClient();
  const queryKey = huddleKeys.huddle(huddleId);
  return useQuery<Huddle>({
    queryKey,
    queryFn: async ({ signal }) => {
      const { data } = await http.get<Huddle>(`/huddles/${encodeURIComponent(huddleId)}`, {
        signal,
      });
      return selectNewerHuddle(queryClient.getQueryData<Huddle>(queryKey), data);
    },
    placeholderData: () => findListedHuddle(queryClient, huddleId),
    staleTime: 0,
  });
}

export interface HuddleRequests {
  createHuddle(creation: Omit<HuddleCreation, 'clientId'>): Promise<Huddle>;
  resumeHuddle(huddleId: string): Promise<Huddle>;
  pauseHuddle(huddle: Huddle): Promise<void>;
  /** Resolves to null if the huddle does not exist. */
  findHuddle(huddleId: string): Promise<Huddle | null>;
  /** Succeeds if the huddle is already gone. */
  deleteHuddle(huddleId: string): Promise<void>;
}

function ignoreNotFound(error: unknown): null {
  if (getFailureCode(error) !== 'not_found') throw error;
  return null;
}

function createHuddleRequests({ http, clientId }: ApiClient): HuddleRequests {
  return {
    async createHuddle(creation) {
      return (await http.post<Huddle>('/huddles', { ...creation, clientId })).data;
    },
    async resumeHuddle(huddleId) {
      return (await http.post<Huddle>(`/huddles/${huddleId}/resume`, { clientId })).data;
    },
    async pauseHuddle({ id, epoch }) {
      await http.post(`/huddles/${id}/pause`, { epoch });
    },
    async findHuddle(huddleId) {
      return (await http.get<Huddle>(`/huddles/${huddleId}`).catch(ignoreNotFound))?.data ?? null;
    },
    async deleteHuddle(huddleId) {
      await http.delete(`/huddles/${huddleId}`).catch(ignoreNotFound);
    },
  };
}

export function useHuddleRequests(): HuddleRequests {
  const api = useApi();
  return useMemo(() => createHuddleRequests(api), [api]);
}

export function useRenameHuddle(huddleId: string) {
  const { http } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (title: string) =>
      (await http.patch<Huddle>(`/huddles/${huddleId}`, { title })).data,
    onSuccess: huddle => {
      void cacheHuddle(queryClient, huddle);
      void queryClient.invalidateQueries({ queryKey: creditKeys.history });
    },
  });
}

export function useDeleteHuddle() {
  const requests = useHuddleRequests();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (huddleId: string) => requests.deleteHuddle(huddleId),
    onSuccess: (_result, huddleId) => {
      void evictHuddle(queryClient, huddleId);
      void queryClient.invalidateQueries({ queryKey: creditKeys.history });
    },
  });
}

/** Keeps the cached huddles current with changes from every device. Mount it once. */
export function useHuddleEvents() {
  const queryClient = useQueryClient();

  async function applyStatus(huddle: Huddle) {
    if (huddle.deletedAt) return evictHuddle(queryClient, huddle.id);
    await cacheHuddle(queryClient, huddle);
    // The transcript of an active huddle changes every few seconds; it reloads when that stops.
    if (huddle.status === 'active') return;
    await queryClient.invalidateQueries({ queryKey: huddleKeys.turns(huddle.id) });
  }

  useSocketEvent('status', huddle => void applyStatus(huddle));
}
