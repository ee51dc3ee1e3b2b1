import { REQUEST_TIMEOUT_MS } from '../api/createApi';
import { createPhotoRequest } from './createPhotoRequest';

const UPLOAD_PATH = '/photos';
// Progress reaches 1 once the socket has buffered the file, not once it has sent it.
const FLUSH_TIMEOUT_MS = 60_000;

/**
 * Uploads a local copy and resolves to `{ url, width, height }`. The timeout
 * restarts at each progress event, so a slow connection can finish.
 */
export async function uploadPhoto(
  { api, photos },
  fileName,
  { signal, onProgress },
) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  signal.addEventListener('abort', abortUpload);
  let idleTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);

  function handleProgress(progress) {
    clearTimeout(idleTimer);
    const timeoutMs = progress < 1 ? REQUEST_TIMEOUT_MS : FLUSH_TIMEOUT_MS;
    idleTimer = setTimeout(abortUpload, timeoutMs);
    onProgress(progress);
  }

  function sendFile() {
    return photos.uploadFile(fileName, {
      ...createPhotoRequest(api, UPLOAD_PATH),
      signal: controller.signal,
      onProgress: handleProgress,
    });
  }

  try {
    // As an axios adapter, the upload shares the client's error and 401 handling.
    return await api.post(UPLOAD_PATH, null, { adapter: sendFile });
  } finally {
    clearTimeout(idleTimer);
  }
}
