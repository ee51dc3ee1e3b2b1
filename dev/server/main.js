// The server half of `npm run dev`, without Metro.
import {
  exitWithError,
  waitForShutdownSignal,
} from '../../server/src/processLifecycle.js';
import { parseDevelopmentSettings } from './settings.js';
import { startDevelopmentServer } from './startDevelopmentServer.js';

async function runDevelopmentServer() {
  const server = await startDevelopmentServer(
    parseDevelopmentSettings(process.env),
  );
  await waitForShutdownSignal();
  await server.stop();
}

await runDevelopmentServer().catch(exitWithError);
