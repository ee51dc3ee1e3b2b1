import sql from 'sql-template-tag';

export function signOut({ database }, viewer) {
  return database.runTransaction(async transaction => {
    await transaction.query(
      sql`DELETE FROM sessions WHERE id = ${viewer.sessionId}`,
    );
    publishSessionsEnded(transaction, viewer.id);
  });
}

/** Ends every session of a locked account, except `keptSessionId` if given. */
export async function endSessions(
  transaction,
  { accountId, memberId, keptSessionId },
) {
  await transaction.query(sql`
    DELETE FROM sessions
    WHERE account_id = ${accountId} AND id IS DISTINCT FROM ${keptSessionId}`);
  publishSessionsEnded(transaction, memberId);
}

// An account has no sockets before onboarding, while `memberId` is null.
export function publishSessionsEnded(transaction, memberId) {
  if (memberId !== null) {
    transaction.publishAfterCommit({ type: 'sessions.ended', memberId });
  }
}
