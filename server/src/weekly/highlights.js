import sql from 'sql-template-tag';
import { getCalendar } from '../calendar.js';
import { MEMBER_COLUMNS, presentMember } from '../members/present.js';
import { IS_REPLY_PUBLIC } from '../posts/visibility.js';

const TOP_GIVER_COUNT = 5;
const RELIABLE_GUIDE_LAMP_COUNT = 3;

export async function getWeeklyHighlights({ database, clock }, viewer) {
  const { timezone, language } = await database.queryRow(sql`
    SELECT timezone, language FROM members WHERE id = ${viewer.id}`);
  const { startsAt, endsAt } = getCalendar(timezone, clock.now()).week;
  const rows = await queryHighlightedMembers(database, startsAt, endsAt);
  // Case only orders names that are otherwise equal, and no two nicknames are.
  const collator = new Intl.Collator(language);
  rows.sort((left, right) => collator.compare(left.nickname, right.nickname));
  return {
    startsAt,
    endsAt,
    litTheMost: rows.filter(row => row.role === 'giver').map(presentMember),
    reliableGuides: rows.filter(row => row.role === 'guide').map(presentMember),
  };
}

export function queryHighlightedMembers(database, startsAt, endsAt) {
  // Among givers with equal counts, the earliest last lamp reached that count first.
  return database.queryRows(sql`
    WITH week_lamps AS (
      SELECT lamp.id, lamp.giver_id, lamp.receiver_id, lamp.created_at, r.author_id <> q.author_id AS is_on_answer
      FROM lamps lamp
      JOIN replies r ON r.id = lamp.reply_id
      JOIN questions q ON q.id = r.question_id
      WHERE lamp.created_at >= ${startsAt} AND lamp.created_at < ${endsAt} AND ${IS_REPLY_PUBLIC}
    ), givers AS (
      SELECT giver_id, count(*) AS lamp_count, max(id) AS last_lamp_id
      FROM week_lamps GROUP BY giver_id
      ORDER BY lamp_count DESC, last_lamp_id
    ), guides AS (
      SELECT receiver_id FROM week_lamps WHERE is_on_answer
      GROUP BY receiver_id HAVING count(*) >= ${RELIABLE_GUIDE_LAMP_COUNT}
    )
    (
      SELECT 'giver' AS role, ${MEMBER_COLUMNS}
      FROM givers JOIN members m ON m.id = giver_id AND m.deleted_at IS NULL
      ORDER BY lamp_count DESC, last_lamp_id
      LIMIT ${TOP_GIVER_COUNT}
    )
    UNION ALL
    SELECT 'guide', ${MEMBER_COLUMNS}
    FROM guides JOIN members m ON m.id = receiver_id AND m.deleted_at IS NULL`);
}
