import { DAY_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';

const UNATTACHED_LIFETIME_MS = DAY_MS;

function getExpiryCutoff(now) {
  return new Date(now - UNATTACHED_LIFETIME_MS);
}

/** True for a photo (alias `p`) that is unattached and has not expired. */
export function buildAttachableCondition(now) {
  return sql`(p.question_id IS NULL AND p.created_at > ${getExpiryCutoff(now)})`;
}

export async function deleteExpiredPhotos({ database, clock }) {
  await database.query(sql`
    DELETE FROM photos
    WHERE question_id IS NULL AND created_at <= ${getExpiryCutoff(clock.now())}`);
}
