import { REQUEST_TIMEOUT_MS } from '../api/createApi';
import { createPhotoRequest } from './createPhotoRequest';

const UPLOAD_PATH = '/photos';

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
    idleTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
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
