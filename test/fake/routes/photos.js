import { randomUUID } from 'node:crypto';
import { imageSize } from 'image-size';
import { ApiError } from '../../../server/src/errors.js';

const SUPPORTED_TYPES = ['jpg', 'png'];

export const photoRoutes = [
  { method: 'post', path: '/photos', status: 201, handle: uploadPhoto },
];

/** Reads only the image's header. The photo is neither resized nor stored. */
async function uploadPhoto(context, { formData }) {
  const bytes = new Uint8Array(await formData.get('photo').arrayBuffer());
  const { type, width, height } = parseImageHeader(bytes);
  if (!SUPPORTED_TYPES.includes(type)) {
    throw new ApiError('photo_unsupported_format');
  }
  return { url: `/photos/${randomUUID()}`, width, height };
}

function parseImageHeader(bytes) {
  try {
    return imageSize(bytes);
  } catch {
    return { type: 'unknown' };
  }
}
