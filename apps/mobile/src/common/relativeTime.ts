import { i18n } from '../i18n';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_DAY_COUNT = 7;

/** Counts local calendar days. Rounding absorbs a daylight saving change. */
function countDaysSince(time: number, now: number): number {
  const getMidnight = (value: number) => new Date(value).setHours(0, 0, 0, 0);
  return Math.round((getMidnight(now) - getMidnight(time)) / DAY_MS);
}

/** Formats a date with its year, as in "Jan 11, 2027". */
export function formatFullDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(i18n.language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** Formats "Today", "Yesterday" or the date, without the year if it is the year of `now`. */
export function formatDay(timestamp: string, now: number): string {
  const date = new Date(timestamp);
  const dayCount = countDaysSince(date.getTime(), now);
  if (dayCount <= 0) return i18n.t('common.time.today');
  if (dayCount === 1) return i18n.t('common.time.yesterday');
  if (date.getFullYear() !== new Date(now).getFullYear()) return formatFullDate(timestamp);
  return date.toLocaleDateString(i18n.language, { month: 'short', day: 'numeric' });
}

/**
 * Formats the age of the ISO `timestamp` at `now`, in milliseconds since the Unix epoch. Hermes has
 * no Intl.RelativeTimeFormat. A future timestamp comes from clock skew and reads as "Just now".
 */
export function formatRelativeTime(timestamp: string, now: number): string {
  const time = Date.parse(timestamp);
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return i18n.t('common.time.justNow');
  if (ageMs < HOUR_MS) {
    return i18n.t('common.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) {
    return i18n.t('common.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  }
  const dayCount = countDaysSince(time, now);
  if (dayCount > 1 && dayCount < WEEK_DAY_COUNT) {
    return i18n.t('common.time.daysAgo', { count: dayCount });
  }
  return formatDay(timestamp, now);
}
