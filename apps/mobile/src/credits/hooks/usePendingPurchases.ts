import { useEffect } from 'react';
import { useIsOnline } from '../../api/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { setPurchaseOutcome, usePurchaseCommand, usePurchaseOutcome } from './usePurchaseCommand';

const RETRY_DELAY_MS = 15_000;

/** Confirms interrupted purchases at launch, on reconnection and on a timer. Mount it once. */
export function usePendingPurchases() {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const outcome = usePurchaseOutcome();
  const { mutate } = usePurchaseCommand();

  // An outcome from before this sign-in belongs to the previous user.
  useEffect(() => setPurchaseOutcome(null), []);

  useEffect(() => {
    if (isOnline) mutate({ name: 'recover' });
  }, [isOnline, mutate]);

  useEffect(() => {
    if (!isOnline || outcome?.name !== 'unconfirmed') return;
    return clock.schedule(() => mutate({ name: 'recover' }), RETRY_DELAY_MS);
  }, [clock, isOnline, mutate, outcome]);
}
