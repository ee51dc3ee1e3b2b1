import { getUnlightDeadline } from '@lamplike/rules';
import { ApiError } from '../../../server/src/errors.js';
import { isAnswered, presentLamp } from '../presentPosts.js';
import { publishThreadChange, publishToThread } from '../realtime.js';
import { getReply } from '../records.js';
import { notifyMember } from './notifications.js';

export const lampRoutes = [
  { method: 'post', path: '/replies/:id/lamp', handle: lightLamp },
  { method: 'delete', path: '/replies/:id/lamp', handle: unlightLamp },
];

function lightLamp(context, { viewer, params }) {
  const reply = getLampTarget(context, viewer, params.id);
  if (!reply.litAtByGiver.has(viewer)) {
    const wasAnswered = isAnswered(reply.question);
    reply.litAtByGiver.set(viewer, context.clock.now());
    publishLampChange(context, reply, wasAnswered);
    notifyMember(context, {
      type: 'lamp',
      recipient: reply.author,
      actor: viewer,
      reply,
    });
  }
  return { replyId: reply.id, ...presentLamp(reply, viewer) };
}

function unlightLamp(context, { viewer, params }) {
  const reply = getLampTarget(context, viewer, params.id);
  if (reply.litAtByGiver.has(viewer)) {
    if (
      context.clock.now() > getUnlightDeadline(reply.litAtByGiver.get(viewer))
    ) {
      throw new ApiError('unlight_window_closed');
    }
    const wasAnswered = isAnswered(reply.question);
    reply.litAtByGiver.delete(viewer);
    publishLampChange(context, reply, wasAnswered);
  }
  return { replyId: reply.id, ...presentLamp(reply, viewer) };
}

function getLampTarget(context, viewer, replyId) {
  const reply = getReply(context, replyId);
  if (reply.isAi) {
    throw new ApiError('ai_reply_lamp');
  }
  if (reply.author === viewer) {
    throw new ApiError('own_reply_lamp');
  }
  return reply;
}

function publishLampChange(context, reply, wasAnswered) {
  const { question } = reply;
  reply.lampVersion += 1;
  publishToThread(context, question, {
    type: 'lamp.changed',
    questionId: question.id,
    replyId: reply.id,
    lampCount: reply.litAtByGiver.size,
    lampVersion: reply.lampVersion,
  });
  if (isAnswered(question) !== wasAnswered) {
    publishThreadChange(context, question);
  }
}
