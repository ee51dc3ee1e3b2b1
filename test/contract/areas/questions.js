import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@lamplike/rules';
import {
  assertError,
  assertFieldErrors,
  assertProperties,
  assertStatus,
} from '../../support/assertions.js';
import {
  createLamp,
  createMember,
  createQuestion,
  fetchBody,
  VALID_QUESTION,
} from '../../support/factories.js';
import {
  createBlankImage,
  createPhoto,
  sendPhoto,
} from '../../support/photos.js';
import {
  createThread,
  deleteQuestion,
  fetchIds,
  fetchThread,
  getIds,
} from '../../support/threads.js';
import { buildExpectedMember } from '../support/expectedMember.js';

const EDITED_QUESTION = {
  ...VALID_QUESTION,
  title: 'What does a resistor resist?',
};

function sendEdit(member, question) {
  return member.put(`/questions/${question.id}`, EDITED_QUESTION);
}

export function defineQuestionTests(server) {
  test('a new question is open, with the AI guide due in 10 minutes', async () => {
    const asker = await createMember(server);

    const question = await createQuestion(asker, {
      familiarWith: [' baking '],
    });

    assertProperties(question, {
      ...VALID_QUESTION,
      author: buildExpectedMember(asker),
      familiarWith: ['baking'],
      status: 'open',
      aiStatus: 'scheduled',
      aiDueAt: new Date(
        Date.parse(question.createdAt) + 10 * MINUTE_MS,
      ).toISOString(),
      replyCount: 0,
      hasReceivedHumanReply: false,
      following: false,
      editedAt: null,
    });
  });

  test('asking names each invalid field', async () => {
    const asker = await createMember(server);

    assertFieldErrors(
      await asker.post('/questions', { title: 'Volts', body: '\n\n' }),
      {
        title: 'too_short',
        body: 'required',
        subject: 'required',
      },
    );
  });

  test('an unknown or malformed id is not found', async () => {
    const member = await createMember(server);

    assertError(await member.get('/questions/999999'), 404, 'not_found');
    assertError(await member.get('/questions/abc'), 404, 'not_found');
  });

  test('the Feed pages from the newest question', async () => {
    const asker = await createMember(server);
    const olderQuestion = await createQuestion(asker, { subject: 'arts' });
    const newerQuestion = await createQuestion(asker, { subject: 'arts' });
    const path = '/questions?subject=arts&limit=1';

    const firstPage = await fetchBody(asker, path);
    const lastPage = await fetchBody(
      asker,
      `${path}&cursor=${firstPage.nextCursor}`,
    );

    assert.deepEqual(getIds(firstPage.items), [newerQuestion.id]);
    assert.deepEqual(getIds(lastPage.items), [olderQuestion.id]);
    assert.equal(lastPage.nextCursor, null);
  });

  test('the unanswered filter omits a question whose reply has a lamp', async () => {
    const { asker, question, reply } = await createThread(server);
    const path = '/questions?filter=unanswered';
    assert.ok((await fetchIds(asker, path)).includes(question.id));

    await createLamp(asker, reply);

    assert.ok(!(await fetchIds(asker, path)).includes(question.id));
  });

  test("the subjects filter lists only the viewer's interests", async () => {
    const member = await createMember(server, { interests: ['history'] });
    const historyQuestion = await createQuestion(member, {
      subject: 'history',
    });
    await createQuestion(member, { subject: 'math' });

    assert.deepEqual(await fetchIds(member, '/questions?filter=subjects'), [
      historyQuestion.id,
    ]);
  });

  test('an edit replaces the content', async () => {
    const asker = await createMember(server);
    const question = await createQuestion(asker, { familiarWith: ['baking'] });

    const editedQuestion = assertStatus(await sendEdit(asker, question), 200);

    assertProperties(editedQuestion, { ...EDITED_QUESTION, familiarWith: [] });
    assert.notEqual(editedQuestion.editedAt, null);
  });

  test('an edit after 30 minutes is refused', async () => {
    const asker = await createMember(server);
    const question = await createQuestion(asker);
    server.clock.advanceBy(30 * MINUTE_MS);

    assertError(await sendEdit(asker, question), 403, 'edit_window_closed');
  });

  test('only its author changes a question', async () => {
    const { reader, question } = await createThread(server);

    assertError(await sendEdit(reader, question), 403, 'forbidden');
    assertError(
      await reader.delete(`/questions/${question.id}`),
      403,
      'forbidden',
    );
  });

  test('a deleted question without replies is not found', async () => {
    const asker = await createMember(server);
    const question = await createQuestion(asker);

    await deleteQuestion(asker, question);

    assertError(await asker.get(`/questions/${question.id}`), 404, 'not_found');
  });

  test('a deleted question with replies becomes a placeholder', async () => {
    const { asker, question, reply } = await createThread(server);

    await deleteQuestion(asker, question);

    const thread = await fetchThread(asker, question);
    assertProperties(thread.question, {
      status: 'deleted',
      author: null,
      title: '[deleted]',
      body: '[deleted]',
    });
    assert.deepEqual(thread.replies, [reply]);
  });

  test('an uploaded photo can be attached', async () => {
    const asker = await createMember(server);

    const photo = await createPhoto(asker);
    const question = await createQuestion(asker, { photoUrls: [photo.url] });

    assertProperties(photo, { width: 40, height: 30 });
    assert.deepEqual(question.photoUrls, [photo.url]);
  });

  test('a GIF upload is refused', async () => {
    const asker = await createMember(server);
    const gifBytes = await createBlankImage(4, 4).gif().toBuffer();

    assertError(
      await sendPhoto(asker, gifBytes),
      400,
      'photo_unsupported_format',
    );
  });
}
