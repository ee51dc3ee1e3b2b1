// Runs the release build steps that require neither Xcode nor the Android SDK.
import path from 'node:path';
import { PROJECT_ROOT } from '../projectRoot.js';
import { verifyAutolinking, verifyCodegen } from './nativeModules.js';
import { buildReleaseBundle, verifyReleaseBundle } from './releaseBundle.js';
import { measurePackages } from './sourceMap.js';

// These bundles are only inspected, so the default URL uses a reserved domain.
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? 'https://api.lamplike.invalid';
const REPORTED_PACKAGE_COUNT = 10;

function formatKilobytes(byteCount) {
  return `${Math.round(byteCount / 1000).toLocaleString('en')} kB`;
}

function printSizes({ bytecode, sourceMap }) {
  console.log(`  Hermes bytecode: ${formatKilobytes(bytecode.length)}`);
  console.log('  Largest packages by source size:');
  const packageSizes = measurePackages(sourceMap).slice(
    0,
    REPORTED_PACKAGE_COUNT,
  );
  for (const [packageName, byteCount] of packageSizes) {
    console.log(`${formatKilobytes(byteCount).padStart(12)}  ${packageName}`);
  }
}

// Sequential, because each Metro start clears NativeWind's shared style cache.
for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  console.log(`Bundling for ${platform} with ${apiUrl}`);

  const bundle = buildReleaseBundle({ platform, apiUrl, outputDirectory });
  verifyReleaseBundle(bundle, apiUrl);
  console.log(
    `  Sources: ${bundle.sourceMap.sources.length}, none development-only`,
  );
  printSizes(bundle);

  const linkedPackages = verifyAutolinking(platform);
  console.log(`  Autolinked packages: ${linkedPackages.length}`);

  const specNames = verifyCodegen({
    platform,
    linkedPackages,
    outputDirectory: path.join(outputDirectory, 'codegen'),
  });
  console.log(`  Codegen specs: ${specNames.length}`);
}
