import { getUnlightDeadline } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { notifyAboutLamp } from '../notifications/create.js';
import { lockReply } from '../posts/locks.js';
import { assertNotHidden } from '../posts/permissions.js';
import { awardGrowthTitles } from '../rewards/growthTitles.js';
import { adjustLampCounts } from './counters.js';

export function lightLamp({ database, clock }, viewer, replyId) {
  return database.runTransaction(async transaction => {
    const reply = await lockReply(transaction, viewer, replyId);
    assertAcceptsLamp(reply, viewer);
    const now = clock.now();
    const { rowCount } = await transaction.query(sql`
      INSERT INTO lamps (reply_id, giver_id, receiver_id, created_at)
      VALUES (${replyId}, ${viewer.id}, ${reply.authorId}, ${now})
      ON CONFLICT DO NOTHING`);
    if (rowCount === 0) {
      const existingLamp = await transaction.queryRow(sql`
        SELECT created_at FROM lamps WHERE reply_id = ${replyId} AND giver_id = ${viewer.id}`);
      return presentLampState(reply, existingLamp.created_at);
    }
    const { updatedReply, authorProgress } = await adjustLampCounts(
      transaction,
      reply,
      viewer.id,
      1,
    );
    await notifyAboutLamp(transaction, reply, viewer.id, now);
    await awardGrowthTitles(transaction, authorProgress, now);
    return presentLampState(updatedReply, now);
  });
}

export function unlightLamp({ database, clock }, viewer, replyId) {
  return database.runTransaction(async transaction => {
    const reply = await lockReply(transaction, viewer, replyId);
    assertAcceptsLamp(reply, viewer);
    const lamp = await transaction.queryRow(sql`
      DELETE FROM lamps WHERE reply_id = ${replyId} AND giver_id = ${viewer.id}
      RETURNING created_at`);
    if (!lamp) {
      return presentLampState(reply, null);
    }
    const deadline = getUnlightDeadline(lamp.created_at);
    if (clock.now() > deadline) {
      // Throwing rolls the DELETE back.
      throw new ApiError(
        'unlight_window_closed',
        `The lamp on reply ${replyId} could be removed until ${deadline.toISOString()}.`,
      );
    }
    const { updatedReply } = await adjustLampCounts(
      transaction,
      reply,
      viewer.id,
      -1,
    );
    return presentLampState(updatedReply, null);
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
