import { DAY_MS, MINUTE_MS } from '@lamplike/rules';

/** Returns the time at `timeOfDay` (HH:MM in UTC), `dayCount` days before today. */
export function getTimeDaysAgo(dayCount, timeOfDay) {
  const [date] = new Date(Date.now() - dayCount * DAY_MS)
    .toISOString()
    .split('T');
  return new Date(`${date}T${timeOfDay}Z`);
}

export function getTimeMinutesAgo(minuteCount) {
  return new Date(Date.now() - minuteCount * MINUTE_MS);
}
