import axios from 'axios';
import { ApiError } from '../../server/src/errors.js';
import { parseInput } from '../../server/src/http/input.js';
import { matchRoute } from '../support/matchRoute.js';
import { FAKE_ROUTES } from './routes/index.js';

/** Returns an axios adapter that answers each request from FAKE_ROUTES. */
export function createAdapter(context) {
  return async function sendRequest(config) {
    const { status, result } = await handleRequest(context, config).catch(
      presentError,
    );
    const headers = { date: context.clock.now().toUTCString() };
    return { status, headers, data: JSON.stringify(result) ?? '', config };
  };
}

async function handleRequest(context, { method, url, params, headers, data }) {
  const [path, queryString] = axios.getUri({ url, params }).split('?');
  const { route, pathParams } = matchRoute(FAKE_ROUTES, method, path);
  const token = headers.get('Authorization')?.replace('Bearer ', '');
  const account = context.accountsByToken.get(token);
  assertAccess(route, account);

  const { query, body } = parseInput(route, {
    query: Object.fromEntries(new URLSearchParams(queryString)),
    body: typeof data === 'string' ? JSON.parse(data) : undefined,
  });
  const result = await route.handle(context, {
    token,
    account,
    viewer: account?.member,
    params: pathParams,
    query,
    body,
    formData: data,
  });
  return { status: route.status ?? 200, result };
}

/** `access` is 'public', 'account' (has a valid token) or 'member' (is onboarded). */
function assertAccess({ access = 'member' }, account) {
  if (access !== 'public' && !account) {
    throw new ApiError('unauthenticated');
  }
  if (access === 'member' && !account.member) {
    throw new ApiError('onboarding_required');
  }
}

function presentError(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  const { status, code, message, fields } = error;
  return {
    status,
    result: { error: { code, message: message || code, fields } },
  };
}
