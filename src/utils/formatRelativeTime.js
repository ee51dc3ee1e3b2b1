import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lamplike/rules';

const WEEK_MS = 7 * DAY_MS;

/** Formats the age of `timestamp` as "2 min". A future time counts as now. */
export function formatRelativeTime(timestamp, now, i18n) {
  const date = new Date(timestamp);
  const ageMs = now - date;

  if (ageMs < MINUTE_MS) {
    return i18n.t('time.now');
  }
  if (ageMs < HOUR_MS) {
    return i18n.t('time.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) {
    return i18n.t('time.hours', { count: Math.floor(ageMs / HOUR_MS) });
  }
  if (ageMs < WEEK_MS) {
    return i18n.t('time.days', { count: Math.floor(ageMs / DAY_MS) });
  }
  const isCurrentYear = date.getFullYear() === new Date(now).getFullYear();
  return date.toLocaleDateString(i18n.language, {
    year: isCurrentYear ? undefined : 'numeric',
    month: 'short',
    day: 'numeric',
  });
}
