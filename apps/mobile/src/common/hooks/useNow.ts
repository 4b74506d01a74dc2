import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

const TICK_INTERVAL_MS = 30_000;

/** The clock's time, updated often enough for relative times in minutes. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.schedule(() => setNow(clock.now()), TICK_INTERVAL_MS), [clock, now]);
  return now;
}
