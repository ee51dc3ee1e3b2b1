import { idSchema } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { createNotFoundError } from '../errors.js';
import { lockMember } from '../members/locks.js';
import { lockQuestion, lockReply } from '../posts/locks.js';
import { setQuestionVisibility } from '../questions/setVisibility.js';
import { setReplyVisibility } from '../replies/setVisibility.js';

const OPERATIONS_BY_TARGET_TYPE = {
  question: { lockRow: lockQuestion, setVisibility: setQuestionVisibility },
  reply: { lockRow: lockReply, setVisibility: setReplyVisibility },
  user: { lockRow: lockUser, setVisibility: setUserVisibility },
};

/**
 * Locks a question, reply or member, which serializes its reports and moderation.
 * Throws a 404 if it is deleted or `viewer` may not read it.
 */
export async function lockTarget(
  transaction,
  viewer,
  { targetType, targetId },
) {
  if (!idSchema.safeParse(targetId).success) {
    throw createNotFoundError(targetType, targetId);
  }
  const { lockRow } = OPERATIONS_BY_TARGET_TYPE[targetType];
  const target = await lockRow(transaction, viewer, targetId);
  if (target.visibility === 'deleted') {
    throw createNotFoundError(targetType, targetId);
  }
  return { ...target, type: targetType };
}

export function setTargetVisibility(transaction, target, visibility) {
  const { setVisibility } = OPERATIONS_BY_TARGET_TYPE[target.type];
  return setVisibility(transaction, target, visibility);
}

/** Matches the target's rows in `reports` or `moderation_queue`. */
export function buildTargetCondition(target) {
  return sql`target_type = ${target.type} AND target_id = ${target.id}`;
}

// A hidden user is a suspended member.
async function lockUser(transaction, viewer, memberId) {
  const { isSuspended } = await lockMember(transaction, memberId);
  return { id: memberId, visibility: isSuspended ? 'hidden' : 'visible' };
}

async function setUserVisibility(transaction, user, visibility) {
  await transaction.query(sql`
    UPDATE members SET is_suspended = ${visibility === 'hidden'} WHERE id = ${user.id}`);
}
