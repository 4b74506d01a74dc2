import { createContext, useContext } from 'react';
import type { SignOutReason } from './authStore';

export const SignOutContext = createContext<((reason: SignOutReason) => void) | null>(null);

/** Returns to Sign-in and clears every cache and queue on the device. */
export function useLocalSignOut() {
  const signOut = useContext(SignOutContext);
  if (!signOut) throw new Error('useLocalSignOut requires a signed-in user');
  return signOut;
}
