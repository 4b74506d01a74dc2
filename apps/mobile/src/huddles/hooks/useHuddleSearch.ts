import { useEffect, useState } from 'react';
import { useHuddleList } from '../../api/huddles';
import { useIsOnline } from '../../api/useIsOnline';
import { useServices } from '../../services/ServicesContext';

const SEARCH_DELAY_MS = 200;

/** Lists the huddles that match `searchText`. Offline, it searches the cached titles. */
export function useHuddleSearch(searchText: string) {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const typedQuery = searchText.trim();
  const [delayedQuery, setDelayedQuery] = useState('');
  useEffect(
    () => clock.schedule(() => setDelayedQuery(typedQuery), SEARCH_DELAY_MS),
    [clock, typedQuery]
  );
  // Only a query that needs a request waits for the typing to pause.
  const query = isOnline && typedQuery !== '' ? delayedQuery : typedQuery;

  const list = useHuddleList(isOnline ? query : '');
  const huddles = isOnline
    ? list.data
    : list.data?.filter(({ title }) => title.toLowerCase().includes(query.toLowerCase()));
  return { query, list, huddles };
}
