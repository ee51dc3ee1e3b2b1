import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { PROJECT_ROOT } from '../../dev/tools/projectRoot.js';

const APP_DIRECTORY = 'dev/app';
const OUTPUT_DIRECTORY = 'build';

/** Builds the browser preview for production and serves it on a free port. */
export async function serveWebExport() {
  await promisify(execFile)(
    process.execPath,
    [
      'dev/tools/expo.cjs',
      'export',
      '--platform',
      'web',
      '--output-dir',
      OUTPUT_DIRECTORY,
      APP_DIRECTORY,
    ],
    { cwd: PROJECT_ROOT },
  );
  const server = express()
    .use(
      express.static(path.join(PROJECT_ROOT, APP_DIRECTORY, OUTPUT_DIRECTORY)),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
}
