import sql from 'sql-template-tag';
import { addRewardEntry } from './ledger.js';

/** Pays the one-time bonus if the locked member has an interest and an equipped title. */
export async function awardProfileBonus(transaction, memberId, now) {
  const profile = await transaction.queryRow(sql`
    SELECT cardinality(interests) > 0 AND displayed_title_id IS NOT NULL AS is_complete
    FROM members WHERE id = ${memberId}`);
  if (profile.is_complete) {
    await addRewardEntry(transaction, {
      memberId,
      reason: 'profile_complete',
      key: 'once',
      now,
    });
  }
}
