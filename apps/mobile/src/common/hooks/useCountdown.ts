import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Counts the lifetime of a code down to zero, also across time spent in another app. */
export function useCountdown() {
  const { clock } = useServices();
  const [countdown, setCountdown] = useState({ endsAt: 0, now: 0 });
  const remainingSeconds = Math.max(0, Math.ceil((countdown.endsAt - countdown.now) / 1000));

  useEffect(() => {
    if (countdown.now >= countdown.endsAt) return;
    return clock.schedule(() => setCountdown({ ...countdown, now: clock.now() }), 1000);
  }, [clock, countdown]);

  const start = useCallback(
    (durationSeconds: number) => {
      const now = clock.now();
      setCountdown({ endsAt: now + durationSeconds * 1000, now });
    },
    [clock]
  );

  return { remainingSeconds, start };
}
