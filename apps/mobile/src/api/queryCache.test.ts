import { dehydrate, hydrate } from '@tanstack/react-query';
import { ApiError } from './apiError';
import { createQueryClient, MAX_CACHE_LENGTH, serializeCache } from './queryCache';

test('the offline cache drops the oldest queries that do not fit', () => {
  const queryClient = createQueryClient();
  const transcript = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['small'], 'text', { updatedAt: 1 });
  queryClient.setQueryData(['older'], transcript, { updatedAt: 2 });
  queryClient.setQueryData(['newer'], transcript, { updatedAt: 3 });

  const saved = serializeCache({ timestamp: 3, buster: '', clientState: dehydrate(queryClient) });

  const savedKeys = JSON.parse(saved).clientState.queries.map(query => query.queryKey);
  expect(savedKeys).toEqual([['newer'], ['small']]);
});

test('the offline cache keeps the data of a failed refetch, and not its error', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['huddles'], 'text');
  const queryFn = () => Promise.reject(new ApiError('rate_limited', 'too many requests'));
  await queryClient.prefetchQuery({ queryKey: ['huddles'], queryFn });
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  const restoredClient = createQueryClient();

  const saved = serializeCache({ timestamp: 1, buster: '', clientState });
  hydrate(restoredClient, JSON.parse(saved).clientState);

  expect(restoredClient.getQueryState(['huddles'])).toMatchObject({
    status: 'success',
    data: 'text',
    error: null,
  });
});
