import assert from 'node:assert/strict';
import { queryDatabase } from './testDatabase.js';

const VISIBLE_REPLIES = `replies r WHERE r.question_id = t.id AND r.visibility = 'visible'`;

// Written without the server's SQL fragments, so that it can disagree with them.
const EXPECTED_VALUE_BY_COLUMN = {
  'questions.reply_count': `SELECT count(*) FROM ${VISIBLE_REPLIES}`,
  'questions.human_reply_count': `SELECT count(r.author_id) FROM ${VISIBLE_REPLIES}`,
  'questions.is_answered': `SELECT count(*) > 0 FROM lamps l, ${VISIBLE_REPLIES} AND l.reply_id = r.id`,
  'replies.lamp_count': 'SELECT count(*) FROM lamps WHERE reply_id = t.id',
  'lamps.is_public': `
    SELECT r.visibility = 'visible' AND q.visibility <> 'hidden'
    FROM replies r JOIN questions q ON q.id = r.question_id WHERE r.id = t.reply_id`,
  'lamp_totals.lamp_count': `
    SELECT count(*) FROM lamps WHERE receiver_id = t.receiver_id AND giver_id = t.giver_id`,
  'members.lamps_received':
    'SELECT count(*) FROM lamps WHERE receiver_id = t.id',
  'members.people_helped':
    'SELECT count(DISTINCT giver_id) FROM lamps WHERE receiver_id = t.id',
  'members.question_count': `
    SELECT count(*) FROM questions WHERE author_id = t.id AND visibility = 'visible'`,
  'members.answer_count': `
    SELECT count(*) FROM replies r JOIN questions q ON q.id = r.question_id
    WHERE r.author_id = t.id AND q.author_id <> t.id
      AND r.visibility = 'visible' AND q.visibility <> 'hidden'`,
  'members.lumens':
    'SELECT coalesce(sum(amount), 0) FROM lumen_entries WHERE member_id = t.id',
};

/** Asserts that every stored counter and status equals what its rows give. */
export async function assertCountersMatchRows(databaseUrl) {
  const queries = Object.entries(EXPECTED_VALUE_BY_COLUMN).map(
    ([name, expectedValue]) => {
      const [table, column] = name.split('.');
      return `
      SELECT '${name}' AS name, t.${column}::text AS stored, (${expectedValue})::text AS expected
      FROM ${table} t WHERE t.${column} <> (${expectedValue})`;
    },
  );
  assert.deepEqual(
    await queryDatabase(databaseUrl, queries.join(' UNION ALL ')),
    [],
  );
}
