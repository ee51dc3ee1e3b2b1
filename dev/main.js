// `npm run dev`: the API server, and Metro for the browser preview and phones.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  exitWithError,
  waitForShutdownSignal,
} from '../server/src/processLifecycle.js';
import { assertPortIsFree } from './server/preflight.js';
import { parseDevelopmentSettings } from './server/settings.js';
import { startDevelopmentServer } from './server/startDevelopmentServer.js';
import { PROJECT_ROOT } from './tools/projectRoot.js';

function startMetro(port, apiUrl) {
  return spawn(
    process.execPath,
    [
      'dev/tools/expo.cjs',
      'start',
      'dev/app',
      '--web',
      '--localhost',
      `--port=${port}`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { EXPO_PUBLIC_API_URL: apiUrl, ...process.env },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

async function runDevelopment() {
  const settings = parseDevelopmentSettings(process.env);
  await assertPortIsFree('localhost', settings.PREVIEW_PORT, 'PREVIEW_PORT');
  const server = await startDevelopmentServer(settings);
  console.log(
    `App:      http://localhost:${settings.PREVIEW_PORT} (the first load builds the bundle)`,
  );
  console.log('Press Ctrl-C to stop.\n');

  const metro = startMetro(
    settings.PREVIEW_PORT,
    `http://127.0.0.1:${server.port}`,
  );
  waitForShutdownSignal().then(() => metro.kill());
  const [metroExitCode] = await once(metro, 'exit');
  await server.stop();
  process.exitCode = metroExitCode;
}

await runDevelopment().catch(exitWithError);
