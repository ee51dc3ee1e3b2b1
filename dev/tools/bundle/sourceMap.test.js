import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDevelopmentSources, measurePackages } from './sourceMap.js';

for (const source of [
  '/dev/app/index.js',
  '/test/support/fake.js',
  '/node_modules/@notifee/react-native/dist/index.js',
  '/node_modules/expo/node_modules/react-dom/index.js',
]) {
  test(`reports ${source} as a development source`, () => {
    const sources = ['/index.js', '/src/App.jsx', source];
    assert.deepEqual(findDevelopmentSources({ sources }), [source]);
  });
}

test('ignores a dev directory inside a package', () => {
  const sources = ['/index.js', '/node_modules/expo/dev/index.js'];
  assert.deepEqual(findDevelopmentSources({ sources }), []);
});

test('rejects sources that are not relative to the project root', () => {
  const sources = ['/home/app/index.js', '/home/app/dev/main.js'];
  assert.throws(() => findDevelopmentSources({ sources }), /project root/);
});

test('sums source bytes by package in descending order', () => {
  const packageSizes = measurePackages({
    sources: ['/index.js', '/node_modules/zod/a.js', '/node_modules/zod/b.js'],
    sourcesContent: ['abc', 'ab', '등'],
  });
  assert.deepEqual(packageSizes, [
    ['zod', 5],
    ['lamplike', 3],
  ]);
});
