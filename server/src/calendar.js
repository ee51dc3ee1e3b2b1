import { DateTime } from 'luxon';

const KEY_FORMAT_BY_UNIT = { day: 'yyyy-MM-dd', week: "kkkk-'W'WW" };

// Computing a calendar takes over a millisecond, so each zone keeps its latest.
const calendarsByZone = new Map();

/**
 * Returns the `day` and the Monday-based `week` that contain `now` in `timezone`,
 * and that week's `elapsedDays`, including `day`. Each is `{ key, startsAt, endsAt }`,
 * with an exclusive end and a key such as 2027-11-01 or 2027-W44.
 */
export function getCalendar(timezone, now) {
  // Zone names ignore case; one spelling keeps this cache and Luxon's bounded.
  const zone = timezone.toLowerCase();
  let calendar = calendarsByZone.get(zone);
  if (!calendar || now < calendar.day.startsAt || now >= calendar.day.endsAt) {
    calendar = computeCalendar(DateTime.fromJSDate(now, { zone }));
    calendarsByZone.set(zone, calendar);
  }
  return calendar;
}

function computeCalendar(localTime) {
  return {
    day: computePeriod(localTime, 'day'),
    week: computePeriod(localTime, 'week'),
    elapsedDays: Array.from({ length: localTime.weekday }, (_, dayOffset) =>
      computePeriod(localTime.minus({ days: dayOffset }), 'day'),
    ),
  };
}

function computePeriod(localTime, unit) {
  const timeInNextPeriod = localTime.plus({ [unit]: 1 });
  return {
    key: localTime.toFormat(KEY_FORMAT_BY_UNIT[unit]),
    startsAt: localTime.startOf(unit).toJSDate(),
    // Not derived from startsAt, which is 01:00 where DST skips midnight.
    endsAt: timeInNextPeriod.startOf(unit).toJSDate(),
  };
}
