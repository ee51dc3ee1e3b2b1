import {
  createAccount,
  createLamp,
  createMember,
  createQuestion,
  createReply,
} from '../../support/factories.js';
import { grantLumens } from '../../support/lumens.js';
import {
  applyModeration,
  createModerator,
  createReport,
} from '../../support/moderation.js';
import { createPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/testServer.js';
import { createAiReply } from '../../support/threads.js';
import { createRouteRequest, getRouteName } from './routeRequests.js';

/** True if a successful call to `route` makes its client unusable for another. */
export function changesCallerRole(route) {
  return ['POST /auth/logout', 'POST /me', 'DELETE /me'].includes(
    getRouteName(route),
  );
}

/** Starts a server on which every route has a request that succeeds. */
export async function startRouteFixture() {
  const codesByEmail = new Map();
  const server = await startTestServer({
    environment: { TRUST_PROXY: '1' },
    mailer: {
      sendMail: async ({ to, text }) =>
        codesByEmail.set(to, /\d{6}/.exec(text)[0]),
    },
  });
  const bystander = await createModerator(server);
  const clientsByRole = {};

  const clientFactoriesByRole = {
    guest: () => server.guest,
    newcomer: () => createAccount(server),
    other: () => createMember(server),
    owner: () => createMember(server),
    moderator: () => createModerator(server),
    async suspended() {
      const member = await createMember(server);
      await applyModeration(bystander, 'hide', 'user', member);
      return member;
    },
  };
  for (const [role, createClient] of Object.entries(clientFactoriesByRole)) {
    clientsByRole[role] = await createClient();
  }
  const { owner, other, moderator } = clientsByRole;
  await Promise.all(
    [owner, other, moderator].map(member => grantLumens(server, member, 200)),
  );

  async function createPosts() {
    const photo = await createPhoto(owner);
    const question = await createQuestion(owner, { photoUrls: [photo.url] });
    await createAiReply(server, question);
    // In another thread, since a human reply would end the editing of `question`.
    const otherQuestion = await createQuestion(bystander);
    const parentReply = await createReply(bystander, otherQuestion);
    const reply = await createReply(owner, otherQuestion, {
      replyToId: parentReply.id,
    });
    await createLamp(other, reply);
    await createReport(other, 'reply', reply);
    await createReport(other, 'question', question);
    return { photo, question, reply };
  }
  const sharedPosts = await createPosts();

  /** Returns a client for each of `roles`, and a factory of valid requests. */
  async function prepareRoute(route, roles) {
    const changesPosts =
      route.method !== 'get' &&
      /^\/(questions|replies|moderation)\//.test(route.path);
    const posts = changesPosts ? await createPosts() : sharedPosts;
    return {
      clients: await Promise.all(
        roles.map(role =>
          changesCallerRole(route)
            ? clientFactoriesByRole[role]()
            : clientsByRole[role],
        ),
      ),
      createRequest: client =>
        createRouteRequest(route, {
          ...posts,
          client,
          owner,
          bystander,
          codesByEmail,
        }),
    };
  }

  return { server, prepareRoute, stop: server.stop };
}
