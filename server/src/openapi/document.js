import { STATUS_CODES } from 'node:http';
import * as z from 'zod';
import { ACCESS } from '../http/access.js';
import { errorResponse } from '../http/responses.js';

const DESCRIPTION_BY_ACCESS = {
  [ACCESS.public]: 'Needs no token.',
  [ACCESS.account]: 'Needs a token. Works before onboarding.',
  [ACCESS.member]: 'Needs an onboarded member.',
  [ACCESS.writer]: 'Needs an onboarded member who is not suspended.',
  [ACCESS.moderator]: 'Needs a moderator.',
};

/** Builds an OpenAPI 3.1 document from the schemas of `routes`. */
export function createOpenApiDocument(routes) {
  const schemas = {};
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method]: describeOperation(route, schemas),
    };
  }
  const refusal = {
    description: 'A refusal. `error.code` determines the status.',
    headers: {
      'Retry-After': {
        description: 'Seconds to wait, with status 429.',
        schema: { type: 'integer' },
      },
    },
    content: describeJsonContent(errorResponse, schemas),
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Lamplike API', version: '1.0.0' },
    paths,
    components: {
      schemas,
      responses: { Refusal: refusal },
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}

function describeOperation(route, schemas) {
  const { status = 200 } = route;
  return {
    summary: route.summary,
    description: DESCRIPTION_BY_ACCESS[route.access],
    security: route.access === ACCESS.public ? [] : [{ sessionToken: [] }],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
      ...describeParameters('header', route.headers),
    ],
    requestBody: route.body && describeRequestBody(route),
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        content: describeResponseContent(route, schemas),
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function describeParameters(location, objectSchema = z.object({})) {
  const { properties, required = [] } = convertRequestSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeRequestBody({ body, readBody }) {
  const schema = convertRequestSchema(body);
  const mediaType = readBody ? 'multipart/form-data' : 'application/json';
  return {
    required: 'required' in schema,
    content: { [mediaType]: { schema } },
  };
}

function describeResponseContent({ response, responseType }, schemas) {
  if (responseType) {
    return { [responseType]: {} };
  }
  return response && describeJsonContent(response, schemas);
}

function convertRequestSchema(schema) {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

/** Moves each schema that has a `meta.id` into `schemas`, and refers to it there. */
function describeJsonContent(schema, schemas) {
  // Wrapped, because zod inlines a root schema even if it has an id.
  const json = JSON.stringify(z.toJSONSchema(z.object({ schema })));
  const { properties, $defs } = JSON.parse(
    json.replaceAll('#/$defs/', '#/components/schemas/'),
  );
  Object.assign(schemas, $defs);
  return { 'application/json': { schema: properties.schema } };
}
