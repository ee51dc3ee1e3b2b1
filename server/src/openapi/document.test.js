import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { assertProperties } from '../../../test/support/assertions.js';
import { runScript } from '../../../test/support/runScript.js';

const { stdout } = await runScript('server/src/openapi/print.js', []);
const document = JSON.parse(stdout);

describe('the printed OpenAPI document', () => {
  it('is valid OpenAPI 3.1', async () => {
    const validator = new Validator();
    assert.deepEqual(await validator.validate(document), { valid: true });
    assert.equal(validator.version, '3.1');
  });

  it('requires a token except on public routes', () => {
    assert.deepEqual(document.paths['/me'].get.security, [
      { sessionToken: [] },
    ]);
    assert.deepEqual(document.paths['/auth/login'].post.security, []);
  });

  it('states the limits that validation enforces', () => {
    const { schema } =
      document.paths['/questions'].post.requestBody.content['application/json'];
    assertProperties(schema.properties.title, {
      minLength: 10,
      maxLength: 120,
    });
  });

  it('allows no undeclared field in a response', () => {
    assert.equal(
      document.components.schemas.Profile.additionalProperties,
      false,
    );
  });
});
