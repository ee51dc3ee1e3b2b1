import { getUnlightDeadline } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { notifyAboutLamp } from '../notifications/create.js';
import { lockReply } from '../posts/locks.js';
import { assertNotHidden } from '../posts/permissions.js';
import { awardGrowthTitles } from '../rewards/growthTitles.js';
import { applyLampChange } from './counters.js';

export function lightLamp({ database, clock }, viewer, replyId) {
  return database.runTransaction(async transaction => {
    const reply = await lockReply(transaction, viewer, replyId);
    assertAcceptsLamp(reply, viewer);
    const now = clock.now();
    const insertion = sql`
      INSERT INTO lamps (reply_id, giver_id, receiver_id, created_at)
      VALUES (${replyId}, ${viewer.id}, ${reply.authorId}, ${now})
      ON CONFLICT DO NOTHING`;
    const change = await applyLampChange(transaction, reply, insertion, 1);
    if (!change) {
      const existingLamp = await transaction.queryRow(sql`
        SELECT created_at FROM lamps WHERE reply_id = ${replyId} AND giver_id = ${viewer.id}`);
      return presentLampState(reply, existingLamp.created_at);
    }
    await notifyAboutLamp(transaction, reply, viewer.id, now);
    await awardGrowthTitles(transaction, change.authorProgress, now);
    return presentLampState(change.updatedReply, now);
  });
}

export function unlightLamp({ database, clock }, viewer, replyId) {
  return database.runTransaction(async transaction => {
    const reply = await lockReply(transaction, viewer, replyId);
    assertAcceptsLamp(reply, viewer);
    const deletion = sql`
      DELETE FROM lamps WHERE reply_id = ${replyId} AND giver_id = ${viewer.id}`;
    const change = await applyLampChange(transaction, reply, deletion, -1);
    if (!change) {
      return presentLampState(reply, null);
    }
    const deadline = getUnlightDeadline(change.litAt);
    if (clock.now() > deadline) {
      // Throwing rolls the DELETE back.
      throw new ApiError(
        'unlight_window_closed',
        `The lamp on reply ${replyId} could be removed until ${deadline.toISOString()}.`,
      );
    }
    return presentLampState(change.updatedReply, null);
  });
}

function assertAcceptsLamp(reply, viewer) {
  if (reply.authorId === null) {
    throw new ApiError(
      'ai_reply_lamp',
      `Reply ${reply.id} is an AI reply and accepts no lamps.`,
    );
  }
  if (reply.authorId === viewer.id) {
    throw new ApiError(
      'own_reply_lamp',
      `Member ${viewer.id} is the author of reply ${reply.id}.`,
    );
  }
  assertNotHidden(reply);
  assertNotHidden(reply.question);
}

function presentLampState(reply, litAt) {
  return {
    replyId: reply.id,
    lampCount: reply.lampCount,
    lampVersion: reply.lampVersion,
    lit: litAt !== null,
    unlightUntil: litAt && getUnlightDeadline(litAt),
  };
}
