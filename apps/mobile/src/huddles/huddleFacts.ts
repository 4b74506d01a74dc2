import type { Huddle } from '@quintet/contracts';
import { i18n } from '../i18n';
import { formatDuration } from './duration';

/** Joins the facts that are present into one line. */
export function joinFacts(facts: readonly (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Formats a line such as "Today · 12 min · 12 credits · Solve", which starts with `day`. */
export function formatHuddleFacts(huddle: Huddle, day: string): string {
  return joinFacts([
    day,
    formatDuration(huddle),
    huddle.chargedMinutes > 0 && i18n.t('common.creditCount', { count: huddle.chargedMinutes }),
    huddle.goal && i18n.t(`huddles.goals.${huddle.goal}.name`),
  ]);
}
