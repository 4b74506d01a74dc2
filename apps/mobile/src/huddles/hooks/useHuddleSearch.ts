import { useEffect, useState } from 'react';
import { useHuddleList } from '../../api/huddles';
import { useIsOnline } from '../../api/useIsOnline';
import { useServices } from '../../services/ServicesContext';

const SEARCH_DELAY_MS = 200;

/** Lists the huddles that match `searchText`. Offline, it searches the cached titles. */
export function useHuddleSearch(searchText: string) {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');
  useEffect(
    () => clock.schedule(() => setQuery(searchText.trim()), SEARCH_DELAY_MS),
    [clock, searchText]
  );

  const list = useHuddleList(isOnline ? query : '');
  const huddles = isOnline
    ? list.data
    : list.data?.filter(({ title }) => title.toLowerCase().includes(query.toLowerCase()));
  return { query, list, huddles };
}
