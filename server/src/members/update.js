import sql from 'sql-template-tag';
import { lockAccount } from '../auth/lockAccount.js';
import { ApiError } from '../errors.js';
import { awardProfileBonus } from '../rewards/profileBonus.js';
import { getOwnProfile } from './profile.js';
import { reserveNickname } from './reserveNickname.js';

/** Applies the given fields. An absent field keeps its value. */
export function updateProfile(
  { database, clock },
  viewer,
  { nickname, interests, timezone, language, notify = {} },
) {
  return database.runTransaction(async transaction => {
    await lockAccount(transaction, viewer);
    if (viewer.isSuspended && nickname) {
      await assertNicknameUnchanged(transaction, viewer.id, nickname);
    }
    const nicknameKey =
      nickname && (await reserveNickname(transaction, viewer, nickname));
    await transaction.query(sql`
      UPDATE members SET
        nickname = coalesce(${nickname}, nickname),
        nickname_key = coalesce(${nicknameKey}, nickname_key),
        interests = coalesce(${interests}, interests),
        timezone = coalesce(${timezone}, timezone),
        language = coalesce(${language}, language),
        notify_reply = coalesce(${notify.reply}, notify_reply),
        notify_lamp = coalesce(${notify.lamp}, notify_lamp),
        notify_title = coalesce(${notify.title}, notify_title)
      WHERE id = ${viewer.id}`);
    await awardProfileBonus(transaction, viewer.id, clock.now());
    return getOwnProfile(transaction, viewer.id);
  });
}

// A nickname shows on every post, so a rename would publish new text.
async function assertNicknameUnchanged(transaction, memberId, nickname) {
  const profile = await getOwnProfile(transaction, memberId);
  if (nickname !== profile.nickname) {
    throw new ApiError(
      'suspended',
      `Member ${memberId} is suspended and cannot change their nickname.`,
    );
  }
}
