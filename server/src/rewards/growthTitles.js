import { GROWTH_TITLES } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { notifyAboutTitle } from '../notifications/create.js';
import { addOwnedTitle } from './ownedTitles.js';

/** A member's progress: the columns of `members m` that decide their rewards. */
export const MEMBER_PROGRESS_COLUMNS = sql`
  m.id AS "memberId", m.answer_count AS "answerCount", m.lamps_received AS "lampsReceived",
  m.growth_title_id AS "growthTitleId", m.timezone, m.deleted_at IS NOT NULL AS "isDeleted"`;

/** Awards each growth title that a locked member has newly reached. */
export async function awardGrowthTitles(transaction, progress, now) {
  if (progress.isDeleted) {
    return;
  }
  const { memberId, answerCount, lampsReceived, growthTitleId } = progress;
  const currentIndex = GROWTH_TITLES.findIndex(
    title => title.id === growthTitleId,
  );
  const reachedTitles = GROWTH_TITLES.slice(currentIndex + 1).filter(
    ({ threshold }) =>
      answerCount >= threshold.answers && lampsReceived >= threshold.lamps,
  );
  for (const title of reachedTitles) {
    await addOwnedTitle(transaction, memberId, title.id, now);
    await transaction.query(sql`
      UPDATE members SET growth_title_id = ${title.id} WHERE id = ${memberId}`);
    await notifyAboutTitle(transaction, memberId, title.id, now);
  }
}
