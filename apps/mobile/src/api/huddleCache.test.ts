import type { Huddle, HuddlePage } from '@quintet/contracts';
import { InfiniteQueryObserver, QueryClient, type InfiniteData } from '@tanstack/react-query';
import { buildHuddle } from '../../test/huddleRecords';
import { cacheHuddle, evictHuddle, huddleKeys } from './huddleCache';
import { flattenHuddlePages } from './huddlePages';

const older = buildHuddle({ id: 'older', lastActivityAt: '2027-01-10T12:00:00Z', version: 5 });
const newer = buildHuddle({ id: 'newer', lastActivityAt: '2027-01-11T12:00:00Z' });

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

function setList(query: string, huddles: Huddle[], nextCursor: string | null = null) {
  queryClient.setQueryData(huddleKeys.list(query), {
    pages: [{ huddles, nextCursor }],
    pageParams: [''],
  });
}

function getList(query = ''): Huddle[] {
  const data = queryClient.getQueryData<InfiniteData<HuddlePage>>(huddleKeys.list(query));
  return flattenHuddlePages(data?.pages ?? []);
}

test('new activity moves a huddle to the top of the list', async () => {
  setList('', [newer, older]);
  await cacheHuddle(queryClient, { ...older, lastActivityAt: '2027-01-12T12:00:00Z', version: 6 });
  expect(getList().map(huddle => huddle.id)).toEqual(['older', 'newer']);
});

test('a lower version changes neither the list nor the huddle', async () => {
  setList('', [older]);
  queryClient.setQueryData(huddleKeys.huddle(older.id), older);
  await cacheHuddle(queryClient, { ...older, status: 'active', version: 4 });
  expect(getList()).toEqual([older]);
  expect(queryClient.getQueryData(huddleKeys.huddle(older.id))).toEqual(older);
});

test('a huddle from another device joins the list', async () => {
  setList('', [older]);
  await cacheHuddle(queryClient, newer);
  expect(getList()).toEqual([newer, older]);
});

test('a huddle from another device does not join search results', async () => {
  setList('tier', [older]);
  await cacheHuddle(queryClient, newer);
  expect(getList('tier')).toEqual([older]);
});

test('a huddle from a page that is not loaded stays out of the list', async () => {
  setList('', [newer], 'next-page');
  await cacheHuddle(queryClient, older);
  expect(getList()).toEqual([newer]);
});

test('a response that predates a change does not undo it', async () => {
  let resolvePage: (page: HuddlePage) => void = () => {};
  const unsubscribe = new InfiniteQueryObserver(queryClient, {
    queryKey: huddleKeys.list(''),
    queryFn: () => new Promise<HuddlePage>(resolve => (resolvePage = resolve)),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  }).subscribe(() => {});
  const renamed = { ...older, title: 'Renamed', version: 6 };

  const write = cacheHuddle(queryClient, renamed);
  resolvePage({ huddles: [older], nextCursor: null });
  await write;

  expect(getList()).toEqual([renamed]);
  unsubscribe();
});

test('a deleted huddle leaves every list, and its transcript leaves the cache', async () => {
  setList('', [newer, older]);
  setList('tier', [older]);
  queryClient.setQueryData(huddleKeys.turns(older.id), { pages: [], pageParams: [] });
  await evictHuddle(queryClient, older.id);
  expect([getList(), getList('tier')]).toEqual([[newer], []]);
  expect(queryClient.getQueryData(huddleKeys.turns(older.id))).toBeUndefined();
});

test('a huddle that is in two pages is listed once, with its higher version', () => {
  const renamed = { ...older, title: 'Renamed', version: 6 };
  const pages = [
    { huddles: [renamed], nextCursor: 'next-page' },
    { huddles: [older], nextCursor: null },
  ];
  expect(flattenHuddlePages(pages)).toEqual([renamed]);
});
