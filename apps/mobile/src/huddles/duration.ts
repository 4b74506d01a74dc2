import { i18n } from '../i18n';

/** Formats a huddle's active time in started minutes, the unit in which it is charged. */
export function formatDuration(secondsUsed: number): string {
  const totalMinutes = Math.ceil(secondsUsed / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('huddles.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('huddles.duration.hours', { hours });
  return i18n.t('huddles.duration.hoursAndMinutes', { hours, minutes });
}
