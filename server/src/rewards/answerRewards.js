import { WEEKLY_STREAK_DAY_COUNT } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { getCalendar } from '../calendar.js';
import { IS_ANSWER } from '../posts/visibility.js';
import { addRewardEntry } from './ledger.js';

/** Pays the daily and weekly rewards that a locked member's new answer makes due. */
export async function awardAnswerRewards(
  transaction,
  { memberId, timezone, isDeleted },
  now,
) {
  if (isDeleted) {
    return;
  }
  const { day, week, elapsedDays } = getCalendar(timezone, now);
  // CASE skips the count once the streak is paid.
  const { isDailyDue, isStreakDue } = await transaction.queryRow(sql`
    SELECT NOT ${buildIsPaidCondition(memberId, 'daily_first_answer', day)} AS "isDailyDue",
      CASE WHEN ${buildIsPaidCondition(memberId, 'weekly_streak', week)} THEN false
        ELSE ${buildAnswerDayCount(memberId, elapsedDays)} >= ${WEEKLY_STREAK_DAY_COUNT}
      END AS "isStreakDue"`);
  if (isDailyDue) {
    await addRewardEntry(transaction, {
      memberId,
      reason: 'daily_first_answer',
      key: day.key,
      now,
    });
  }
  if (isStreakDue) {
    await addRewardEntry(transaction, {
      memberId,
      reason: 'weekly_streak',
      key: week.key,
      now,
    });
  }
}

// Compares times, not keys: a change of time zone gives the same moment a new key.
function buildIsPaidCondition(memberId, reason, { startsAt, endsAt }) {
  return sql`EXISTS (
    SELECT FROM lumen_entries
    WHERE member_id = ${memberId} AND reason = ${reason}
      AND created_at >= ${startsAt} AND created_at < ${endsAt})`;
}

// Reads one answer per day, however many the member has written.
function buildAnswerDayCount(memberId, days) {
  const startTimes = days.map(day => day.startsAt);
  const endTimes = days.map(day => day.endsAt);
  return sql`(
    SELECT count(*)
    FROM unnest(${startTimes}::timestamptz[], ${endTimes}::timestamptz[]) AS day (starts_at, ends_at)
    CROSS JOIN LATERAL (
      SELECT FROM replies r
      JOIN questions q ON q.id = r.question_id
      WHERE r.author_id = ${memberId} AND ${IS_ANSWER}
        AND r.created_at >= day.starts_at AND r.created_at < day.ends_at
      ORDER BY r.created_at
      LIMIT 1
    ) first_answer)`;
}
