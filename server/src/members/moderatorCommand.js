import { signInSchema } from '@lamplike/rules';
import { createDatabase } from '../database/database.js';
import { createLogger } from '../logger.js';
import { parseSettings, settingsSchema } from '../settings.js';
import { setModeratorRole } from './setModerator.js';

const USAGE = 'Usage: npm run admin -- moderator add|remove EMAIL';

const databaseSettingsSchema = settingsSchema.pick({
  DATABASE_URL: true,
  DATABASE_POOL_SIZE: true,
  DATABASE_TIMEOUT_SECONDS: true,
});

/** `args` follow `moderator` on the command line. */
export async function runModeratorCommand(args) {
  const [action, emailArgument] = args;
  const { data: email } = signInSchema.shape.email.safeParse(emailArgument);
  if (args.length !== 2 || !['add', 'remove'].includes(action) || !email) {
    throw new Error(USAGE);
  }
  const database = createDatabase({
    settings: parseSettings(process.env, databaseSettingsSchema),
    logger: createLogger('silent'),
  });
  const isModerator = action === 'add';
  try {
    await setModeratorRole(database, email, isModerator);
  } finally {
    await database.close();
  }
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
}
