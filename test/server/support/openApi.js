import assert from 'node:assert/strict';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { createOpenApiDocument } from '../../../server/src/openapi/document.js';
import { ROUTES } from '../../../server/src/routes.js';

const { paths, components } = createOpenApiDocument(ROUTES);
const ajv = addFormats(
  new Ajv({ keywords: ['components'], allowUnionTypes: true }),
);

/** Asserts that the document declares the response's status, type and every field. */
export function assertMatchesOpenApi(route, { status, headers, body }) {
  const { responses } =
    paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method];
  const declaredResponse =
    status >= 400 ? components.responses.Refusal : responses[status];
  assert.ok(declaredResponse, `Status ${status} is not declared.`);

  const mediaType = headers.get('Content-Type')?.split(';')[0];
  assert.equal(mediaType, Object.keys(declaredResponse.content ?? {})[0]);
  if (mediaType === 'application/json') {
    const { schema } = declaredResponse.content[mediaType];
    assert.ok(
      ajv.validate({ ...schema, components }, body),
      JSON.stringify(ajv.errors),
    );
  }
}
