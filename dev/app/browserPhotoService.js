/* eslint-env browser */
import axios from 'axios';

// Cache Storage stands in for the documents directory: it outlives a reload.
const CACHE_NAME = 'draft-photos';

/**
 * The preview's PhotoService. It leaves downscaling to the server.
 *
 * @type {import('@services/photos/PhotoService').PhotoService}
 */
export const browserPhotoService = {
  async pickPhotos({ source, maxCount }) {
    const files = await chooseFiles(source === 'gallery' && maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(writeFile));
  },

  async getFileUri(fileName) {
    return URL.createObjectURL(await readFile(fileName));
  },

  async uploadFile(fileName, { uri, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('photo', await readFile(fileName), fileName);
    const { status, data } = await axios.post(uri, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: event => onProgress(event.progress),
    });
    return { status, data };
  },

  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(fileName);
  },
};

function chooseFiles(isMultiple) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png';
  input.multiple = isMultiple;
  input.hidden = true;
  document.body.append(input);

  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function writeFile(file) {
  const fileName = crypto.randomUUID();
  const cache = await caches.open(CACHE_NAME);
  await cache.put(fileName, new Response(file));
  return fileName;
}

async function readFile(fileName) {
  const response = await caches.match(fileName, { cacheName: CACHE_NAME });
  return response.blob();
}
