import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../services/ServicesContext';
import { formatElapsedTime, getElapsedSeconds } from '../elapsedTime';
import { useLiveState } from './useLiveState';

const SECOND_MS = 1000;

/** The huddle's active time, such as "2:10". Re-renders once a second while it runs. */
export function useElapsedTime(): string {
  const { clock } = useServices();
  const timing = useLiveState(
    useShallow(({ phase, huddle, huddleReceivedAt }) => ({ phase, huddle, huddleReceivedAt }))
  );
  const [tickCount, setTickCount] = useState(0);
  const isRunning = timing.phase.name === 'active';

  useEffect(() => {
    if (!isRunning) return;
    const untilNextSecondMs = SECOND_MS - ((clock.now() - timing.huddleReceivedAt) % SECOND_MS);
    return clock.schedule(() => setTickCount(tickCount + 1), untilNextSecondMs);
  }, [clock, isRunning, tickCount, timing]);

  return formatElapsedTime(getElapsedSeconds(timing, clock.now()));
}
