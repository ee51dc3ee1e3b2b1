import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import fc from 'fast-check';
import { ROUTES } from '../../server/src/routes.js';
import { textArbitrary } from '../support/arbitraries.js';
import { createMember } from '../support/factories.js';
import { connectMember, openSocket } from '../support/socketClient.js';
import {
  changesCallerRole,
  startRouteFixture,
} from './support/routeFixture.js';
import { getRouteName, sendRouteRequest } from './support/routeRequests.js';

const RUN_COUNT_PER_INPUT = 8;
const BOUNDARY_STRINGS = [
  '',
  '0',
  '1',
  '-1',
  '1e400',
  '999999999999999999',
  '9223372036854775808',
  '__proto__',
  '\0',
  '\uD83D',
];

const stringArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...BOUNDARY_STRINGS),
);
const valueArbitrary = fc.oneof(
  { arbitrary: stringArbitrary, weight: 3 },
  fc.array(stringArbitrary, { maxLength: 3 }),
  fc.array(fc.record({ idea: stringArbitrary, familiar: stringArbitrary }), {
    maxLength: 2,
  }),
  fc.jsonValue({ maxDepth: 2 }),
);
const pathSegmentArbitrary = fc.oneof(
  stringArbitrary.map(text => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom('%', '%FF', '999999'),
);
const headerArbitrary = fc.oneof(
  fc.string(),
  fc.string().map(text => `Bearer ${text}`),
);
const rawBodyArbitrary = fc.record({
  bytes: fc.oneof(fc.uint8Array(), fc.json()),
  headers: fc.record(
    {
      'Content-Type': fc.constantFrom(
        'application/json',
        'application/json; charset=latin1',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
        'text/plain',
        ';',
      ),
      'Content-Encoding': fc.constantFrom('identity', 'gzip', 'br', 'unknown'),
    },
    { requiredKeys: ['Content-Type'] },
  ),
});

const ARBITRARY_BY_PART = {
  params: pathSegmentArbitrary,
  query: stringArbitrary,
  headers: headerArbitrary,
  body: valueArbitrary,
};

// Shared code reads these headers, so one route covers each.
const UNDECLARED_HEADERS_BY_ROUTE = {
  'GET /me': ['Authorization'],
  'GET /terms': ['Accept-Language'],
  'POST /auth/login': ['X-Forwarded-For'],
};

const fixture = await startRouteFixture();
after(fixture.stop);

function getAuthorizedRole(route) {
  if (getRouteName(route) === 'POST /me') {
    return 'newcomer';
  }
  return /^\/moderation|\/lamp$/.test(route.path) ? 'moderator' : 'owner';
}

/** Lists the `[part, name]` of every input that `route` reads. */
function listInputs(route) {
  const declaredInputs = Object.keys(ARBITRARY_BY_PART).flatMap(part =>
    Object.keys(route[part]?.shape ?? {}).map(name => [part, name]),
  );
  const headerNames = UNDECLARED_HEADERS_BY_ROUTE[getRouteName(route)] ?? [];
  return [...declaredInputs, ...headerNames.map(name => ['headers', name])];
}

for (const [routeIndex, route] of ROUTES.entries()) {
  describe(getRouteName(route), () => {
    let client, validRequest;

    async function prepareRequest() {
      const { clients, createRequest } = await fixture.prepareRoute(route, [
        getAuthorizedRole(route),
      ]);
      [client] = clients;
      validRequest = await createRequest(client);
    }

    function assertNoServerError(arbitrary, seed, createOverrides) {
      const property = fc.asyncProperty(arbitrary, async value => {
        const { status } = await sendRouteRequest(client, route, {
          ...validRequest,
          ...createOverrides(value),
        });
        assert.ok(status < 500, `Status ${status}`);
        if (status < 400 && changesCallerRole(route)) {
          await prepareRequest();
        }
      });
      return fc.assert(property, { seed, numRuns: RUN_COUNT_PER_INPUT });
    }

    before(prepareRequest);

    for (const [inputIndex, [part, name]] of listInputs(route).entries()) {
      it(`answers any ${part}.${name} without a server error`, () =>
        assertNoServerError(
          ARBITRARY_BY_PART[part],
          routeIndex * 100 + inputIndex,
          value => ({
            [part]: { ...validRequest[part], [name]: value },
          }),
        ));
    }

    if (route.body) {
      it('answers any bytes without a server error', () =>
        assertNoServerError(
          rawBodyArbitrary,
          routeIndex,
          ({ bytes, headers }) => ({ headers, body: new Blob([bytes]) }),
        ));
    }
  });
}

describe('the socket', () => {
  const messageArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc
      .record({
        type: fc.constantFrom(
          'auth',
          'subscribe',
          'unsubscribe',
          'constructor',
        ),
        token: valueArbitrary,
        questionId: valueArbitrary,
      })
      .map(message => JSON.stringify(message)),
  );

  it('treats any first message without a valid token as unauthenticated', async () => {
    const property = fc.asyncProperty(messageArbitrary, async message => {
      const client = await openSocket(fixture.server.url);
      client.socket.send(message);
      assert.equal(
        await client.waitForClose(),
        SOCKET_CLOSE_CODES.unauthenticated,
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('stays open after any later message', async () => {
    const client = await connectMember(await createMember(fixture.server));
    const property = fc.asyncProperty(messageArbitrary, async message => {
      client.socket.send(message);
      client.sendMessage({ type: 'ping' });
      assert.deepEqual(await client.waitForMessage('pong'), { type: 'pong' });
    });
    await fc.assert(property, { seed: 1, numRuns: 90, endOnFailure: true });
  });
});
