import { formatWeek } from './formatWeek';

test('a 169-hour week ends on its Sunday', () => {
  const week = {
    startsAt: '2027-11-01T04:00:00Z',
    endsAt: '2027-11-08T05:00:00Z',
  };

  expect(
    formatWeek(week, { language: 'en', timezone: 'America/New_York' }),
  ).toBe('Nov 1 – Nov 7');
});

test("the dates use the member's language and time zone", () => {
  const week = {
    startsAt: '2027-01-03T15:00:00Z',
    endsAt: '2027-01-10T15:00:00Z',
  };

  expect(formatWeek(week, { language: 'ko', timezone: 'Asia/Seoul' })).toBe(
    '1월 4일 – 1월 10일',
  );
});
