// Sweeps every GET route and every socket event for hidden and deleted content.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { ROUTES } from '../../server/src/routes.js';
import { assertStatus } from '../support/assertions.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import {
  createLamp,
  createMember,
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
} from '../support/factories.js';
import {
  applyModeration,
  createModerator,
  createReport,
} from '../support/moderation.js';
import { createPhoto } from '../support/photos.js';
import { connectMember } from '../support/socketClient.js';
import { startTestServer } from '../support/testServer.js';
import { deleteQuestion, deleteReply } from '../support/threads.js';

const GET_ROUTES = ROUTES.filter(route => route.method === 'get');

const server = await startTestServer();
after(server.stop);

const moderator = await createModerator(server);
const [asker, guide] = await createMembers(server, 2);
const reader = await createMember(server, { interests: ['physics'] });

/** Creates a question and a reply, each with a unique `marker` word in every text field. */
async function createMarkedThread(markerSuffix) {
  const questionMarker = `quokka${markerSuffix}`;
  const question = await createQuestion(asker, {
    title: `${questionMarker} in the title`,
    body: `${questionMarker} in the body of the question`,
    familiarWith: [questionMarker],
    photoUrls: [(await createPhoto(asker)).url],
  });
  assertStatus(await reader.put(`/questions/${question.id}/follow`), 204);
  const socket = await connectMember(reader, question);

  const replyMarker = `wombat${markerSuffix}`;
  const reply = await createReply(guide, question, {
    analogyLead: replyMarker,
    body: `${replyMarker} in the body`,
    pairs: [{ idea: replyMarker, familiar: replyMarker }],
    analogyLimit: replyMarker,
    photoUrls: [(await createPhoto(guide)).url],
  });
  const quotingReply = await createReply(moderator, question, {
    replyToId: reply.id,
  });
  for (const postedReply of [reply, quotingReply]) {
    await socket.waitForMessage('notification.created');
    await createLamp(reader, postedReply);
    await socket.waitForMessage('lamp.changed');
  }
  await createReport(reader, 'question', question);
  await createReport(reader, 'reply', reply);
  return {
    question: { ...question, marker: questionMarker },
    reply: { ...reply, marker: replyMarker },
    quotingReply,
    socket,
  };
}

/** Combines a route with each of the thread's ids and each parameter that it accepts. */
function buildRequestPaths(route, { question, reply }) {
  const photoIds = [question, reply].map(post =>
    post.photoUrls[0].split('/').pop(),
  );
  const ids = [question.id, reply.id, asker.id, guide.id, ...photoIds];
  const queryStrings = [
    ['q', question.marker],
    ['q', reply.marker],
    ['title', question.title],
    ['filter', 'unanswered'],
    ['filter', 'subjects'],
    ['subject', question.subject],
    ['through', reply.id],
    ['state', 'hidden'],
  ]
    .filter(([name]) => route.query?.shape[name])
    .map(parameter => `?${new URLSearchParams([parameter])}`);
  const paths = new Set(ids.map(id => route.path.replace(/:\w+/g, id)));
  return [...paths].flatMap(path => [
    path,
    ...queryStrings.map(query => path + query),
  ]);
}

/** Returns `{ routePath, status, body }` for every request by each of `viewers`. */
async function sweepRoutes(viewers, thread) {
  const results = [];
  for (const route of GET_ROUTES) {
    const responses = await Promise.all(
      buildRequestPaths(route, thread).flatMap(path =>
        viewers.map(viewer => viewer.get(path)),
      ),
    );
    results.push(
      ...responses.map(({ status, body }) => ({
        routePath: route.path,
        status,
        body,
      })),
    );
  }
  return results;
}

/** Publishes the thread's events again, as if a slow process delivered them only now. */
async function republishEvents({ question, reply, quotingReply, socket }) {
  const { items: notifications } = await fetchBody(
    reader,
    '/notifications?limit=2',
  );
  const questionId = question.id;
  const replyEvents = [reply, quotingReply].map(({ id }) => ({
    type: 'reply.created',
    questionId,
    replyId: id,
  }));
  // These are always delivered, and a thread's events arrive in order.
  const finalEvents = [
    { type: 'lamp.changed', questionId, replyId: quotingReply.id },
    ...notifications.map(({ id }) => ({
      type: 'notification.created',
      memberId: reader.id,
      notificationId: id,
    })),
  ];
  await server.database.runTransaction(transaction => {
    [...replyEvents, ...finalEvents].forEach(event =>
      transaction.publishAfterCommit(event),
    );
  });
  for (const { type } of finalEvents) {
    await socket.waitForMessage(type);
  }
}

