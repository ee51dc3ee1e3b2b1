import { useEffect, useRef, useState } from 'react';
import { useUploadPhoto } from '@queries/photos';

/**
 * Runs at most one upload per file, and calls `onUploaded(fileName, url)` after
 * each success. `uploadsByFileName` holds `{ progress }` for an upload in
 * flight and `{ error }` for a failed one.
 */
export function usePhotoUploads(onUploaded) {
  const uploadPhoto = useUploadPhoto();
  const activeUploads = useRef(new Map()).current;
  const [uploadsByFileName, setUploadsByFileName] = useState({});

  // A post that waits for an upload must not continue under the next account.
  useEffect(
    () => () => activeUploads.forEach(({ controller }) => controller.abort()),
    [activeUploads],
  );

  function setUpload(fileName, upload) {
    setUploadsByFileName(uploads => ({ ...uploads, [fileName]: upload }));
  }

  async function runUpload(fileName, signal) {
    setUpload(fileName, { progress: 0 });
    try {
      const { url } = await uploadPhoto(fileName, {
        signal,
        onProgress: progress => setUpload(fileName, { progress }),
      });
      onUploaded(fileName, url);
      setUpload(fileName, undefined);
      return null;
    } catch (error) {
      setUpload(fileName, { error });
      return error;
    } finally {
      activeUploads.delete(fileName);
    }
  }

  /** Resolves to the upload's error, or to null if it succeeds. */
  function startUpload(fileName) {
    if (!activeUploads.has(fileName)) {
      const controller = new AbortController();
      const result = runUpload(fileName, controller.signal);
      activeUploads.set(fileName, { controller, result });
    }
    return activeUploads.get(fileName).result;
  }

  function cancelUpload(fileName) {
    activeUploads.get(fileName)?.controller.abort();
  }

  return { uploadsByFileName, startUpload, cancelUpload };
}
