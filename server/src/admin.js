import { runGuideCommand } from './guide/commands.js';
import { runModeratorCommand } from './members/moderatorCommand.js';
import { exitWithError } from './processLifecycle.js';

const USAGE = `Usage:
  npm run admin -- moderator add|remove EMAIL
  npm run admin -- guide try "QUESTION"
  npm run admin -- guide check`;

async function runAdminCommand([commandName, ...args]) {
  switch (commandName) {
    case 'guide':
      return runGuideCommand(args);
    case 'moderator':
      return runModeratorCommand(args);
    default:
      throw new Error(USAGE);
  }
}

await runAdminCommand(process.argv.slice(2)).catch(exitWithError);
