/** The failures of the chunks that still need their text, by file URI. */
export interface UploadSchedule {
  failures: Readonly<Record<string, { attemptCount: number; retryAt: number }>>;
  /** Chunks whose first attempt failed since the last successful upload. */
  consecutiveFailureCount: number;
}

export const EMPTY_SCHEDULE: UploadSchedule = { failures: {}, consecutiveFailureCount: 0 };

/** Two quick retries. After them the chunk waits on the device, and is offered periodically. */
const QUICK_RETRY_DELAYS_MS = [500, 1000];
const QUEUED_RETRY_DELAY_MS = 5000;
const SLOW_CONNECTION_CHUNK_COUNT = 3;

export function recordFailure(schedule: UploadSchedule, uri: string, now: number): UploadSchedule {
  const previousCount = schedule.failures[uri]?.attemptCount ?? 0;
  const retryAt = now + (QUICK_RETRY_DELAYS_MS[previousCount] ?? QUEUED_RETRY_DELAY_MS);
  return {
    failures: { ...schedule.failures, [uri]: { attemptCount: previousCount + 1, retryAt } },
    consecutiveFailureCount: schedule.consecutiveFailureCount + (previousCount === 0 ? 1 : 0),
  };
}

export function recordSuccess(schedule: UploadSchedule, uri: string): UploadSchedule {
  const failures = Object.entries(schedule.failures).filter(([failedUri]) => failedUri !== uri);
  return { failures: Object.fromEntries(failures), consecutiveFailureCount: 0 };
}

/** Makes every failed chunk due at once. */
export function clearRetryDelays(schedule: UploadSchedule): UploadSchedule {
  const failures = Object.entries(schedule.failures).map(
    ([uri, failure]) => [uri, { ...failure, retryAt: 0 }] as const
  );
  return { ...schedule, failures: Object.fromEntries(failures) };
}

export function getDueTime(schedule: UploadSchedule, uri: string): number {
  return schedule.failures[uri]?.retryAt ?? 0;
}

export function isConnectionSlow(schedule: UploadSchedule): boolean {
  return schedule.consecutiveFailureCount >= SLOW_CONNECTION_CHUNK_COUNT;
}
