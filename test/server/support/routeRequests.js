import {
  createUniqueEmail,
  TEST_PASSWORD,
  VALID_QUESTION,
  VALID_REPLY,
} from '../../support/factories.js';
import { createBlankImage } from '../../support/photos.js';

async function createPhotoForm() {
  const form = new FormData();
  form.append(
    'photo',
    new Blob([await createBlankImage(4, 4).png().toBuffer()]),
  );
  return form;
}

async function createCodeVerification({ client, codesByEmail }) {
  const email = createUniqueEmail();
  await client.post('/auth/magic/request', { email });
  return { email, code: codesByEmail.get(email) };
}

const BODY_FACTORIES = {
  'POST /auth/signup': () => ({
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
  }),
  'POST /auth/login': ({ bystander }) => ({
    email: bystander.email,
    password: TEST_PASSWORD,
  }),
  'POST /auth/magic/request': () => ({ email: createUniqueEmail() }),
  'POST /auth/magic/verify': createCodeVerification,
  'POST /me': () => ({
    nickname: createUniqueEmail().split('@')[0],
    timezone: 'UTC',
  }),
  'PATCH /me': () => ({ timezone: 'Asia/Seoul' }),
  'DELETE /me': ({ client }) => ({ nickname: client.nickname }),
  'PUT /me/password': () => ({
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
  }),
  'POST /questions': () => VALID_QUESTION,
  'PUT /questions/:id': () => VALID_QUESTION,
  'POST /questions/:id/replies': () => VALID_REPLY,
  'PUT /replies/:id': () => VALID_REPLY,
  'POST /photos': createPhotoForm,
  'POST /reports': ({ bystander }) => ({
    targetType: 'user',
    targetId: bystander.id,
    reason: 'Spam',
  }),
};

function getPathParams(route, { question, reply, photo, owner, bystander }) {
  const paramsByResource = {
    me: { userId: bystander.id },
    moderation: { targetType: 'reply', targetId: reply.id },
    photos: { id: photo.url.split('/').pop() },
    questions: { id: question.id },
    replies: { id: reply.id },
    titles: {
      id: route.path.endsWith('/buy') ? 'friendly-firefly' : 'guide-seed',
    },
    users: { id: owner.id },
  };
  return paramsByResource[route.path.split('/')[1]];
}

export function getRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** Returns the `{ params, query, body }` of a valid request to `route`. */
export async function createRouteRequest(route, context) {
  return {
    params: getPathParams(route, context),
    query: route.query?.shape.title && { title: VALID_QUESTION.title },
    body: await BODY_FACTORIES[getRouteName(route)]?.(context),
  };
}

export function sendRouteRequest(
  client,
  route,
  { params, query, headers, body },
) {
  const path = route.path.replace(/:(\w+)/g, (match, name) => params[name]);
  return client.sendRequest(
    route.method.toUpperCase(),
    `${path}?${new URLSearchParams(query)}`,
    body,
    headers,
  );
}
