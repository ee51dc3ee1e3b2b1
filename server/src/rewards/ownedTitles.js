import sql from 'sql-template-tag';

export async function listOwnedTitleIds(database, memberId) {
  const rows = await database.queryRows(sql`
    SELECT title_id FROM owned_titles WHERE member_id = ${memberId}`);
  return rows.map(row => row.title_id);
}

export async function addOwnedTitle(transaction, memberId, titleId, now) {
  await transaction.query(sql`
    INSERT INTO owned_titles (member_id, title_id, acquired_at)
    VALUES (${memberId}, ${titleId}, ${now})`);
}
