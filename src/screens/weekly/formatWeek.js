/** Formats Monday to Sunday. `endsAt` is exclusive: the next Monday at 00:00. */
export function formatWeek({ startsAt, endsAt }, { language, timezone }) {
  const formatter = new Intl.DateTimeFormat(language, {
    month: 'short',
    day: 'numeric',
    timeZone: timezone,
  });
  const monday = formatter.format(Date.parse(startsAt));
  const sunday = formatter.format(Date.parse(endsAt) - 1);
  return `${monday} – ${sunday}`;
}
