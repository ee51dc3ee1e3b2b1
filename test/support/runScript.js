import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../../dev/tools/projectRoot.js';

/** Runs a Node script to its end. Rejects with `{ code, stderr }` unless it exits with 0. */
export function runScript(scriptPath, args, environment) {
  const { USER, PGUSER, PGPASSWORD } = process.env;
  return promisify(execFile)(process.execPath, [scriptPath, ...args], {
    cwd: PROJECT_ROOT,
    env: { USER, PGUSER, PGPASSWORD, ...environment },
  });
}
