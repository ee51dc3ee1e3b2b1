import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { ROUTES } from '../../server/src/routes.js';
import { assertMatchesOpenApi } from './support/openApi.js';
import { startRouteFixture } from './support/routeFixture.js';
import { getRouteName, sendRouteRequest } from './support/routeRequests.js';

/** The order of each row's statuses. `newcomer` has not completed onboarding. */
const ROLES = ['guest', 'newcomer', 'suspended', 'other', 'moderator', 'owner'];

const allowAnyone = status => [status, status, status, status, status, status];
const allowAccounts = status => [401, status, status, status, status, status];
const allowMembers = status => [401, 403, status, status, status, status];
const allowWriters = status => [401, 403, 403, status, status, status];
const allowModerator = status => [401, 403, 403, 403, status, 403];
const allowOwner = status => [401, 403, 403, 403, 403, status];

/** Who may call each route, on posts of `owner`. */
const STATUSES_BY_ROUTE = {
  'GET /health': allowAnyone(200),
  'GET /terms': allowAnyone(200),
  'GET /privacy': allowAnyone(200),
  'GET /contact': allowAnyone(200),

  'POST /auth/signup': allowAnyone(201),
  'POST /auth/login': allowAnyone(200),
  'POST /auth/magic/request': allowAnyone(202),
  'POST /auth/magic/verify': allowAnyone(200),
  'POST /auth/logout': allowAccounts(204),

  'POST /me': [401, 201, 409, 409, 409, 409],
  'GET /me': allowMembers(200),
  'PATCH /me': allowMembers(200),
  'DELETE /me': allowAccounts(204),
  'PUT /me/password': allowAccounts(204),
  'GET /me/lit': allowMembers(200),
  'GET /me/lumens': allowMembers(200),
  'GET /me/blocks': allowMembers(200),
  'PUT /me/blocks/:userId': allowMembers(204),
  'DELETE /me/blocks/:userId': allowMembers(204),
  'GET /users/:id': allowMembers(200),
  'GET /users/:id/questions': allowMembers(200),
  'GET /users/:id/answers': allowMembers(200),

  'GET /questions': allowMembers(200),
  'GET /questions/similar': allowMembers(200),
  'POST /questions': allowWriters(201),
  'GET /questions/:id': allowMembers(200),
  'PUT /questions/:id': allowOwner(200),
  'DELETE /questions/:id': allowOwner(204),
  'PUT /questions/:id/follow': allowMembers(204),
  'DELETE /questions/:id/follow': allowMembers(204),

  'GET /questions/:id/replies': allowMembers(200),
  'POST /questions/:id/replies': allowWriters(201),
  'PUT /replies/:id': allowOwner(200),
  'DELETE /replies/:id': allowOwner(204),
  'POST /replies/:id/lamp': [401, 403, 403, 200, 200, 403],
  'DELETE /replies/:id/lamp': [401, 403, 403, 200, 200, 403],

  'POST /photos': allowWriters(201),
  'GET /photos/:id': allowMembers(200),
  'GET /notifications': allowMembers(200),
  'POST /notifications/read': allowMembers(204),
  'GET /weekly': allowMembers(200),
  'GET /titles': allowMembers(200),
  'POST /titles/:id/buy': allowWriters(200),
  'POST /titles/:id/equip': allowWriters(200),

  'POST /reports': allowWriters(201),
  'GET /moderation/queue': allowModerator(200),
  'POST /moderation/:targetType/:targetId/hide': allowModerator(204),
  'POST /moderation/:targetType/:targetId/dismiss': allowModerator(204),
  'POST /moderation/:targetType/:targetId/restore': allowModerator(204),
};

const fixture = await startRouteFixture();
after(fixture.stop);

it('has a row for exactly the routes that the server serves', () => {
  assert.deepEqual(
    Object.keys(STATUSES_BY_ROUTE).sort(),
    ROUTES.map(getRouteName).sort(),
  );
});

for (const route of ROUTES) {
  describe(getRouteName(route), () => {
    const responses = [];

    before(async () => {
      const { clients, createRequest } = await fixture.prepareRoute(
        route,
        ROLES,
      );
      for (const client of clients) {
        responses.push(
          await sendRouteRequest(client, route, await createRequest(client)),
        );
      }
    });

    it('gives each role the status of its row', () => {
      assert.deepEqual(
        responses.map(response => response.status),
        STATUSES_BY_ROUTE[getRouteName(route)],
      );
    });

    it('responds as the OpenAPI document says', () => {
      responses.forEach(response => assertMatchesOpenApi(route, response));
    });
  });
}
