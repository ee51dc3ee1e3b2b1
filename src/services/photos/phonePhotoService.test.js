import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { phonePhotoService } from './phonePhotoService';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: { dirs: {}, mv: jest.fn(), unlink: jest.fn() },
}));

const ASSET = { uri: 'file:///tmp/a%20b.jpg', type: 'image/jpg', fileSize: 1 };

function pickPhotos(source, maxCount = 3) {
  return phonePhotoService.pickPhotos({ source, maxCount });
}

function startUpload(responsePromise = new Promise(() => {})) {
  const task = Object.assign(responsePromise, {
    uploadProgress: jest.fn(),
    cancel: jest.fn(),
  });
  BlobUtil.fetch.mockReturnValue(task);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = phonePhotoService.uploadFile('a.jpg', {
    uri: 'https://api.example.org/photos',
    headers: { Authorization: 'Bearer token' },
    signal: controller.signal,
    onProgress,
  });
  return { task, controller, onProgress, result };
}

beforeEach(() => {
  jest.clearAllMocks();
  BlobUtil.fs.dirs.DocumentDir = '/documents';
  request.mockResolvedValue(RESULTS.GRANTED);
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
});

describe('pickPhotos', () => {
  test.each([
    ['camera', launchCamera],
    ['gallery', launchImageLibrary],
  ])('has the %s downscale and re-encode', async (source, launchSource) => {
    await pickPhotos(source);

    const [options] = launchSource.mock.lastCall;
    expect(options).toMatchObject({ maxWidth: 1600, maxHeight: 1600 });
    expect(options.quality).toBeLessThan(1);
  });

  test('moves the picked file to the documents directory', async () => {
    const [fileName] = await pickPhotos('gallery');

    expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
      '/tmp/a b.jpg',
      `/documents/${fileName}`,
    );
  });

  test('returns at most maxCount photos', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

    expect(await pickPhotos('gallery', 2)).toHaveLength(2);
  });

  test('leaves no copy behind if an asset has no file', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [ASSET, { ...ASSET, fileSize: undefined }],
    });

    await expect(pickPhotos('gallery')).rejects.toMatchObject({
      code: 'picker_failed',
    });
    expect(BlobUtil.fs.mv).not.toHaveBeenCalled();
  });

  test('returns no photos after a cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await pickPhotos('gallery')).toEqual([]);
  });

  test('requests no permission for the gallery', async () => {
    await pickPhotos('gallery');

    expect(request).not.toHaveBeenCalled();
  });

  test.each([
    ['ios', PERMISSIONS.IOS.CAMERA],
    ['android', PERMISSIONS.ANDROID.CAMERA],
  ])(
    'requests the camera permission of %s',
    async (platform, expectedPermission) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await pickPhotos('camera');

      expect(request).toHaveBeenCalledWith(expectedPermission);
    },
  );

  test.each([
    [RESULTS.DENIED, 'permission_denied'],
    [RESULTS.BLOCKED, 'permission_denied'],
    [RESULTS.UNAVAILABLE, 'camera_unavailable'],
  ])('rejects a %s camera permission with %s', async (status, code) => {
    request.mockResolvedValue(status);

    await expect(pickPhotos('camera')).rejects.toMatchObject({ code });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test.each([
    ['camera_unavailable', 'camera_unavailable'],
    ['others', 'picker_failed'],
  ])('rejects the picker error %s with %s', async (errorCode, code) => {
    launchCamera.mockResolvedValue({ errorCode });

    await expect(pickPhotos('camera')).rejects.toMatchObject({ code });
  });
});

test('getFileUri follows the documents directory when it moves', async () => {
  const [fileName] = await pickPhotos('gallery');
  BlobUtil.fs.dirs.DocumentDir = '/new documents';

  expect(await phonePhotoService.getFileUri(fileName)).toBe(
    `file:///new%20documents/${fileName}`,
  );
});

describe('uploadFile', () => {
  test('sends the file as the multipart field "photo"', () => {
    startUpload();

    expect(BlobUtil.fetch).toHaveBeenCalledWith(
      'POST',
      'https://api.example.org/photos',
      { Authorization: 'Bearer token' },
      [
        {
          name: 'photo',
          filename: 'a.jpg',
          data: 'ReactNativeBlobUtil-file:///documents/a.jpg',
        },
      ],
    );
  });

  test('resolves to the status and text of a refusal', async () => {
    const response = { info: () => ({ status: 400 }), text: () => '{}' };

    const { result } = startUpload(Promise.resolve(response));

    expect(await result).toEqual({ status: 400, data: '{}' });
  });

  test('reports progress as a fraction', () => {
    const { task, onProgress } = startUpload();

    const [reportProgress] = task.uploadProgress.mock.lastCall;
    reportProgress(50, 200);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('cancels the task on abort', () => {
    const { task, controller } = startUpload();

    controller.abort();

    expect(task.cancel).toHaveBeenCalled();
  });
});

test('deleteFile resolves if the file is missing', async () => {
  BlobUtil.fs.unlink.mockRejectedValue(new Error('Failed to delete'));

  await expect(phonePhotoService.deleteFile('a.jpg')).resolves.toBeUndefined();
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/documents/a.jpg');
});
