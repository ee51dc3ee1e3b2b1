export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PASSWORD_RESET_WINDOW_MS = 15 * MINUTE_MS;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
const QUESTION_EDIT_WINDOW_MS = 30 * MINUTE_MS;
const UNLIGHT_WINDOW_MS = 24 * HOUR_MS;

/** `now` must be server time: a phone's clock can be wrong. */
export function canEditQuestion({ createdAt, hasReceivedHumanReply }, now) {
  const ageMs = now - new Date(createdAt);
  return !hasReceivedHumanReply && ageMs < QUESTION_EDIT_WINDOW_MS;
}

export function getUnlightDeadline(litAt) {
  return new Date(litAt.getTime() + UNLIGHT_WINDOW_MS);
}
