const DEVELOPMENT_DIRECTORY = /^\/(dev|test)\//;
const DEVELOPMENT_PACKAGES = [
  '@notifee/react-native',
  'react-dom',
  'react-native-web',
];
const INNERMOST_PACKAGE = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

export function findDevelopmentSources({ sources }) {
  if (!sources.includes('/index.js')) {
    throw new Error(
      'sources must contain /index.js, relative to the project root.',
    );
  }
  return sources.filter(
    source =>
      DEVELOPMENT_DIRECTORY.test(source) ||
      DEVELOPMENT_PACKAGES.includes(getPackageName(source)),
  );
}

/** Returns `[packageName, sourceByteCount]` pairs in descending size order. */
export function measurePackages({ sources, sourcesContent }) {
  const byteCounts = new Map();
  sources.forEach((source, index) => {
    const packageName = getPackageName(source);
    const byteCount = Buffer.byteLength(sourcesContent[index]);
    byteCounts.set(packageName, (byteCounts.get(packageName) ?? 0) + byteCount);
  });
  return [...byteCounts].sort(([, left], [, right]) => right - left);
}

function getPackageName(source) {
  return source.match(INNERMOST_PACKAGE)?.[1] ?? 'lamplike';
}
