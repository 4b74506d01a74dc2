import { useUser } from '../../api/user';

const LOW_BALANCE = 1;

/** `balance` is undefined until the account has loaded. */
export function useCredits() {
  const balance = useUser().data?.creditBalance;
  return { balance, isLow: balance !== undefined && balance <= LOW_BALANCE };
}
