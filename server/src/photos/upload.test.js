import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import {
  assertError,
  assertFieldErrors,
  assertStatus,
} from '../../../test/support/assertions.js';
import { createMember, fetchBody } from '../../../test/support/factories.js';
import {
  createPhoto,
  createBlankImage,
  sendPhoto,
} from '../../../test/support/photos.js';
import { startTestServer } from '../../../test/support/testServer.js';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

// How each EXIF orientation stores a 64x32 image whose top-left corner is black.
const STORED_LAYOUTS = [
  { orientation: 1, width: 64, height: 32, corner: 'northwest' },
  { orientation: 2, width: 64, height: 32, corner: 'northeast' },
  { orientation: 3, width: 64, height: 32, corner: 'southeast' },
  { orientation: 4, width: 64, height: 32, corner: 'southwest' },
  { orientation: 5, width: 32, height: 64, corner: 'northwest' },
  { orientation: 6, width: 32, height: 64, corner: 'southwest' },
  { orientation: 7, width: 32, height: 64, corner: 'southeast' },
  { orientation: 8, width: 32, height: 64, corner: 'northeast' },
];

const server = await startTestServer();
after(server.stop);
const member = await createMember(server);
const jpeg = await createNoiseImage(200).jpeg().toBuffer();
const png = await createNoiseImage(200).png().toBuffer();
const gif = await createBlankImage(8, 8).gif().toBuffer();

function createNoiseImage(edgePixels) {
  return sharp(randomBytes(edgePixels * edgePixels * 3), {
    raw: { width: edgePixels, height: edgePixels, channels: 3 },
  });
}

function addBlackCorner(image, gravity) {
  const create = { width: 16, height: 16, channels: 3, background: 'black' };
  return image.composite([{ input: { create }, gravity }]);
}

async function uploadAndDownload(image) {
  const { url } = await createPhoto(member, await image.toBuffer());
  return fetchBody(member, url);
}

/** Returns the top-left, top-right, bottom-left and bottom-right colours. */
async function getCornerColors(bytes) {
  const { data, info } = await sharp(bytes)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [0, info.width - 1, -info.width, -1].map(index =>
    data.at(index) < 128 ? 'black' : 'white',
  );
}

async function getDimensions(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
}

for (const { orientation, width, height, corner } of STORED_LAYOUTS) {
  test(`stores a photo with EXIF orientation ${orientation} upright`, async () => {
    const stored = await uploadAndDownload(
      addBlackCorner(createBlankImage(width, height), corner)
        .withMetadata({ orientation })
        .jpeg(),
    );

    assert.deepEqual(await getDimensions(stored), [64, 32]);
    assert.deepEqual(await getCornerColors(stored), [
      'black',
      'white',
      'white',
      'white',
    ]);
  });
}

test('removes the GPS position and all other metadata', async () => {
  const original = createBlankImage(64, 32)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' },
    })
    .jpeg();
  assert.ok((await sharp(await original.toBuffer()).metadata()).exif);

  const metadata = await sharp(await uploadAndDownload(original)).metadata();

  for (const key of ['exif', 'icc', 'iptc', 'xmp', 'orientation']) {
    assert.equal(metadata[key], undefined, key);
  }
});

test('puts a transparent PNG on white', async () => {
  const transparentImage = sharp({
    create: { width: 64, height: 32, channels: 4, background: 'transparent' },
  });

  const stored = await uploadAndDownload(
    addBlackCorner(transparentImage, 'northeast').png(),
  );

  assert.deepEqual(await getCornerColors(stored), [
    'white',
    'black',
    'white',
    'white',
  ]);
});

test('downscales to 1,600 pixels and reports the stored dimensions', async () => {
  const original = await createBlankImage(2000, 1000).jpeg().toBuffer();

  const { url, width, height } = await createPhoto(member, original);

  assert.deepEqual([width, height], [1600, 800]);
  assert.deepEqual(
    await getDimensions(await fetchBody(member, url)),
    [1600, 800],
  );
});

test('serves a smaller image for size=thumb', async () => {
  const original = await createBlankImage(600, 1200).jpeg().toBuffer();
  const { url } = await createPhoto(member, original);

  const thumbnail = await fetchBody(member, `${url}?size=thumb`);

  assert.deepEqual(await getDimensions(thumbnail), [240, 480]);
});

test('stores an incompressible image in less than 5 MB', async () => {
  const stored = await uploadAndDownload(createNoiseImage(1600).png());

  assert.ok(stored.length < 5_000_000, `Stored ${stored.length} bytes.`);
});

for (const declaration of [
  { type: 'image/jpg' },
  { type: 'application/octet-stream' },
  { fileName: 'IMG_1.PNG', type: 'image/png' },
  { fileName: '교과서 사진' },
]) {
  test(`accepts a JPEG declared as ${JSON.stringify(declaration)}`, async () => {
    assertStatus(await sendPhoto(member, jpeg, declaration), 201);
  });
}

for (const [description, bytes, expectedCode] of [
  ['a GIF', gif, 'photo_unsupported_format'],
  [
    'a HEIC file',
    '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
    'photo_unsupported_format',
  ],
  ['an SVG', '<svg width="8" height="8"/>', 'photo_unsupported_format'],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2), 'photo_corrupt'],
  ['a truncated JPEG header', jpeg.subarray(0, 10), 'photo_corrupt'],
  ['a truncated PNG', png.subarray(0, png.length / 2), 'photo_corrupt'],
  ['an empty file', '', 'photo_empty'],
]) {
  test(`rejects ${description} with ${expectedCode}`, async () => {
    assertError(await sendPhoto(member, bytes), 400, expectedCode);
  });
}

test('accepts exactly 15 MB', async () => {
  const paddedJpeg = Buffer.concat([jpeg], MAX_UPLOAD_BYTES);

  assertStatus(await sendPhoto(member, paddedJpeg), 201);
});

test('rejects one byte more than 15 MB', async () => {
  const paddedJpeg = Buffer.concat([jpeg], MAX_UPLOAD_BYTES + 1);

  assertError(await sendPhoto(member, paddedJpeg), 413, 'photo_too_large');
});

test('accepts exactly 64 megapixels', async () => {
  const image = await createBlankImage(8000, 8000).jpeg().toBuffer();

  assertStatus(await sendPhoto(member, image), 201);
});

test('rejects one row more than 64 megapixels', async () => {
  const image = await createBlankImage(8000, 8001).jpeg().toBuffer();

  assertError(await sendPhoto(member, image), 413, 'photo_too_large');
});

test('requires a multipart body', async () => {
  assertFieldErrors(await member.post('/photos', { photo: 'photo.jpg' }), {
    photo: 'required',
  });
});

test('does not take a text field as the photo', async () => {
  const form = new FormData();
  form.append('photo', 'photo.jpg');

  assertFieldErrors(await member.post('/photos', form), { photo: 'required' });
});

test('rejects a file in another field', async () => {
  const form = new FormData();
  form.append('image', new Blob([jpeg]), 'photo.jpg');

  assertError(await member.post('/photos', form), 400, 'invalid_request');
});

test('rejects a multipart body without its closing boundary', async () => {
  const response = await member.post('/photos', 'truncated', {
    'Content-Type': 'multipart/form-data; boundary=boundary',
  });

  assertError(response, 400, 'invalid_request');
});
