import type { Clock } from '../services';

export interface Timer {
  /** Replaces the scheduled call, if there is one. */
  start(delayMs: number): void;
  cancel(): void;
}

export function createTimer(clock: Clock, callback: () => void): Timer {
  let cancelCall: (() => void) | undefined;
  return {
    start(delayMs) {
      cancelCall?.();
      cancelCall = clock.schedule(callback, delayMs);
    },
    cancel: () => cancelCall?.(),
  };
}

/** Runs `request`, and aborts `controller` if it has not settled after `timeoutMs`. */
export function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  controller: AbortController,
  request: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const cancelTimeout = clock.schedule(() => controller.abort(), timeoutMs);
  return request(controller.signal).finally(cancelTimeout);
}
