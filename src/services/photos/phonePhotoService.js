import { nanoid } from '@reduxjs/toolkit';
import BlobUtil from 'react-native-blob-util';
import { launchPicker } from './launchPicker';

const FILE_SCHEME = 'file://';

/** @type {import('./PhotoService').PhotoService} */
export const phonePhotoService = {
  async pickPhotos(options) {
    const assets = await launchPicker(options);
    return Promise.all(assets.map(moveToDocumentDirectory));
  },

  async getFileUri(fileName) {
    return FILE_SCHEME + encodeURI(getFilePath(fileName));
  },

  async uploadFile(fileName, { uri, headers, signal, onProgress }) {
    // An array body makes the library set the multipart Content-Type and boundary.
    const task = BlobUtil.fetch('POST', uri, headers, [
      {
        name: 'photo',
        filename: fileName,
        data: BlobUtil.wrap(getFilePath(fileName)),
      },
    ]);
    task.uploadProgress((sentBytes, totalBytes) =>
      onProgress(sentBytes / totalBytes),
    );
    signal.addEventListener('abort', () => task.cancel());
    const response = await task;
    return { status: response.info().status, data: await response.text() };
  },

  async deleteFile(fileName) {
    // Android rejects if the file is already gone.
    await BlobUtil.fs.unlink(getFilePath(fileName)).catch(() => {});
  },
};

// iOS moves the directory when the app updates, so a draft stores only `fileName`.
function getFilePath(fileName) {
  return `${BlobUtil.fs.dirs.DocumentDir}/${fileName}`;
}

/** The picker writes to a temporary directory, which the system may empty. */
async function moveToDocumentDirectory({ uri, type }) {
  const extension = type === 'image/png' ? 'png' : 'jpg';
  const fileName = `draft-photo-${nanoid()}.${extension}`;
  const temporaryPath = decodeURIComponent(uri.replace(FILE_SCHEME, ''));
  await BlobUtil.fs.mv(temporaryPath, getFilePath(fileName));
  return fileName;
}
