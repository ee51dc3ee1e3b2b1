/** Each method resolves to `{ status, headers, body }`, whatever the status. */
export function createHttpClient(baseUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const isJson =
      body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  }

  return {
    baseUrl,
    token,
    sendRequest,
    createSessionClient: sessionToken =>
      createHttpClient(baseUrl, sessionToken),
    get: path => sendRequest('GET', path),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}

async function readBody(response) {
  if (response.headers.get('Content-Type')?.startsWith('application/json')) {
    return response.json();
  }
  return Buffer.from(await response.arrayBuffer());
}
