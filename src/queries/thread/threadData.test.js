import fc from 'fast-check';
import {
  buildReply,
  buildThreadResponse,
} from '../../../test/app/thread/builders';
import {
  addReply,
  appendPage,
  createThread,
  getLatestId,
  updateReply,
} from './threadData';

function buildResponse(replyIds, nextCursor = null) {
  return buildThreadResponse(
    replyIds.map(id => buildReply(id)),
    { nextCursor },
  );
}

function getReplyIds(thread) {
  return thread.replies.map(reply => reply.id);
}

test('ids compare as integers of any size', () => {
  expect(getLatestId(['9', '9007199254740993', '9007199254740992'])).toBe(
    '9007199254740993',
  );
});

test('reply events in any order, with repeats, give each reply once in id order', () => {
  const replyIds = ['9', '10', '11', '100'];
  const eventIds = [...replyIds, ...replyIds];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(eventIds, { minLength: eventIds.length }),
      ids => {
        const thread = ids
          .map(id => buildReply(id))
          .reduce(addReply, createThread(buildResponse([])));

        expect(getReplyIds(thread)).toEqual(replyIds);
        expect(thread.question.replyCount).toBe(replyIds.length);
      },
    ),
    { seed: 1 },
  );
});

test('lamp events in any order end at the count of the highest lampVersion', () => {
  const events = [1, 2, 3, 2].map((lampCount, index) => ({
    lampCount,
    lampVersion: index + 1,
  }));
  fc.assert(
    fc.property(
      fc.shuffledSubarray(events, { minLength: events.length }),
      shuffledEvents => {
        const thread = shuffledEvents.reduce(
          (result, event) => updateReply(result, '1', event),
          createThread(buildResponse(['1'])),
        );

        expect(thread.replies[0]).toMatchObject({
          lampCount: 2,
          lampVersion: 4,
        });
      },
    ),
    { seed: 1 },
  );
});

test('a late reply event does not undo an edit', () => {
  const thread = createThread(
    buildThreadResponse([buildReply('1', { body: 'Edited text' })]),
  );

  expect(addReply(thread, buildReply('1')).replies[0].body).toBe('Edited text');
});

test('a late reply event does not bring back a deleted reply', () => {
  const thread = createThread(
    buildResponse(['1']),
    createThread(buildResponse(['1', '2'])),
  );

  expect(getReplyIds(addReply(thread, buildReply('2')))).toEqual(['1']);
});

test('a live reply adds its lead', () => {
  const thread = addReply(
    createThread(buildResponse([])),
    buildReply('1', { analogyLead: 'a hose' }),
  );

  expect(thread.leads).toEqual([{ replyId: '1', lead: 'a hose', isAi: false }]);
});

test('a reply past the loaded pages is new but not listed', () => {
  const thread = addReply(
    createThread(buildResponse(['1'], '1')),
    buildReply('90'),
  );

  expect(getReplyIds(thread)).toEqual(['1']);
  expect(thread.newReplyIds).toEqual(['90']);
});

test('a refetch marks replies that were missed as new', () => {
  const thread = createThread(
    buildResponse(['1', '2']),
    createThread(buildResponse(['1'])),
  );

  expect(thread.newReplyIds).toEqual(['2']);
});

test('a deleted reply is no longer new', () => {
  const previous = addReply(
    createThread(buildResponse(['1'])),
    buildReply('2'),
  );

  expect(createThread(buildResponse(['1']), previous).newReplyIds).toEqual([]);
});

test('an overlapping page adds only its later replies', () => {
  const page = { items: buildResponse(['2', '3']).replies, nextCursor: null };

  const thread = appendPage(createThread(buildResponse(['1', '2'], '2')), page);

  expect(getReplyIds(thread)).toEqual(['1', '2', '3']);
});

test('the last page adds leads that were posted after the first load', () => {
  const page = {
    items: [buildReply('2', { analogyLead: 'a hose' })],
    nextCursor: null,
  };

  const thread = appendPage(createThread(buildResponse(['1'], '1')), page);

  expect(thread.leads).toMatchObject([{ replyId: '2' }]);
});

test('a late page does not move nextCursor back', () => {
  const page = { items: [buildReply('2')], nextCursor: '2' };

  expect(
    appendPage(createThread(buildResponse(['1', '2', '3'])), page).nextCursor,
  ).toBeNull();
});
