import { LUMEN_REWARDS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { buildNewestFirstClause, presentPage } from '../database/pagination.js';

/**
 * The only writer of a balance: one statement adds the entry and its amount.
 * Does nothing if the locked member has an entry with this `reason` and `key`.
 */
export async function addLumenEntry(
  transaction,
  { memberId, amount, reason, key, now },
) {
  await transaction.query(sql`
    WITH entry AS (
      INSERT INTO lumen_entries (member_id, amount, reason, entry_key, created_at)
      VALUES (${memberId}, ${amount}, ${reason}, ${key}, ${now})
      ON CONFLICT (member_id, reason, entry_key) DO NOTHING
      RETURNING amount
    )
    UPDATE members SET lumens = lumens + entry.amount FROM entry WHERE id = ${memberId}`);
}

export function addRewardEntry(transaction, entry) {
  return addLumenEntry(transaction, {
    ...entry,
    amount: LUMEN_REWARDS[entry.reason],
  });
}

export async function listLumenEntries(database, memberId, page) {
  const rows = await database.queryRows(sql`
    SELECT id, amount, reason, entry_key, created_at FROM lumen_entries
    WHERE member_id = ${memberId} ${buildNewestFirstClause(sql`id`, page)}`);
  return presentPage(rows, page.limit, presentLumenEntry);
}

function presentLumenEntry(row) {
  return {
    id: row.id,
    amount: row.amount,
    reason: row.reason,
    titleId: row.reason === 'title_purchase' ? row.entry_key : null,
    createdAt: row.created_at,
  };
}
