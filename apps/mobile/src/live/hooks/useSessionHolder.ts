import { createContext, useContext } from 'react';
import type { SessionHolder } from '../sessionHolder';

export const SessionHolderContext = createContext<SessionHolder | null>(null);

export function useSessionHolder(): SessionHolder {
  const holder = useContext(SessionHolderContext);
  if (!holder) throw new Error('useSessionHolder requires a LiveSessionProvider');
  return holder;
}
