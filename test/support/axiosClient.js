/** Gives an axios instance the interface of createHttpClient, so factories accept it. */
export function createAxiosClient(axiosInstance, token) {
  async function sendRequest(method, url, requestBody) {
    const { status, data } = await axiosInstance.request({
      method,
      url,
      data: requestBody,
      headers: { Authorization: token && `Bearer ${token}` },
      validateStatus: null,
    });
    return { status, body: data };
  }

  return {
    baseUrl: axiosInstance.defaults.baseURL,
    token,
    createSessionClient: sessionToken =>
      createAxiosClient(axiosInstance, sessionToken),
    get: path => sendRequest('get', path),
    post: (path, body) => sendRequest('post', path, body),
    put: (path, body) => sendRequest('put', path, body),
    delete: (path, body) => sendRequest('delete', path, body),
  };
}
