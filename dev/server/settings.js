import { parseSettings, settingsSchema } from '../../server/src/settings.js';
import { getDevelopmentDatabaseUrl } from '../postgres.js';

const standInModelSchema = settingsSchema
  .omit({ SMTP_URL: true })
  .partial({ AI_BASE_URL: true, AI_MODEL: true })
  .extend({ PREVIEW_PORT: settingsSchema.shape.PORT });

const realModelSchema = standInModelSchema.extend({
  AI_MODEL: settingsSchema.shape.AI_MODEL,
});

/** Returns the server's settings with development defaults, plus PREVIEW_PORT. */
export function parseDevelopmentSettings(environment) {
  return parseSettings(
    {
      AI_DELAY_MINUTES: '1',
      DATABASE_URL: getDevelopmentDatabaseUrl(),
      LOG_LEVEL: 'warn',
      MAIL_FROM: 'Lamplike <hello@example.org>',
      PREVIEW_PORT: '8081',
      ...environment,
    },
    environment.AI_BASE_URL ? realModelSchema : standInModelSchema,
  );
}
