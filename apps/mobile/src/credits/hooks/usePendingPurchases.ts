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

  useEffect(() => {
    if (isOnline) mutate({ name: 'recover' });
  }, [isOnline, mutate]);

  useEffect(() => {
    if (!isOnline || outcome?.name !== 'unconfirmed') return;
    return clock.schedule(() => mutate({ name: 'recover' }), RETRY_DELAY_MS);
  }, [clock, isOnline, mutate, outcome]);

  // The next user of this device must not see this user's outcome.
  useEffect(() => () => setPurchaseOutcome(null), []);
}
