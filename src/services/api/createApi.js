import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { ApiError, createResponseError } from './ApiError';
import { createServerClock } from './serverClock';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * The app's only HTTP client. Requests resolve to the response body and reject
 * with an ApiError. `adapter` replaces axios's transport.
 */
export function createApi({ baseUrl, adapter }) {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });
  const serverClock = createServerClock();
  let authHandlers = null;

  function getAuthHeaders() {
    const token = authHandlers?.getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function sendRequest(method, url, { headers, ...config } = {}) {
    const token = authHandlers?.getToken();
    const wasOnline = onlineManager.isOnline();
    const startTime = Date.now();
    const response = await client
      .request({
        method,
        url,
        headers: { ...getAuthHeaders(), ...headers },
        ...config,
      })
      .catch(error => {
        throw createTransportError(error, wasOnline, Date.now() - startTime);
      });

    serverClock.synchronize(response.headers.date);
    if (response.status < 400) {
      return response.data;
    }
    const error = createResponseError(response);
    // A late response to a previous session must not end the current one.
    if (
      error.code === 'unauthenticated' &&
      token &&
      token === authHandlers.getToken()
    ) {
      authHandlers.onUnauthenticated();
    }
    throw error;
  }

  return {
    get: (path, config) => sendRequest('get', path, config),
    post: (path, data, config) =>
      sendRequest('post', path, { data, ...config }),
    put: (path, data) => sendRequest('put', path, { data }),
    patch: (path, data) => sendRequest('patch', path, { data }),
    delete: (path, data) => sendRequest('delete', path, { data }),
    getUrl: (path, params) => client.getUri({ url: path, params }),
    getAuthHeaders,
    getServerNow: serverClock.getNow,
    setAuthHandlers(handlers) {
      authHandlers = handlers;
    },
  };
}

function createTransportError({ code, message }, wasOnline, elapsedMs) {
  // React Native on Android reports OkHttp's call timeout as a network error.
  if (code === axios.AxiosError.ETIMEDOUT || elapsedMs >= REQUEST_TIMEOUT_MS) {
    return new ApiError({ code: 'timeout', message });
  }
  return new ApiError({ code: wasOnline ? 'unreachable' : 'offline', message });
}
