import { useMeQuery } from '@queries/me';

/** Re-renders only when the result changes, not on each change of the viewer. */
export function useIsBlocked(member) {
  return useMeQuery(me => me.blockedMemberIds.includes(member?.id)).data;
}
