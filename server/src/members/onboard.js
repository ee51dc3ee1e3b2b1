import { getNicknameKey, INITIAL_TITLE_ID } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { getOwnProfile } from './profile.js';

export function onboardMember(
  { database, clock },
  viewer,
  { nickname, interests, timezone, language },
) {
  if (viewer.id !== null) {
    throw new ApiError(
      'already_onboarded',
      `The account already has member ${viewer.id}.`,
    );
  }
  const now = clock.now();
  return database.runTransaction(async transaction => {
    const member = await transaction.queryRow(sql`
      INSERT INTO members (
        account_id, nickname, nickname_key, interests, timezone, language,
        growth_title_id, created_at
      ) VALUES (
        ${viewer.accountId}, ${nickname}, ${getNicknameKey(nickname)}, ${interests},
        ${timezone}, ${language}, ${INITIAL_TITLE_ID}, ${now}
      )
      ON CONFLICT DO NOTHING
      RETURNING id`);
    if (!member) {
      throw new ApiError(
        'nickname_taken',
        'Another member has this nickname.',
        { fields: { nickname: 'taken' } },
      );
    }
    await transaction.query(sql`
      INSERT INTO owned_titles (member_id, title_id, acquired_at)
      VALUES (${member.id}, ${INITIAL_TITLE_ID}, ${now})`);
    return getOwnProfile(transaction, member.id);
  });
}
