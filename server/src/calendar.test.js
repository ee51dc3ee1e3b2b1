import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { getCalendar } from './calendar.js';

describe('getCalendar', () => {
  it('ends a week at midnight when DST skipped its first hour', () => {
    const { week } = getCalendar('Asia/Tehran', new Date('2021-03-24T12:00Z'));
    assert.deepEqual(week.startsAt, new Date('2021-03-22T01:00+04:30'));
    assert.deepEqual(week.endsAt, new Date('2021-03-29T00:00+04:30'));
  });

  it('gives a week that spans two years one key', () => {
    for (const time of ['2026-12-28T00:00Z', '2027-01-03T23:59Z']) {
      assert.equal(getCalendar('UTC', new Date(time)).week.key, '2026-W53');
    }
  });

  it('starts the next day exactly at midnight', () => {
    const keys = [
      '2027-03-01T23:59:59.999+09:00',
      '2027-03-02T00:00+09:00',
    ].map(time => getCalendar('Asia/Seoul', new Date(time)).day.key);
    assert.deepEqual(keys, ['2027-03-01', '2027-03-02']);
  });

  it('agrees with Intl on the date and the Monday in any zone', () => {
    const property = fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.date({
        min: new Date('2026-01-01'),
        max: new Date('2036-01-01'),
        noInvalidDate: true,
      }),
      (timeZone, now) => {
        const { day, week } = getCalendar(timeZone, now);
        const weekdayFormat = new Intl.DateTimeFormat('en', {
          timeZone,
          weekday: 'short',
        });
        assert.equal(day.key, now.toLocaleDateString('sv', { timeZone }));
        assert.ok(week.startsAt <= now && now < week.endsAt);
        for (const boundary of [week.startsAt, week.endsAt]) {
          assert.equal(weekdayFormat.format(boundary - 1), 'Sun');
          assert.equal(weekdayFormat.format(boundary), 'Mon');
        }
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
