import { DateTime } from 'luxon';

const KEY_FORMAT_BY_UNIT = { day: 'yyyy-MM-dd', week: "kkkk-'W'WW" };

export function getLocalTime(time, timezone) {
  // Zone names ignore case, and Luxon caches a formatter for each spelling.
  return DateTime.fromJSDate(time, { zone: timezone.toLowerCase() });
}

/**
 * Returns the 'day' or Monday-based 'week' that contains `localTime`. `endsAt`
 * is exclusive, and `key` is its calendar name, such as 2027-11-01 or 2027-W44.
 */
export function getPeriod(localTime, unit) {
  return {
    key: localTime.toFormat(KEY_FORMAT_BY_UNIT[unit]),
    startsAt: localTime.startOf(unit).toJSDate(),
    // Not derived from startsAt, which is 01:00 where DST skips midnight.
    endsAt: localTime
      .plus({ [unit]: 1 })
      .startOf(unit)
      .toJSDate(),
  };
}

/** Returns the days from Monday through the day of `localTime`, latest first. */
export function listElapsedWeekDays(localTime) {
  return Array.from({ length: localTime.weekday }, (_, dayOffset) =>
    getPeriod(localTime.minus({ days: dayOffset }), 'day'),
  );
}
