import { createApi, REQUEST_TIMEOUT_MS } from '../api/createApi';
import { uploadPhoto } from './uploadPhoto';

/** Starts an upload whose transfer the test controls. */
async function startUpload() {
  const onUnauthenticated = jest.fn();
  const api = createApi({ baseUrl: 'https://api.example.org' });
  api.setAuthHandlers({ getToken: () => 'token', onUnauthenticated });
  let transfer;
  const photos = {
    uploadFile: (_fileName, request) =>
      new Promise(resolve => {
        transfer = { ...request, sendResponse: resolve };
      }),
  };
  const result = uploadPhoto({ api, photos }, 'a.jpg', {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { result, transfer, onUnauthenticated };
}

beforeEach(() => jest.useFakeTimers());

test('adds the server’s address and the token', async () => {
  const { transfer } = await startUpload();

  expect(transfer).toMatchObject({
    uri: 'https://api.example.org/photos',
    headers: { Authorization: 'Bearer token' },
  });
});

test('aborts after the timeout without progress', async () => {
  const { transfer } = await startUpload();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(transfer.signal.aborted).toBe(true);
});

test('continues past the timeout while there is progress', async () => {
  const { transfer } = await startUpload();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  transfer.onProgress(0.5);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);

  expect(transfer.signal.aborted).toBe(false);
});

test('waits longer for the response once the whole file is buffered', async () => {
  const { transfer } = await startUpload();

  transfer.onProgress(1);
  jest.advanceTimersByTime(2 * REQUEST_TIMEOUT_MS);

  expect(transfer.signal.aborted).toBe(false);
});

test('a 401 response ends the session', async () => {
  const { result, transfer, onUnauthenticated } = await startUpload();

  transfer.sendResponse({
    status: 401,
    data: '{"error":{"code":"unauthenticated"}}',
  });

  await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onUnauthenticated).toHaveBeenCalled();
});

test('a proxy’s HTML 413 response becomes payload_too_large', async () => {
  const { result, transfer } = await startUpload();

  transfer.sendResponse({ status: 413, data: '<h1>Too large</h1>' });

  await expect(result).rejects.toMatchObject({ code: 'payload_too_large' });
});
