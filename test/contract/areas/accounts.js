import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findTitle, FORMER_MEMBER } from '@lamplike/rules';
import { deleteAccount } from '../../support/accounts.js';
import {
  assertError,
  assertFieldErrors,
  assertProperties,
} from '../../support/assertions.js';
import {
  createAccount,
  createMember,
  fetchBody,
} from '../../support/factories.js';
import { createThread, fetchThread } from '../../support/threads.js';
import { buildExpectedMember } from '../support/expectedMember.js';

export function defineAccountTests(server) {
  test('a request without a token is refused', async () => {
    assertError(await server.guest.get('/questions'), 401, 'unauthenticated');
  });

  test('a request before onboarding is refused', async () => {
    const account = await createAccount(server);

    assertError(await account.get('/me'), 403, 'onboarding_required');
  });

  test('a new member has the initial profile', async () => {
    const member = await createMember(server, { interests: ['math'] });

    assertProperties(await fetchBody(member, '/me'), {
      ...buildExpectedMember(member),
      email: member.email,
      hasPassword: true,
      interests: ['math'],
      timezone: 'UTC',
      language: 'en',
      lampsReceived: 0,
      lumens: 0,
      titles: [{ ...findTitle('guide-seed'), owned: true }],
      growthTitleId: 'guide-seed',
      displayedTitleId: null,
      hasProfileBonus: false,
      isModerator: false,
      isSuspended: false,
      notify: { reply: true, lamp: true, title: true },
    });
  });

  test('a profile counts questions and answers', async () => {
    const { asker, guide } = await createThread(server);

    assertProperties(await fetchBody(asker, '/me'), {
      questionCount: 1,
      answerCount: 0,
    });
    assertProperties(await fetchBody(guide, '/me'), {
      questionCount: 0,
      answerCount: 1,
    });
  });

  test('a duplicate nickname is refused', async () => {
    await createMember(server, { nickname: 'Mina' });
    const account = await createAccount(server);

    const response = await account.post('/me', {
      nickname: 'ｍｉｎａ',
      timezone: 'UTC',
    });

    assertError(response, 409, 'nickname_taken');
    assert.deepEqual(response.body.error.fields, { nickname: 'taken' });
  });

  test('a second onboarding is refused', async () => {
    const member = await createMember(server);

    assertError(
      await member.post('/me', { nickname: 'Second', timezone: 'UTC' }),
      409,
      'already_onboarded',
    );
  });

  test('deletion requires the nickname', async () => {
    const member = await createMember(server);

    assertFieldErrors(await member.delete('/me', { nickname: 'Another' }), {
      nickname: 'incorrect',
    });
  });

  test('deletion ends the token', async () => {
    const member = await createMember(server);

    await deleteAccount(member);

    assertError(await member.get('/me'), 401, 'unauthenticated');
  });

  test("a deleted member's reply is by a former member", async () => {
    const { asker, guide, question, reply } = await createThread(server);

    await deleteAccount(guide);

    const { replies } = await fetchThread(asker, question);
    assert.deepEqual(replies, [{ ...reply, author: FORMER_MEMBER }]);
  });

  test("eraseContent removes a deleted member's reply", async () => {
    const { asker, guide, question } = await createThread(server);

    await deleteAccount(guide, { eraseContent: true });

    assertProperties(await fetchThread(asker, question), { replies: [] });
  });
}
