import { getFieldErrors, idSchema } from '@lamplike/rules';
import * as z from 'zod';
import { ApiError, createFieldError } from '../errors.js';

export const idParamsSchema = z.object({ id: idSchema });

/** Validates the request parts for which `route` declares a schema. */
export function parseInput(route, request) {
  return {
    params: route.params && parseParams(route.params, request.params),
    headers: route.headers && parseFields(route.headers, request.headers),
    query:
      route.query && parseFields(route.query, omitEmptyValues(request.query)),
    body: route.body && parseFields(route.body, request.body ?? {}),
  };
}

function parseParams(schema, params) {
  const result = schema.safeParse(params);
  if (!result.success) {
    throw new ApiError(
      'not_found',
      `Path parameter "${result.error.issues[0].path[0]}" matches no resource.`,
    );
  }
  return result.data;
}

function parseFields(schema, input) {
  if (Array.isArray(input)) {
    throw new ApiError(
      'invalid_request',
      'The request body must be a JSON object, not an array.',
    );
  }
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createFieldError(getFieldErrors(result.error));
  }
  return result.data;
}

// Treats `?cursor=` like an absent parameter.
function omitEmptyValues(query) {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}
