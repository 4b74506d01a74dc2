import { dehydrate } from '@tanstack/react-query';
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
