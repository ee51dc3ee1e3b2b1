// Regenerates the app icons, launch screens and native colors from the lamp mark and the theme.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../projectRoot.js';
import { createAndroidAssets, createIosAssets } from './assets.js';

function writeAssets(outputDirectory, assets) {
  for (const [relativePath, content] of Object.entries(assets)) {
    const filePath = path.join(PROJECT_ROOT, outputDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  console.log(`Updated ${outputDirectory}`);
}

writeAssets('android/app/src/main/res', await createAndroidAssets());
writeAssets('ios/Lamplike/Images.xcassets', await createIosAssets());
