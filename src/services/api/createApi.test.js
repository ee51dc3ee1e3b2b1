import { HOUR_MS } from '@lamplike/rules';
import { onlineManager } from '@tanstack/react-query';
import { createApi, REQUEST_TIMEOUT_MS } from './createApi';

const UNAUTHENTICATED_RESPONSE = {
  status: 401,
  data: { error: { code: 'unauthenticated' } },
};

function createTestApi(response) {
  const adapter = jest.fn(async () => ({ status: 200, ...response }));
  const api = createApi({ baseUrl: 'http://127.0.0.1', adapter });
  const authHandlers = {
    getToken: jest.fn(() => 'token'),
    onUnauthenticated: jest.fn(),
  };
  api.setAuthHandlers(authHandlers);
  return { api, adapter, ...authHandlers };
}

afterEach(() => onlineManager.setOnline(true));

test('sends the bearer token along with the headers of the call', async () => {
  const { api, adapter } = createTestApi();

  await api.post('/questions', {}, { headers: { 'Idempotency-Key': 'key' } });

  expect(adapter.mock.lastCall[0].headers).toMatchObject({
    Authorization: 'Bearer token',
    'Idempotency-Key': 'key',
  });
});

test('rejects a refusal with its code, fields and id', async () => {
  const error = { code: 'already_posted', id: '7', fields: { title: 'taken' } };
  const { api } = createTestApi({ status: 409, data: { error } });

  await expect(api.post('/questions')).rejects.toMatchObject({
    ...error,
    status: 409,
    isRefusal: true,
  });
});

test.each([
  {
    isOnline: false,
    axiosCode: 'ERR_NETWORK',
    code: 'offline',
    isUnconfirmed: false,
  },
  {
    isOnline: true,
    axiosCode: 'ERR_NETWORK',
    code: 'unreachable',
    isUnconfirmed: true,
  },
  {
    isOnline: true,
    axiosCode: 'ETIMEDOUT',
    code: 'timeout',
    isUnconfirmed: true,
  },
])(
  'maps $axiosCode to $code when isOnline is $isOnline',
  async ({ isOnline, axiosCode, ...expected }) => {
    const { api, adapter } = createTestApi();
    adapter.mockRejectedValue({ code: axiosCode });
    onlineManager.setOnline(isOnline);

    await expect(api.post('/questions')).rejects.toMatchObject(expected);
  },
);

test('a network error after REQUEST_TIMEOUT_MS is a timeout', async () => {
  jest.useFakeTimers();
  const { api, adapter } = createTestApi();
  adapter.mockRejectedValue({ code: 'ERR_NETWORK' });

  const request = api.get('/questions');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('a request is unconfirmed if the network drops after it was sent', async () => {
  const { api, adapter } = createTestApi();
  adapter.mockRejectedValue({ code: 'ERR_NETWORK' });

  const request = api.post('/questions');
  onlineManager.setOnline(false);

  await expect(request).rejects.toMatchObject({ isUnconfirmed: true });
});

test("a proxy's error page leaves the request unconfirmed", async () => {
  const { api } = createTestApi({ status: 504, data: '<html>' });

  await expect(api.post('/questions')).rejects.toMatchObject({
    isUnconfirmed: true,
  });
});

test('reports that the current token has ended', async () => {
  const { api, onUnauthenticated } = createTestApi(UNAUTHENTICATED_RESPONSE);

  await expect(api.get('/me')).rejects.toThrow();

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

test('ignores a late 401 for a previous token', async () => {
  const { api, getToken, onUnauthenticated } = createTestApi(
    UNAUTHENTICATED_RESPONSE,
  );

  const request = api.get('/me');
  getToken.mockReturnValue('next token');
  await expect(request).rejects.toThrow();

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test.each([HOUR_MS, -HOUR_MS])(
  "keeps server time when the phone's clock is %d ms off",
  async skewMs => {
    const date = 'Sat, 09 Jan 2027 12:00:00 GMT';
    jest.useFakeTimers({ now: Date.parse(date) + skewMs });
    const { api } = createTestApi({ headers: { date } });

    await api.get('/me');
    jest.advanceTimersByTime(5000);

    expect(new Date(api.getServerNow()).toUTCString()).toBe(
      'Sat, 09 Jan 2027 12:00:05 GMT',
    );
  },
);
