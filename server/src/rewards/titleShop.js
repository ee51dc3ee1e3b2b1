import { findTitle, TITLES } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { lockMember } from '../members/locks.js';
import { getOwnProfile } from '../members/profile.js';
import { addLumenEntry } from './ledger.js';
import { addOwnedTitle, listOwnedTitleIds } from './ownedTitles.js';
import { awardProfileBonus } from './profileBonus.js';

export async function listTitles(database, memberId) {
  const ownedTitleIds = await listOwnedTitleIds(database, memberId);
  return {
    items: TITLES.map(title => ({
      ...title,
      owned: ownedTitleIds.includes(title.id),
    })),
  };
}

export function buyTitle({ database, clock }, memberId, titleId) {
  const title = findTitle(titleId);
  return database.runTransaction(async transaction => {
    const { lumens } = await lockMember(transaction, memberId);
    const ownedTitleIds = await listOwnedTitleIds(transaction, memberId);
    assertCanBuy(title, lumens, ownedTitleIds);
    const now = clock.now();
    await addOwnedTitle(transaction, memberId, titleId, now);
    await addLumenEntry(transaction, {
      memberId,
      amount: -title.priceLumens,
      reason: 'title_purchase',
      key: titleId,
      now,
    });
    return getOwnProfile(transaction, memberId);
  });
}

export function equipTitle({ database, clock }, memberId, titleId) {
  return database.runTransaction(async transaction => {
    await lockMember(transaction, memberId);
    const ownedTitleIds = await listOwnedTitleIds(transaction, memberId);
    if (!ownedTitleIds.includes(titleId)) {
      throw new ApiError(
        'title_not_owned',
        `Member ${memberId} does not own title ${titleId}.`,
      );
    }
    await transaction.query(sql`
      UPDATE members SET displayed_title_id = ${titleId} WHERE id = ${memberId}`);
    await awardProfileBonus(transaction, memberId, clock.now());
    return getOwnProfile(transaction, memberId);
  });
}

function assertCanBuy({ id, priceLumens }, lumens, ownedTitleIds) {
  if (ownedTitleIds.includes(id)) {
    throw new ApiError(
      'title_already_owned',
      `The member already owns title ${id}.`,
    );
  }
  if (priceLumens === null) {
    throw new ApiError(
      'title_not_for_sale',
      `Title ${id} is a growth title and has no price.`,
    );
  }
  if (lumens < priceLumens) {
    throw new ApiError(
      'insufficient_lumens',
      `Title ${id} costs ${priceLumens} lumens, and the balance is ${lumens}.`,
    );
  }
}
