export const SOCKET_CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  // The only code after which the app must not reconnect with the same token.
  unauthenticated: 4401,
};