/** Returns the `values` whose JSON contains the text or the photo of one of `posts`. */
function findLeaks(values, posts) {
  const fragments = posts.flatMap(post => [post.marker, ...post.photoUrls]);
  return values.filter(value =>
    fragments.some(fragment => JSON.stringify(value).includes(fragment)),
  );
}

describe('the sweep of a visible thread', () => {
  let thread, results;

  before(async () => {
    thread = await createMarkedThread('visible');
    results = await sweepRoutes([reader, moderator], thread);
  });

  it('gets a successful response from every GET route', () => {
    const unreachedRoutes = GET_ROUTES.filter(
      ({ path }) =>
        !results.some(
          result => result.routePath === path && result.status === 200,
        ),
    );
    assert.deepEqual(
      unreachedRoutes.map(route => route.path),
      [],
    );
  });

  it('detects the content on the routes that show it', () => {
    const leaks = findLeaks(results, [thread.question, thread.reply]);
    assert.deepEqual(
      new Set(leaks.map(leak => leak.routePath)),
      new Set([
        '/me/lit',
        '/moderation/queue',
        '/notifications',
        '/questions',
        '/questions/:id',
        '/questions/:id/replies',
        '/questions/similar',
        '/users/:id/answers',
        '/users/:id/questions',
      ]),
    );
  });

  it('detects the content in the events that carry it', () => {
    const leaks = findLeaks(thread.socket.messages, [thread.reply]);
    assert.deepEqual(
      new Set(leaks.map(leak => leak.type)),
      new Set(['notification.created', 'reply.created']),
    );
  });
});

const SCENARIOS = [
  {
    description: 'a hidden question and its replies',
    removeContent: ({ question }) =>
      applyModeration(moderator, 'hide', 'question', question),
    getRemovedPosts: ({ question, reply }) => [question, reply],
    viewers: [reader, guide],
  },
  {
    description: 'a hidden reply',
    removeContent: ({ reply }) =>
      applyModeration(moderator, 'hide', 'reply', reply),
    getRemovedPosts: ({ reply }) => [reply],
    viewers: [reader, asker],
  },
  {
    description: 'a deleted question',
    removeContent: ({ question }) => deleteQuestion(asker, question),
    getRemovedPosts: ({ question }) => [question],
    viewers: [reader, asker, guide, moderator],
  },
  {
    description: 'a deleted reply',
    removeContent: ({ reply }) => deleteReply(guide, reply),
    getRemovedPosts: ({ reply }) => [reply],
    viewers: [reader, asker, guide, moderator],
  },
];

for (const [index, scenario] of SCENARIOS.entries()) {
  describe(scenario.description, () => {
    let thread, removedPosts, earlierEventCount;

    before(async () => {
      thread = await createMarkedThread(index);
      removedPosts = scenario.getRemovedPosts(thread);
      earlierEventCount = thread.socket.messages.length;
      await scenario.removeContent(thread);
    });

    it('appears in no GET response', async () => {
      const results = await sweepRoutes(scenario.viewers, thread);
      assert.deepEqual(findLeaks(results, removedPosts), []);
    });

    it('appears in no socket event after its removal', async () => {
      await republishEvents(thread);
      const laterEvents = thread.socket.messages.slice(earlierEventCount);
      assert.deepEqual(findLeaks(laterEvents, removedPosts), []);
    });

    it('matches no search', async () => {
      for (const { marker } of removedPosts) {
        assert.deepEqual(
          (await fetchBody(reader, `/questions?q=${marker}`)).items,
          [],
        );
      }
    });

    it('has no photo that is served', async () => {
      const photoPaths = removedPosts.flatMap(({ photoUrls: [url] }) => [
        url,
        `${url}?size=thumb`,
      ]);
      for (const viewer of scenario.viewers) {
        for (const path of photoPaths) {
          assertStatus(await viewer.get(path), 404);
        }
      }
    });
  });
}

describe('deleted text', () => {
  it('remains in no table, even if a report quoted it', async () => {
    const { question, reply } = await createMarkedThread('erased');
    await createReport(asker, 'reply', reply, reply.body);
    await deleteReply(guide, reply);
    await deleteQuestion(asker, question);
    assert.deepEqual(
      await findTablesContaining(server, [question.marker, reply.marker]),
      [],
    );
  });
});
