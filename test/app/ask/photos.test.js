import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PhotoPickerError } from '@services/photos/PhotoService';
import {
  buildUploadResponse,
  POST_REQUEST,
  pressLabel,
  QUESTION,
  renderFilledAsk,
  restartAsk,
} from './renderAsk';

const PHOTOS_UNAVAILABLE = {
  error: { code: 'invalid_request', fields: { photoUrls: 'unavailable' } },
};

/** An uploadFile implementation that reports 40% and then waits for an abort. */
function stallUpload(_fileName, { signal, onProgress }) {
  onProgress(0.4);
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

async function renderFailedUpload() {
  const app = await renderFilledAsk();
  app.photos.uploadFile.mockRejectedValue(new Error('Network error'));
  await pressLabel('Gallery');
  return app;
}

test('a picked photo shows its upload progress', async () => {
  const app = await renderFilledAsk();
  app.photos.uploadFile.mockImplementation(stallUpload);

  await pressLabel('Gallery');

  expect(screen.getByLabelText('Uploading photo 1')).toHaveAccessibilityValue({
    now: 40,
  });
});

test('Retry uploads only the photo that failed', async () => {
  const app = await renderFilledAsk();
  app.photos.pickPhotos.mockResolvedValue(['a.jpg', 'b.jpg']);
  app.photos.uploadFile.mockRejectedValueOnce(new Error('Network error'));
  await pressLabel('Gallery');

  await pressLabel('Retry uploading photo 1');

  const fileNames = app.photos.uploadFile.mock.calls.map(
    ([fileName]) => fileName,
  );
  expect(fileNames).toEqual(['a.jpg', 'b.jpg', 'a.jpg']);
});

test('an invalid file is marked and has no Retry', async () => {
  const app = await renderFilledAsk();
  app.photos.uploadFile.mockResolvedValue({
    status: 400,
    data: JSON.stringify({ error: { code: 'photo_corrupt' } }),
  });

  await pressLabel('Gallery');

  expect(screen.getByLabelText('Photo 1 can’t be attached')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Retry uploading photo 1')).toBeNull();
});

test('a question is not posted without its failed photo', async () => {
  const app = await renderFailedUpload();

  await pressLabel('Post');

  expect(screen.getByText(/A photo didn’t upload/)).toBeOnTheScreen();
  expect(app.getPendingRequests(POST_REQUEST)).toEqual([]);
});

test('a restored photo is not uploaded without a tap', async () => {
  await renderFailedUpload();

  const app = await restartAsk();

  expect(screen.getByLabelText('Retry uploading photo 1')).toBeOnTheScreen();
  expect(app.photos.uploadFile).not.toHaveBeenCalled();
});

test('removing a stalled photo lets the waiting post continue', async () => {
  const app = await renderFilledAsk();
  app.photos.uploadFile.mockImplementation(stallUpload);
  await pressLabel('Gallery');
  await pressLabel('Post');

  await pressLabel('Remove photo 1');

  expect(app.getPendingRequests(POST_REQUEST)).toMatchObject([
    { body: { photoUrls: [] } },
  ]);
});

test('a photo removed after the post was sent counts as a later change', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Gallery');
  await pressLabel('Post');
  await pressLabel('Remove photo 1');

  await app.sendResponse(
    POST_REQUEST,
    { ...QUESTION, photoUrls: ['/photos/a.jpg'] },
    201,
  );

  expect(screen.getByText(/What you changed meanwhile/)).toBeOnTheScreen();
});

test('an unavailable photo is uploaded again, once', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Gallery');
  await pressLabel('Post');
  app.photos.uploadFile.mockResolvedValue(buildUploadResponse('/photos/new'));

  await app.sendResponse(POST_REQUEST, PHOTOS_UNAVAILABLE, 400);
  const secondRequest = await app.sendResponse(
    POST_REQUEST,
    PHOTOS_UNAVAILABLE,
    400,
  );

  expect(secondRequest.body.photoUrls).toEqual(['/photos/new']);
  expect(app.getPendingRequests(POST_REQUEST)).toEqual([]);
});

test('the picker is limited to the remaining photo count', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Gallery');
  app.photos.pickPhotos.mockResolvedValue([]);

  await pressLabel('Gallery');

  expect(app.photos.pickPhotos).toHaveBeenLastCalledWith({
    source: 'gallery',
    maxCount: 2,
  });
});

describe('after the camera permission is denied', () => {
  async function renderDeniedCamera() {
    const app = await renderFilledAsk();
    app.photos.pickPhotos.mockRejectedValue(
      new PhotoPickerError('permission_denied'),
    );
    await pressLabel('Camera');
    return app;
  }

  test('a hint links to the system settings', async () => {
    await renderDeniedCamera();

    await pressLabel('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the text still posts', async () => {
    const app = await renderDeniedCamera();

    await pressLabel('Post');

    expect(app.getPendingRequests(POST_REQUEST)).toHaveLength(1);
  });
});
