import * as z from 'zod';

function createIntegerSchema(min, max) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .int({ error })
    .min(min, { error })
    .max(max, { error });
}

function createUrlSchema(protocols) {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be set to a URL that starts with ${protocols.join(':// or ')}://`,
  });
}

// Not z.url(), which rejects the Unix socket form postgres://user@/name?host=/path.
const databaseUrlSchema = z
  .string({ error: 'must be set to a URL that starts with postgres://' })
  .regex(/^postgres(ql)?:\/\//);

// May include a display name, as in `Lamplike <hello@example.org>`.
const mailboxSchema = z
  .string({ error: 'must be set to an e-mail address' })
  .regex(/\S@\S/);

export const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: createIntegerSchema(2, 200).default(10),
  DATABASE_TIMEOUT_SECONDS: createIntegerSchema(1, 600).default(5),
  SMTP_URL: createUrlSchema(['smtp', 'smtps']),
  MAIL_FROM: mailboxSchema,
  CONTACT_EMAIL: mailboxSchema.optional(),
  AI_BASE_URL: createUrlSchema(['http', 'https']),
  AI_MODEL: z.string({ error: 'must be set' }),
  AI_API_KEY: z.string().optional(),
  AI_DELAY_MINUTES: createIntegerSchema(1, 60).default(10),
  AI_CONCURRENCY: createIntegerSchema(1, 1000).default(4),
  AI_TIMEOUT_SECONDS: createIntegerSchema(1, 3600).default(180),
  AI_SEND_PHOTOS: z
    .stringbool({ error: 'must be true or false' })
    .default(false),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65535).default(4000),
  TRUST_PROXY: createIntegerSchema(0, 10).default(0),
  RATE_LIMIT_SCALE: z.coerce
    .number({ error: 'must be a number above 0' })
    .positive()
    .default(1),
  LOG_LEVEL: z
    .enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'])
    .default('info'),
});

/** Parses environment variables. Throws an error that names each invalid one. */
export function parseSettings(environment, schema = settingsSchema) {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path[0]}: ${issue.message}`,
    );
    throw new Error(`Invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}
