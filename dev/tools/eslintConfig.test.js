import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ESLint } from 'eslint';
import { PROJECT_ROOT } from './projectRoot.js';

const eslint = new ESLint({ cwd: PROJECT_ROOT });

async function getLintOutput(filePath, source) {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.map(({ message }) => message).join('\n');
}

function createModuleSource(expression) {
  return `export const compute = value => ${expression};`;
}

describe('Hermes built-ins', () => {
  for (const expression of [
    'value.toSorted()',
    'Object.groupBy(value, String)',
    'new Intl.RelativeTimeFormat(value)',
    'crypto.getRandomValues(value)',
    'globalThis.crypto.getRandomValues(value)',
    'new Set(value).values().map(String)',
    'value.matchAll(/a/g).toArray()',
    '/a/v.test(value)',
    "new Intl.NumberFormat(value, { notation: 'compact' })",
  ]) {
    test(`rejects ${expression}`, async () => {
      const source = createModuleSource(expression);
      assert.match(await getLintOutput('src/example.js', source), /Hermes/);
    });
  }

  for (const expression of [
    'Object.values(value).map(String)',
    'value.findLast(Boolean)',
  ]) {
    test(`accepts ${expression}`, async () => {
      const source = createModuleSource(expression);
      assert.equal(await getLintOutput('src/example.js', source), '');
    });
  }

  const unsupportedSource = createModuleSource('value.toSorted()');

  for (const filePath of ['index.js', 'rules/example.js']) {
    test(`applies to ${filePath}`, async () => {
      assert.match(await getLintOutput(filePath, unsupportedSource), /Hermes/);
    });
  }

  for (const filePath of ['server/src/index.js', 'rules/example.test.js']) {
    test(`does not apply to ${filePath}`, async () => {
      assert.equal(await getLintOutput(filePath, unsupportedSource), '');
    });
  }
});

describe('import boundaries', () => {
  for (const [filePath, source] of [
    ['index.js', "import './dev/app/index';"],
    ['src/screens/Example.jsx', "import '../../test/support/fake';"],
    ['src/example.js', "require('../dev/app/index');"],
    ['rules/example.js', "export * from '../test/support/fake.js';"],
    ['server/src/example.js', "import '../../dev/main.js';"],
  ]) {
    test(`rejects ${source} in ${filePath}`, async () => {
      assert.match(await getLintOutput(filePath, source), /is restricted/);
    });
  }

  test('accepts a test helper import in a test file', async () => {
    const source = "import '../test/support/fake';";
    assert.equal(await getLintOutput('src/example.test.js', source), '');
  });

  test('rejects axios in a component', async () => {
    const source = "import 'axios';";
    assert.match(
      await getLintOutput('src/components/Example.jsx', source),
      /query hooks/,
    );
  });
});
