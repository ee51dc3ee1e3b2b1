import { promisify } from 'node:util';
import express from 'express';
import { ACCESS, authorizeToken, getBearerToken } from './access.js';
import { parseInput } from './input.js';

// Parses every Content-Type, since a skipped body would read as an empty object.
const readJsonBody = promisify(
  express.json({ limit: '100kb', type: () => true }),
);

/**
 * Builds the Express handler for a route definition:
 *
 * - `method`, `path`, `summary`
 * - `access`: a level of ACCESS
 * - `rateLimit`: a rate's name, counted per member or, if public, per IP address
 * - `isRateLimitExempt(services, input)`: true for a request that may exceed that rate
 * - `params`, `headers`, `query`, `body`: schemas that validate the request
 * - `status` (default 200) and `response`, the schema of the JSON result
 * - `handle(services, { viewer, params, headers, query, body })`: returns the result
 * - `readBody(request, response)`: reads a multipart body instead of JSON
 * - `sendResult(response, result)`: sends `responseType` instead of JSON
 */
export function createRouteHandler(route, services) {
  const {
    status = 200,
    readBody = readJsonBody,
    sendResult = sendJson,
  } = route;

  return async function handleRequest(request, response) {
    const viewer =
      route.access === ACCESS.public
        ? null
        : await authorizeToken(services, getBearerToken(request), route.access);
    if (route.body) {
      await readBody(request, response);
    }
    const input = { viewer, ...parseInput(route, request) };
    if (route.rateLimit) {
      const key = viewer ? viewer.id : String(request.ip);
      await enforceRateLimit(route, services, input, key);
    }
    const result = await route.handle(services, input);
    sendResult(response.status(status), result);
  };
}

async function enforceRateLimit(route, services, input, key) {
  try {
    await services.rateLimits[route.rateLimit].consumePoint(key);
  } catch (error) {
    if (!(await route.isRateLimitExempt?.(services, input))) {
      throw error;
    }
  }
}

function sendJson(response, result) {
  // Keeps one account's data out of the phone's HTTP cache, which outlives sign-out.
  response.setHeader('Cache-Control', 'no-store');
  response.json(result);
}
