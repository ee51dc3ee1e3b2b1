import sharp from 'sharp';
import { assertStatus } from './assertions.js';

/** Returns a sharp pipeline for a white image. */
export function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** Sends `bytes` to POST /photos and returns the response. */
export function sendPhoto(
  member,
  bytes,
  { fileName = 'photo.jpg', type = 'image/jpeg' } = {},
) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type }), fileName);
  return member.post('/photos', form);
}

/** Uploads `bytes`, or a small JPEG. Returns `{ url, width, height }`. */
export async function createPhoto(member, bytes) {
  const image = bytes ?? (await createBlankImage(40, 30).jpeg().toBuffer());
  return assertStatus(await sendPhoto(member, image), 201);
}
