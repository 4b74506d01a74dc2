import type { Turn } from '@quintet/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../api/ApiContext';
import { useIsOnline } from '../../api/useIsOnline';
import { useCapabilities, useUser } from '../../api/user';
import { useServices } from '../../services/ServicesContext';
import { replaySegments } from '../../voice/replaySegments';

/** Plays one advisor turn at a time. It stops when `isVisible` or the screen's focus is lost. */
export function useTurnReplay(isVisible: boolean) {
  const api = useApi();
  const { player } = useServices();
  const speed = useUser().data?.settings.voiceSpeed ?? 1;
  const hasVoice = useCapabilities().data?.voice ?? false;
  const isOnline = useIsOnline();
  const isAudible = useIsFocused() && isVisible;
  const [turn, setTurn] = useState<Turn | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  if (turn && !isAudible) setTurn(null);

  const playTurn = useEffectEvent(async (replayedTurn: Turn, signal: AbortSignal) => {
    const { huddleId, id, playedSegmentCount } = replayedTurn;
    const sources = Array.from({ length: playedSegmentCount }, (_value, index) =>
      api.getRemoteFile(`/huddles/${huddleId}/turns/${id}/audio?segment=${index}`)
    );
    await replaySegments({ player, sources, speed, signal }).catch(() => setHasFailed(true));
    if (!signal.aborted) setTurn(null);
  });

  useEffect(() => {
    if (!turn) return;
    const controller = new AbortController();
    void playTurn(turn, controller.signal);
    return () => controller.abort();
  }, [turn]);

  const toggleReplay = useCallback((pressedTurn: Turn) => {
    setHasFailed(false);
    setTurn(current => (current?.id === pressedTurn.id ? null : pressedTurn));
  }, []);

  return {
    turnId: turn?.id,
    hasFailed: hasFailed && isVisible,
    /** Undefined while no voice can be fetched. */
    toggleReplay: hasVoice && isOnline ? toggleReplay : undefined,
  };
}
