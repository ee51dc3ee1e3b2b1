/** Adds the server's address and the session token to `path`, for display and upload. */
export function createPhotoRequest(api, path, params) {
  return { uri: api.getUrl(path, params), headers: api.getAuthHeaders() };
}
