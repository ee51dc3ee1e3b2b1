import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../projectRoot.js';
import { runCommand } from './runCommand.js';

const AUTOLINKING_SCRIPT = 'node_modules/expo/bin/autolinking';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const EXPO_PLATFORMS = { android: 'android', ios: 'apple' };

/** Returns the linked package names. Throws if a dependency with native code is not linked. */
export function verifyAutolinking(platform) {
  const { modules } = queryAutolinking('resolve', EXPO_PLATFORMS[platform]);
  const { dependencies } = queryAutolinking('react-native-config', platform);
  const linkedPackages = new Set([
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ]);

  const unlinkedPackages = Object.keys(readManifest(PROJECT_ROOT).dependencies)
    .filter(name => existsSync(path.join(getPackageDirectory(name), platform)))
    .filter(name => !linkedPackages.has(name));
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}.`,
    );
  }
  return [...linkedPackages];
}

/** Returns the codegen spec names. Throws if a spec of `linkedPackages` has no output. */
export function verifyCodegen({ platform, linkedPackages, outputDirectory }) {
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedPaths = readdirSync(outputDirectory, { recursive: true });

  const specNames = linkedPackages
    .map(name => readManifest(getPackageDirectory(name)).codegenConfig?.name)
    .filter(Boolean);
  const missingSpecNames = specNames.filter(
    specName => !generatedPaths.some(filePath => filePath.includes(specName)),
  );
  if (missingSpecNames.length > 0) {
    throw new Error(
      `Codegen for ${platform} omits ${missingSpecNames.join(', ')}.`,
    );
  }
  return specNames;
}

function queryAutolinking(command, platform) {
  return JSON.parse(
    runCommand(process.execPath, [
      AUTOLINKING_SCRIPT,
      command,
      `--platform=${platform}`,
      '--json',
    ]),
  );
}

function getPackageDirectory(packageName) {
  return path.join(PROJECT_ROOT, 'node_modules', packageName);
}

function readManifest(packageDirectory) {
  return JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'),
  );
}
