import { findTitle, FORMER_MEMBER } from '@lamplike/rules';
import sql from 'sql-template-tag';

/** The columns that presentMember reads, from `members` aliased as `m`. */
export const MEMBER_COLUMNS = sql`
  m.id::text AS member_id, m.nickname, m.lamps_received > 0 AS is_guide,
  coalesce(m.displayed_title_id, m.growth_title_id) AS shown_title_id`;

export function presentMember(row) {
  if (row.nickname === null) {
    return FORMER_MEMBER;
  }
  const { id, name } = findTitle(row.shown_title_id);
  return {
    id: row.member_id,
    nickname: row.nickname,
    title: { id, name },
    isGuide: row.is_guide,
  };
}
