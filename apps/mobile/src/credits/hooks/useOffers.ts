import { skipToken, useQuery } from '@tanstack/react-query';
import { creditKeys, useCreditPacks } from '../../api/credits';
import { useCapabilities } from '../../api/user';
import { useServices } from '../../services/ServicesContext';
import { listOffers } from '../offers';

/** `offers` is undefined until everything has loaded, and empty if nothing can be bought. */
export function useOffers() {
  const { billing } = useServices();
  const capabilities = useCapabilities();
  const packs = useCreditPacks();
  const storePacks = useQuery({
    queryKey: creditKeys.storePacks,
    queryFn: billing ? () => billing.listPacks() : skipToken,
  });
  const queries = [capabilities, packs, storePacks];

  const isUnavailable = !billing || capabilities.data?.purchases === false;
  const loadedOffers =
    capabilities.data && packs.data && storePacks.data && listOffers(packs.data, storePacks.data);

  return {
    offers: isUnavailable ? [] : loadedOffers,
    canRestore: !isUnavailable,
    error: queries.find(query => query.error)?.error ?? null,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
