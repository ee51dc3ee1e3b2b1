/** Settings that every test server shares, in this process or in its own. */
export const TEST_ENVIRONMENT = {
  MAIL_FROM: 'Lamplike <hello@example.org>',
  AI_MODEL: 'test-model',
  DATABASE_POOL_SIZE: '5',
  DATABASE_TIMEOUT_SECONDS: '30',
  PORT: '0',
  RATE_LIMIT_SCALE: '1000',
};
