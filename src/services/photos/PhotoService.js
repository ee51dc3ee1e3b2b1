/**
 * Picks, stores and uploads photos. An entry point passes one as `services.photos`.
 * A `fileName` identifies a local copy and stays valid across restarts and updates.
 *
 * @typedef {object} PhotoService
 * @property {(options: { source: 'camera' | 'gallery', maxCount: number }) => Promise<string[]>} pickPhotos
 *   Resolves to the file names of downscaled copies, or to `[]` if the member
 *   cancels. Rejects with a PhotoPickerError.
 * @property {(fileName: string) => Promise<string>} getFileUri
 *   Resolves to a URI that expo-image can display.
 * @property {(fileName: string, request: UploadRequest) => Promise<{ status: number, data: string }>} uploadFile
 *   POSTs the file as the multipart field `photo`. Resolves to the response,
 *   whatever its status, and rejects after a network failure or an abort.
 * @property {(fileName: string) => Promise<void>} deleteFile
 *   Also resolves if the file does not exist.
 */

/**
 * @typedef {object} UploadRequest
 * @property {string} uri
 * @property {Record<string, string>} headers
 * @property {AbortSignal} signal
 * @property {(progress: number) => void} onProgress Receives a value from 0 to 1.
 */

/** `code` is `permission_denied`, `camera_unavailable` or `picker_failed`. */
export class PhotoPickerError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'PhotoPickerError';
    this.code = code;
  }
}
