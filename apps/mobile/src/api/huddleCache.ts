import type { Huddle, HuddlePage } from '@quintet/contracts';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import {
  flattenHuddlePages,
  removeHuddle,
  replaceHuddle,
  selectNewerHuddle,
  upsertHuddle,
} from './huddlePages';

export const huddleKeys = {
  all: ['huddles'] as const,
  lists: ['huddles', 'list'] as const,
  list: (query: string) => ['huddles', 'list', query] as const,
  /** The prefix of every query about one huddle. */
  scope: (huddleId: string) => ['huddles', huddleId] as const,
  huddle: (huddleId: string) => ['huddles', huddleId, 'huddle'] as const,
  turns: (huddleId: string) => ['huddles', huddleId, 'turns'] as const,
  perspectives: (huddleId: string) => ['huddles', huddleId, 'perspectives'] as const,
};

function updatePages(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (pages: HuddlePage[]) => HuddlePage[]
) {
  queryClient.setQueriesData<InfiniteData<HuddlePage>>(
    { queryKey },
    data => data && { ...data, pages: update(data.pages) }
  );
}

/** Runs `write` again after the requests in flight, whose responses may predate the change. */
async function writeToCache(queryClient: QueryClient, write: () => void) {
  write();
  await queryClient.refetchQueries(
    { queryKey: huddleKeys.all, fetchStatus: 'fetching' },
    { cancelRefetch: false }
  );
  write();
}

export function findListedHuddle(queryClient: QueryClient, huddleId: string): Huddle | undefined {
  const pages = queryClient
    .getQueriesData<InfiniteData<HuddlePage>>({ queryKey: huddleKeys.lists })
    .flatMap(([, data]) => data?.pages ?? []);
  return flattenHuddlePages(pages).find(huddle => huddle.id === huddleId);
}

/** Updates every cached copy of `huddle` whose version is not higher. */
export function cacheHuddle(queryClient: QueryClient, huddle: Huddle): Promise<void> {
  return writeToCache(queryClient, () => {
    // Only the server knows whether a huddle matches a search, so results gain no rows here.
    updatePages(queryClient, huddleKeys.lists, pages => replaceHuddle(pages, huddle));
    updatePages(queryClient, huddleKeys.list(''), pages => upsertHuddle(pages, huddle));
    queryClient.setQueryData<Huddle>(
      huddleKeys.huddle(huddle.id),
      current => current && selectNewerHuddle(current, huddle)
    );
  });
}

/** Drops a deleted huddle and its transcript. A screen that shows it reloads and gets 404. */
export async function evictHuddle(queryClient: QueryClient, huddleId: string): Promise<void> {
  await writeToCache(queryClient, () => {
    updatePages(queryClient, huddleKeys.lists, pages => removeHuddle(pages, huddleId));
  });
  await queryClient.resetQueries({ queryKey: huddleKeys.scope(huddleId) });
}
