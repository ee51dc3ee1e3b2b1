// Which questions (alias `q`) and replies (alias `r`) a viewer may read.
import sql from 'sql-template-tag';

/** A viewer with no privileges, for content that is sent to every subscriber. */
export const ANONYMOUS_VIEWER = { id: null, isModerator: false };

/** True for a question that may appear in the Feed, search and profiles. */
export const IS_QUESTION_PUBLIC = sql`q.visibility = 'visible'`;

/** True for a reply that may appear outside its thread. */
export const IS_REPLY_PUBLIC = sql`(r.visibility = 'visible' AND q.visibility <> 'hidden')`;

/** True for an answer: a public human reply on another member's question. */
export const IS_ANSWER = sql`(${IS_REPLY_PUBLIC} AND r.author_id <> q.author_id)`;

export function buildQuestionAccessCondition(viewer) {
  return sql`
    CASE q.visibility
      WHEN 'visible' THEN true
      WHEN 'hidden' THEN q.author_id = ${viewer.id} OR ${viewer.isModerator}
      WHEN 'deleted' THEN q.reply_count > 0 OR (
        SELECT true FROM replies hidden_reply
        WHERE hidden_reply.question_id = q.id AND hidden_reply.visibility = 'hidden'
          AND (hidden_reply.author_id = ${viewer.id} OR ${viewer.isModerator})
        LIMIT 1
      )
    END`;
}

/** Applies in addition to the access condition of the reply's question. */
export function buildReplyAccessCondition(viewer) {
  return sql`
    CASE r.visibility
      WHEN 'visible' THEN true
      WHEN 'hidden' THEN r.author_id = ${viewer.id} OR ${viewer.isModerator}
      WHEN 'deleted' THEN (
        SELECT true FROM replies child
        WHERE child.reply_to_id = r.id AND child.visibility = 'visible'
        LIMIT 1
      )
    END`;
}

/** Returns +1, 0 or -1: the change in visible posts that a transition causes. */
export function getVisibleCountDelta(previousVisibility, nextVisibility) {
  return (
    Number(nextVisibility === 'visible') -
    Number(previousVisibility === 'visible')
  );
}
