import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lamplike/rules';
import { i18n } from '@locales/i18n';
import { formatRelativeTime } from './formatRelativeTime';

const NOW = new Date(2027, 0, 20, 12).getTime();

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [MINUTE_MS, '1 min'],
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [DAY_MS, '1 d'],
  [7 * DAY_MS, 'Jan 13'],
  [30 * DAY_MS, 'Dec 21, 2026'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  const timestamp = new Date(NOW - ageMs).toISOString();

  expect(formatRelativeTime(timestamp, NOW, i18n)).toBe(expected);
});
