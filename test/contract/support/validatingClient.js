import assert from 'node:assert/strict';
import axios from 'axios';
import { errorResponse } from '../../../server/src/http/responses.js';
import { ROUTES } from '../../../server/src/routes.js';
import { createAxiosClient } from '../../support/axiosClient.js';
import { matchRoute } from '../../support/matchRoute.js';

/** Returns a client that checks every response against the real route's schema. */
export function createValidatingClient(axiosConfig) {
  const axiosInstance = axios.create(axiosConfig);
  axiosInstance.interceptors.response.use(response => {
    assertMatchesSchema(response);
    return response;
  });
  return createAxiosClient(axiosInstance);
}

function assertMatchesSchema({ config, status, data }) {
  const [path] = config.url.split('?');
  const { route } = matchRoute(ROUTES, config.method, path);
  const schema = status >= 400 ? errorResponse : route.response;
  // Parsing removes undeclared fields, so the comparison also rejects those.
  assert.deepEqual(data, schema ? schema.parse(data) : '');
}
