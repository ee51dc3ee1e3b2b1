import { useServices } from '@services/ServicesProvider';
import { usePhotoUploads } from './usePhotoUploads';

/**
 * An item of a draft's `photos` value.
 *
 * @typedef {object} DraftPhoto
 * @property {?string} fileName The local copy; null for a photo of the post being edited.
 * @property {?string} url The server's path; null until it is uploaded.
 */

/** Builds the `photos` value for an edit of a post that has `photoUrls`. */
export function createAttachedPhotos(photoUrls) {
  return photoUrls.map(url => ({ fileName: null, url }));
}

export function getPhotoId(photo) {
  return photo.fileName ?? photo.url;
}

/** Manages the `photos` value of `form`, with its local copies and uploads. */
export function useDraftPhotos(form) {
  const { photos: photoService } = useServices();
  const { uploadsByFileName, startUpload, cancelUpload } =
    usePhotoUploads(setPhotoUrl);

  function getPhotos() {
    return form.getValues('photos');
  }

  function setPhotoUrl(fileName, url) {
    form.setValue(
      'photos',
      getPhotos().map(photo =>
        photo.fileName === fileName ? { fileName, url } : photo,
      ),
    );
  }

  function addPhotos(fileNames) {
    const newPhotos = fileNames.map(fileName => ({ fileName, url: null }));
    form.setValue('photos', [...getPhotos(), ...newPhotos]);
    fileNames.forEach(startUpload);
  }

  function removePhoto(photo) {
    form.setValue(
      'photos',
      getPhotos().filter(other => getPhotoId(other) !== getPhotoId(photo)),
    );
    if (photo.fileName) {
      cancelUpload(photo.fileName);
      photoService.deleteFile(photo.fileName);
    }
  }

  /** Uploads each photo that has no URL. Resolves to all the photos. */
  async function uploadPhotos() {
    const fileNames = getPendingFileNames();
    if (fileNames.length === 0) {
      return getPhotos();
    }
    await Promise.all(fileNames.map(finishUpload));
    // A photo can be added while the others upload.
    return uploadPhotos();
  }

  async function finishUpload(fileName) {
    const error = await startUpload(fileName);
    // Removing a photo aborts its upload, which is not a failure.
    if (error && getPendingFileNames().includes(fileName)) {
      throw new PhotoUploadError(error);
    }
  }

  function getPendingFileNames() {
    return getPhotos()
      .filter(photo => !photo.url)
      .map(photo => photo.fileName);
  }

  /** Marks every local copy as not uploaded. */
  function resetUploads() {
    getPhotos()
      .filter(photo => photo.fileName)
      .forEach(photo => setPhotoUrl(photo.fileName, null));
  }

  return {
    uploadsByFileName,
    addPhotos,
    removePhoto,
    startUpload,
    uploadPhotos,
    resetUploads,
  };
}

export class PhotoUploadError extends Error {
  constructor(cause) {
    super(`Photo upload failed with code ${cause.code}`, { cause });
    this.name = 'PhotoUploadError';
  }
}
