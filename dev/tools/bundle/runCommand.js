import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT } from '../projectRoot.js';

/** Runs `command` in the project root and returns its stdout. Throws on a non-zero exit code. */
export function runCommand(command, commandArguments, environment = {}) {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
