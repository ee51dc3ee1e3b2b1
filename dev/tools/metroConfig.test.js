import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';

const require = createRequire(import.meta.url);

for (const apiUrl of [
  '',
  'http://api.lamplike.invalid',
  'api.lamplike.invalid',
  'https://',
]) {
  test(`the release Metro config rejects the API URL "${apiUrl}"`, () => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    assert.throws(
      () => require('../../metro.config.js'),
      /EXPO_PUBLIC_API_URL must be an HTTPS URL/,
    );
  });
}
