import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import {
  buildTargetCondition,
  lockTarget,
  setTargetVisibility,
} from './targets.js';

/** Hides a post or suspends a member, with or without reports. */
export function hideTarget({ database }, moderator, targetReference) {
  return database.runTransaction(async transaction => {
    const target = await lockTarget(transaction, moderator, targetReference);
    assertNotSelf(moderator, target);
    await setTargetVisibility(transaction, target, 'hidden');
    await transaction.query(sql`
      UPDATE reports SET state = 'actioned'
      WHERE ${buildTargetCondition(target)} AND state = 'open'`);
    // The new id puts the target at the top of the Hidden list.
    await transaction.query(sql`
      INSERT INTO moderation_queue (target_type, target_id, state)
      VALUES (${target.type}, ${target.id}, 'hidden')
      ON CONFLICT (target_type, target_id) DO UPDATE SET state = 'hidden', id = DEFAULT`);
  });
}

/** Closes the target's reports and shows it. The reports stay, to block repeats. */
export function restoreTarget({ database }, moderator, targetReference) {
  return database.runTransaction(async transaction => {
    const target = await lockTarget(transaction, moderator, targetReference);
    await setTargetVisibility(transaction, target, 'visible');
    await transaction.query(sql`
      UPDATE reports SET state = 'dismissed' WHERE ${buildTargetCondition(target)}`);
    await transaction.query(sql`
      DELETE FROM moderation_queue WHERE ${buildTargetCondition(target)}`);
  });
}

// A suspended moderator loses access to the route that lifts a suspension.
function assertNotSelf(moderator, target) {
  if (target.type === 'user' && target.id === moderator.id) {
    throw new ApiError(
      'forbidden',
      `Moderator ${moderator.id} cannot suspend their own account.`,
    );
  }
}
