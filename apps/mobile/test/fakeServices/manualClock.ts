import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Clock } from '../../src/services';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only through `advance`. */
export class ManualClock implements Clock {
  private time = Date.now();
  private readonly timers = new Set<Timer>();

  get timerCount(): number {
    return this.timers.size;
  }

  now(): number {
    return this.time;
  }

  schedule(callback: () => void, delayMs: number): () => void {
    const timer = { dueAt: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Runs the timers due within `durationMs` in order, and the promise callbacks between them. */
  async advance(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...this.timers].sort((a, b) => a.dueAt - b.dueAt);
      if (!timer || timer.dueAt > endTime) break;
      this.timers.delete(timer);
      this.time = Math.max(this.time, timer.dueAt);
      timer.callback();
    }
    this.time = Math.max(this.time, endTime);
  }
}
