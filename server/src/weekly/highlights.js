import sql from 'sql-template-tag';
import { getCalendar } from '../calendar.js';
import { MEMBER_COLUMNS, presentMember } from '../members/present.js';

const TOP_GIVER_COUNT = 5;
const RELIABLE_GUIDE_LAMP_COUNT = 3;

export async function getWeeklyHighlights({ database, clock }, viewer) {
  const { timezone, language } = await database.queryRow(sql`
    SELECT timezone, language FROM members WHERE id = ${viewer.id}`);
  const { startsAt, endsAt } = getCalendar(timezone, clock.now()).week;
  const isCountedLamp = sql`is_public AND created_at >= ${startsAt} AND created_at < ${endsAt}`;
  const [giverRows, guideRows] = await Promise.all([
    queryTopGivers(database, isCountedLamp),
    queryReliableGuides(database, isCountedLamp),
  ]);
  return {
    startsAt,
    endsAt,
    litTheMost: presentAlphabetically(giverRows, language),
    reliableGuides: presentAlphabetically(guideRows, language),
  };
}

// Among equal counts, the giver with the earliest last lamp reached it first.
function queryTopGivers(database, isCountedLamp) {
  return database.queryRows(sql`
    SELECT ${MEMBER_COLUMNS} FROM members m
    WHERE m.id = ANY(ARRAY(
      SELECT giver_id FROM lamps WHERE ${isCountedLamp}
        AND NOT EXISTS (SELECT FROM members WHERE id = giver_id AND deleted_at IS NOT NULL)
      GROUP BY giver_id
      ORDER BY count(*) DESC, max(id)
      LIMIT ${TOP_GIVER_COUNT}
    ))`);
}

function queryReliableGuides(database, isCountedLamp) {
  return database.queryRows(sql`
    SELECT ${MEMBER_COLUMNS} FROM members m
    WHERE m.deleted_at IS NULL AND m.id = ANY(ARRAY(
      SELECT receiver_id FROM lamps WHERE ${isCountedLamp}
      GROUP BY receiver_id
      HAVING count(*) >= ${RELIABLE_GUIDE_LAMP_COUNT}
    ))`);
}

// The collator compares letters first; case and accents only break ties.
function presentAlphabetically(rows, language) {
  const collator = new Intl.Collator(language);
  return rows
    .map(presentMember)
    .sort((left, right) => collator.compare(left.nickname, right.nickname));
}
