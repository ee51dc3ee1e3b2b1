import { PHOTO_MAX_EDGE_PIXELS } from '@lamplike/rules';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../errors.js';

const MAX_INPUT_PIXELS = 64_000_000;
const THUMBNAIL_EDGE_PIXELS = 480;
// At this quality, even full-size noise encodes to less than 2 MB.
const JPEG_QUALITY = 82;

// A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes per
// pixel. Large images queue separately, so they never delay the app's downscaled ones.
const LARGE_IMAGE_PIXELS = PHOTO_MAX_EDGE_PIXELS ** 2;
const enqueueSmallImage = pLimit(2);
const enqueueLargeImage = pLimit(1);

// Each file is read once, so the cache would only retain memory and descriptors.
sharp.cache(false);

/** Re-encodes an image file as upright JPEGs without metadata. */
export async function encodePhoto(filePath) {
  const pixelCount = await readPixelCount(filePath);
  if (pixelCount > MAX_INPUT_PIXELS) {
    throw new ApiError(
      'photo_too_large',
      `The photo has ${pixelCount} pixels; the limit is ${MAX_INPUT_PIXELS}.`,
    );
  }
  const enqueueImage =
    pixelCount > LARGE_IMAGE_PIXELS ? enqueueLargeImage : enqueueSmallImage;
  return enqueueImage(() => encodeWithThumbnail(filePath));
}

async function readPixelCount(filePath) {
  const { width, height } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptError);
  return width * height;
}

async function encodeWithThumbnail(filePath) {
  const { data: image, info } = await resizeToJpeg(
    filePath,
    PHOTO_MAX_EDGE_PIXELS,
  ).catch(throwCorruptError);
  const { data: thumbnail } = await resizeToJpeg(image, THUMBNAIL_EDGE_PIXELS);
  return { image, thumbnail, width: info.width, height: info.height };
}

function resizeToJpeg(input, maxEdgePixels) {
  // The default, 'warning', rejects the valid photos of some Samsung cameras.
  return sharp(input, { failOn: 'error' })
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

function throwCorruptError(cause) {
  throw new ApiError(
    'photo_corrupt',
    'The photo is truncated or cannot be decoded.',
    { cause },
  );
}
