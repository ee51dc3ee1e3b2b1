import { INITIAL_TITLE_ID } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { lockAccount } from '../auth/lockAccount.js';
import { ApiError } from '../errors.js';
import { addOwnedTitle } from '../rewards/ownedTitles.js';
import { getOwnProfile } from './profile.js';
import { reserveNickname } from './reserveNickname.js';

export function onboardMember(
  { database, clock },
  viewer,
  { nickname, interests, timezone, language },
) {
  const now = clock.now();
  return database.runTransaction(async transaction => {
    await lockAccount(transaction, viewer);
    const nicknameKey = await reserveNickname(transaction, viewer, nickname);
    const member = await transaction.queryRow(sql`
      INSERT INTO members (
        account_id, nickname, nickname_key, interests, timezone, language,
        growth_title_id, created_at
      ) VALUES (
        ${viewer.accountId}, ${nickname}, ${nicknameKey}, ${interests},
        ${timezone}, ${language}, ${INITIAL_TITLE_ID}, ${now}
      )
      ON CONFLICT DO NOTHING
      RETURNING id`);
    if (!member) {
      throw new ApiError(
        'already_onboarded',
        'The account already has a profile. Call PATCH /me to change it.',
      );
    }
    await addOwnedTitle(transaction, member.id, INITIAL_TITLE_ID, now);
    return getOwnProfile(transaction, member.id);
  });
}
