import { limits } from '@quintet/contracts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useApi } from '../../api/ApiContext';
import { useServices } from '../../services/ServicesContext';
import { replaySegments } from '../../voice/replaySegments';

const ADVISOR_IDS = limits.AdvisorId.enum;

/** Plays one advisor's voice sample, and the next advisor's on each further call. */
export function useVoiceSample() {
  const api = useApi();
  const { player } = useServices();
  const playCount = useRef(0);
  const playback = useRef<AbortController | null>(null);
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');

  const stop = useCallback(() => {
    playback.current?.abort();
    setStatus('idle');
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function play(speed: number) {
    playback.current?.abort();
    playback.current = new AbortController();
    const { signal } = playback.current;
    const advisorId = ADVISOR_IDS[playCount.current++ % ADVISOR_IDS.length];
    const sources = [api.getRemoteFile(`/advisors/${advisorId}/sample`)];
    setStatus('playing');
    try {
      await replaySegments({ player, sources, speed, signal });
      if (!signal.aborted) setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, play, stop };
}
