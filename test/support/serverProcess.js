import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createHttpClient } from './httpClient.js';
import { startTcpServer } from './tcpServer.js';
import { TEST_ENVIRONMENT } from './testEnvironment.js';

const MAIN_PATH = fileURLToPath(
  new URL('../../server/src/main.js', import.meta.url),
);

/**
 * Spawns the release entry point. Unless `environment` names a mail server and
 * a model, both point to a listener that drops every connection.
 */
export async function spawnServerProcess(environment) {
  const droppingServer = await startTcpServer(socket => socket.destroy());
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: {
      ...TEST_ENVIRONMENT,
      SMTP_URL: `smtp://127.0.0.1:${droppingServer.port}`,
      AI_BASE_URL: `http://127.0.0.1:${droppingServer.port}/v1`,
      // pg uses these when DATABASE_URL has no user name or password.
      USER: process.env.USER,
      PGUSER: process.env.PGUSER,
      PGPASSWORD: process.env.PGPASSWORD,
      ...environment,
    },
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  const logEntries = [];
  const stdoutLines = createInterface({ input: child.stdout });
  stdoutLines.on('line', line => logEntries.push(JSON.parse(line)));

  const exitResult = Promise.all([
    once(child, 'close'),
    text(child.stderr),
  ]).then(async ([[exitCode, signal], stderr]) => {
    process.off('exit', killChild);
    await droppingServer.stop();
    return { exitCode, signal, stderr };
  });

  /** Resolves to the first log entry that satisfies `predicate`. */
  async function waitForLogEntry(predicate) {
    while (!logEntries.some(predicate)) {
      const result = await Promise.race([
        once(stdoutLines, 'line'),
        exitResult,
      ]);
      if ('exitCode' in result) {
        throw new Error(
          `The server exited: ${JSON.stringify({ ...result, lastLogEntry: logEntries.at(-1) })}`,
        );
      }
    }
    return logEntries.find(predicate);
  }

  /** Sends `signal` and resolves to `{ exitCode, signal, stderr }`. */
  function sendSignal(signal) {
    child.kill(signal);
    return exitResult;
  }

  return {
    pid: child.pid,
    logEntries,
    waitForLogEntry,
    waitForExit: () => exitResult,
    sendSignal,
    stop: () => sendSignal('SIGKILL'),
  };
}

/** Spawns the server and waits until it listens. `environment` needs DATABASE_URL. */
export async function startServerProcess(environment) {
  const serverProcess = await spawnServerProcess(environment);
  const { port } = await serverProcess.waitForLogEntry(
    entry => entry.msg === 'Listening',
  );
  const url = `http://127.0.0.1:${port}`;
  return { ...serverProcess, url, guest: createHttpClient(url) };
}
