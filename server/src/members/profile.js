import { TITLES } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { createNotFoundError } from '../errors.js';
import { MEMBER_COLUMNS, presentMember } from './present.js';

const PROFILE_COLUMNS = sql`
  ${MEMBER_COLUMNS}, m.lamps_received, m.people_helped, m.question_count,
  m.answer_count, m.created_at,
  ARRAY(SELECT title_id FROM owned_titles WHERE member_id = m.id) AS owned_title_ids`;

export async function getProfile(database, memberId) {
  const row = await database.queryRow(sql`
    SELECT ${PROFILE_COLUMNS} FROM members m
    WHERE m.id = ${memberId} AND m.deleted_at IS NULL`);
  if (!row) {
    throw createNotFoundError('member', memberId);
  }
  return presentProfile(row);
}

/** Returns the `Me` shape: the public profile and the member's private fields. */
export async function getOwnProfile(database, memberId) {
  const row = await database.queryRow(sql`
    SELECT ${PROFILE_COLUMNS}, a.email, a.password_hash IS NOT NULL AS has_password,
      m.interests, m.lumens, m.is_moderator, m.is_suspended, m.displayed_title_id,
      m.growth_title_id, m.timezone, m.language, m.notify_reply, m.notify_lamp, m.notify_title,
      EXISTS (
        SELECT FROM lumen_entries WHERE member_id = m.id AND reason = 'profile_complete'
      ) AS has_profile_bonus,
      ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = m.id) AS blocked_member_ids
    FROM members m
    JOIN accounts a ON a.id = m.account_id
    WHERE m.id = ${memberId}`);
  if (!row) {
    throw createNotFoundError('member', memberId);
  }
  return {
    ...presentProfile(row),
    email: row.email,
    hasPassword: row.has_password,
    interests: row.interests,
    lumens: row.lumens,
    isModerator: row.is_moderator,
    isSuspended: row.is_suspended,
    displayedTitleId: row.displayed_title_id,
    growthTitleId: row.growth_title_id,
    hasProfileBonus: row.has_profile_bonus,
    blockedMemberIds: row.blocked_member_ids,
    timezone: row.timezone,
    language: row.language,
    notify: {
      reply: row.notify_reply,
      lamp: row.notify_lamp,
      title: row.notify_title,
    },
  };
}

/** Returns an account's `Me` shape, or null before onboarding. */
export async function findAccountProfile(database, accountId) {
  const member = await database.queryRow(
    sql`SELECT id FROM members WHERE account_id = ${accountId}`,
  );
  return member ? getOwnProfile(database, member.id) : null;
}

function presentProfile(row) {
  const ownedTitles = TITLES.filter(title =>
    row.owned_title_ids.includes(title.id),
  );
  return {
    ...presentMember(row),
    lampsReceived: row.lamps_received,
    peopleHelped: row.people_helped,
    questionCount: row.question_count,
    answerCount: row.answer_count,
    titles: ownedTitles.map(title => ({ ...title, owned: true })),
    createdAt: row.created_at,
  };
}

export async function assertMemberExists(database, memberId) {
  const { rowCount } = await database.query(sql`
    SELECT FROM members WHERE id = ${memberId} AND deleted_at IS NULL`);
  if (rowCount === 0) {
    throw createNotFoundError('member', memberId);
  }
}
