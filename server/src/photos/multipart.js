import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { finished } from 'node:stream';
import { buffer as consumeBuffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError } from '../errors.js';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const SIGNATURE_BYTE_COUNT = 8;
const JPEG_OR_PNG_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a)/;

// Uploads stream to the temporary directory, so those in the decoding queue use no memory.
const parseMultipart = promisify(
  multer({
    storage: multer.diskStorage({}),
    limits: { fileSize: MAX_UPLOAD_BYTES, fieldSize: 1024, parts: 10 },
  }).single('photo'),
);

/**
 * Replaces `request.body` with `{ photo }`, the path of the uploaded file. The
 * file is deleted when the response ends.
 */
export async function readPhotoUpload(request, response) {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    throw translateMultipartError(error);
  }
  const { file } = request;
  // Discards the text fields, so that a client cannot supply a path.
  request.body = { photo: file?.path };
  if (!file) {
    return;
  }
  try {
    await assertIsJpegOrPng(file);
  } finally {
    finished(response, () => deleteTemporaryFile(file.path, request.log));
  }
}

function translateMultipartError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      'photo_too_large',
      `The photo exceeds ${MAX_UPLOAD_BYTES} bytes.`,
    );
  }
  const isFileSystemError = error.syscall !== undefined;
  if (isFileSystemError) {
    return error;
  }
  return new ApiError(
    'invalid_request',
    `Expected a multipart body with one file in field "photo": ${error.message}.`,
  );
}

async function assertIsJpegOrPng({ path, size }) {
  if (size === 0) {
    throw new ApiError('photo_empty', 'The photo has 0 bytes.');
  }
  const signature = await consumeBuffer(
    createReadStream(path, { end: SIGNATURE_BYTE_COUNT - 1 }),
  );
  if (!JPEG_OR_PNG_SIGNATURE.test(signature.toString('hex'))) {
    throw new ApiError(
      'photo_unsupported_format',
      'The photo starts with neither a JPEG nor a PNG signature.',
    );
  }
}

async function deleteTemporaryFile(path, logger) {
  try {
    await rm(path);
  } catch (error) {
    logger.warn({ error }, 'Failed to delete a temporary upload');
  }
}
