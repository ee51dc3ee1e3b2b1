import sql from 'sql-template-tag';

export async function adjustQuestionCount(transaction, memberId, delta) {
  await transaction.query(sql`
    UPDATE members SET question_count = question_count + ${delta} WHERE id = ${memberId}`);
}

/**
 * Recomputes is_answered, which holds while a visible reply has a lamp.
 * `questionCondition` selects locked rows of `questions q`.
 */
export async function refreshAnsweredFlags(transaction, questionCondition) {
  const changedRows = await transaction.queryRows(sql`
    UPDATE questions q SET is_answered = NOT is_answered
    WHERE ${questionCondition} AND is_answered <> EXISTS (
      SELECT FROM replies WHERE question_id = q.id AND visibility = 'visible' AND lamp_count > 0
    )
    RETURNING id`);
  for (const { id: questionId } of changedRows) {
    transaction.publishAfterCommit({ type: 'thread.changed', questionId });
  }
}

/** Adds (`sign` 1) or subtracts (`sign` -1) a thread's answers from their authors' counts. */
export async function adjustThreadAnswerCounts(transaction, question, sign) {
  // Includes the asker, whose row the caller updates next.
  await transaction.query(sql`
    SELECT FROM members
    WHERE id IN (
      SELECT author_id FROM replies WHERE question_id = ${question.id}
      UNION SELECT ${question.authorId}::bigint
    )
    ORDER BY id
    FOR NO KEY UPDATE`);
  await transaction.query(sql`
    UPDATE members m SET answer_count = m.answer_count + ${sign} * answers.count
    FROM (
      SELECT author_id, count(*) FROM replies
      WHERE question_id = ${question.id} AND visibility = 'visible'
        AND author_id <> ${question.authorId}
      GROUP BY author_id
    ) answers
    WHERE m.id = answers.author_id`);
}
