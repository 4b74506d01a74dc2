import { createTimer } from '../../common/timer';
import type { Services } from '../../services';
import { getPauseDeadline, type PauseDeadline, type PauseTimes } from './pauseDeadline';

export interface AutoPauseConditions {
  isActive: boolean;
  /** Somebody is speaking. */
  isBusy: boolean;
  isCarMode: boolean;
}

export interface AutoPause {
  update(conditions: AutoPauseConditions): void;
  recordInteraction(): void;
  dispose(): void;
}

interface AutoPauseOptions {
  services: Pick<Services, 'clock' | 'lifecycle'>;
  onPause: (reason: PauseDeadline['reason']) => void;
  onForegroundChange: (isInForeground: boolean) => void;
  onChange: () => void;
}

/** Pauses a huddle that nobody is using, so that it stops costing credits. */
export function createAutoPause(options: AutoPauseOptions): AutoPause {
  const { clock, lifecycle } = options.services;
  const timer = createTimer(clock, options.onChange);
  const times: PauseTimes = { activatedAt: 0, lastActivityAt: 0, backgroundedAt: null };
  let previous: AutoPauseConditions = { isActive: false, isBusy: false, isCarMode: false };

  const unsubscribe = lifecycle.subscribe(isInForeground => {
    // A suspended app runs no timer, so the deadline may have passed unnoticed.
    options.onChange();
    times.backgroundedAt = isInForeground ? null : (times.backgroundedAt ?? clock.now());
    options.onForegroundChange(isInForeground);
    options.onChange();
  });

  return {
    update(conditions) {
      const now = clock.now();
      if (!previous.isActive) times.activatedAt = now;
      if (conditions.isBusy || previous.isBusy) times.lastActivityAt = now;
      previous = conditions;
      timer.cancel();
      if (!conditions.isActive) return;
      const { time, reason } = getPauseDeadline(times, conditions.isCarMode);
      if (time <= now) options.onPause(reason);
      else timer.start(time - now);
    },
    recordInteraction() {
      times.lastActivityAt = clock.now();
    },
    dispose() {
      timer.cancel();
      unsubscribe();
    },
  };
}
