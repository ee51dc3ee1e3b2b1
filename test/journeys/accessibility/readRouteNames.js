import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT } from '../../../dev/tools/projectRoot.js';

const NAVIGATION_DIRECTORY = path.join(PROJECT_ROOT, 'src/navigation');
// Excludes Tabs, whose component is a navigator.
const ROUTE_PATTERN = /name="(\w+)"\s+component=\{\w+Screen\}/g;

/** Reads the navigators as text, because Node cannot import React Native. */
export async function readRouteNames() {
  const fileNames = await readdir(NAVIGATION_DIRECTORY);
  const sources = await Promise.all(
    fileNames.map(fileName =>
      readFile(path.join(NAVIGATION_DIRECTORY, fileName), 'utf8'),
    ),
  );
  return Array.from(
    sources.join('\n').matchAll(ROUTE_PATTERN),
    match => match[1],
  );
}
