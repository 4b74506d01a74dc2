import type { AdvisorId } from '@quintet/contracts';
import { useServices } from '../../services/ServicesContext';
import { useLiveSession, useLiveState } from './useLiveState';

/** "Ask …" for one advisor. Asking the same advisor again takes the question back. */
export function useAskToggle(advisorId: AdvisorId) {
  const { haptics } = useServices();
  const session = useLiveSession();
  const isAsked = useLiveState(state => state.askedAdvisorId === advisorId);
  return {
    isAsked,
    toggleAsk: () => {
      haptics?.tick();
      session.askAdvisor(isAsked ? null : advisorId);
    },
  };
}
