import type { Huddle } from '@quintet/contracts';
import { i18n } from '../i18n';

/** Formats the active time in started minutes. Undefined for a huddle that never ran. */
export function formatDuration(huddle: Huddle): string | undefined {
  // `secondsUsed` is rounded down, so it can miss a minute that was started and charged.
  const totalMinutes = Math.max(Math.ceil(huddle.secondsUsed / 60), huddle.chargedMinutes);
  if (totalMinutes === 0) return undefined;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('huddles.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('huddles.duration.hours', { hours });
  return i18n.t('huddles.duration.hoursAndMinutes', { hours, minutes });
}
