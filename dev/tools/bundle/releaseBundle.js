import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../projectRoot.js';
import { runCommand } from './runCommand.js';
import { findDevelopmentSources } from './sourceMap.js';

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES_COMPILER_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMES_COMPILERS[process.platform],
);

/** Runs the Metro and Hermes steps of a Gradle or Xcode release build. */
export function buildReleaseBundle({ platform, apiUrl, outputDirectory }) {
  const scriptPath = path.join(outputDirectory, 'main.js');
  const sourceMapPath = path.join(outputDirectory, 'main.map');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(
    process.execPath,
    [
      'dev/tools/expo.cjs',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${scriptPath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );
  runCommand(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);

  return {
    bytecode: readFileSync(bytecodePath),
    sourceMap: JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  };
}

export function verifyReleaseBundle({ bytecode, sourceMap }, apiUrl) {
  const developmentSources = findDevelopmentSources(sourceMap);
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains development sources:\n${developmentSources.join('\n')}`,
    );
  }
  if (!bytecode.includes(apiUrl)) {
    throw new Error(`The release bundle does not contain apiUrl ${apiUrl}.`);
  }
}
