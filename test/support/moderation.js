import sql from 'sql-template-tag';
import { assertStatus } from './assertions.js';
import { createMember, fetchBody } from './factories.js';

export async function createModerator(server) {
  const member = await createMember(server);
  await server.database.query(sql`
    UPDATE members SET is_moderator = true WHERE id = ${member.id}`);
  return member;
}

export function sendReport(member, targetType, target, reason = 'Off topic') {
  return member.post('/reports', { targetType, targetId: target.id, reason });
}

export async function createReport(member, targetType, target, reason) {
  assertStatus(await sendReport(member, targetType, target, reason), 201);
}

/** `action` is 'hide', 'dismiss' or 'restore'. */
export async function applyModeration(moderator, action, targetType, target) {
  assertStatus(
    await moderator.post(`/moderation/${targetType}/${target.id}/${action}`),
    204,
  );
}

/** Sends one report from each of `members`, concurrently. */
export function createReports(members, targetType, target) {
  return Promise.all(
    members.map(member => createReport(member, targetType, target)),
  );
}

/** Returns the target's item on the first page of the `state` list, if any. */
export async function findQueueItem(moderator, state, targetType, target) {
  const { items } = await fetchBody(
    moderator,
    `/moderation/queue?state=${state}`,
  );
  return items.find(
    item => item.targetType === targetType && item.targetId === target.id,
  );
}
