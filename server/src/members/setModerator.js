import sql from 'sql-template-tag';

/** Grants or revokes the moderator role. Throws if `email` belongs to no member. */
export async function setModeratorRole(database, email, isModerator) {
  const { rowCount } = await database.query(sql`
    UPDATE members SET is_moderator = ${isModerator}
    WHERE account_id = (SELECT id FROM accounts WHERE email = ${email})`);
  if (rowCount === 0) {
    throw new Error(
      `No member has the address ${email}. Sign up and choose a nickname first.`,
    );
  }
}
