import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertError,
  assertFieldErrors,
  assertStatus,
} from '../../support/assertions.js';
import { createMember, fetchBody } from '../../support/factories.js';
import { createThread, getIds } from '../../support/threads.js';

const TITLE_REFUSALS = [
  ['/titles/lighthouse-of-wisdom/buy', 409, 'insufficient_lumens'],
  ['/titles/guide-seed/buy', 409, 'title_already_owned'],
  ['/titles/little-guide/buy', 403, 'title_not_for_sale'],
  ['/titles/unknown/buy', 404, 'not_found'],
  ['/titles/lighthouse-of-wisdom/equip', 403, 'title_not_owned'],
];

function sendReport(member, targetId, reason = 'Spam') {
  return member.post('/reports', { targetType: 'reply', targetId, reason });
}

export function defineCommunityTests(server) {
  test("the week starts on Monday in the member's time zone", async () => {
    const member = await createMember(server, { timezone: 'Asia/Seoul' });

    const { startsAt } = await fetchBody(member, '/weekly');

    assert.match(new Date(startsAt).toUTCString(), /^Sun, .* 15:00:00 GMT$/);
  });

  test('a purchase exchanges lumens for a title', async () => {
    const member = await createMember(server);
    await server.addLumens(member, 350);

    const me = assertStatus(
      await member.post('/titles/lighthouse-of-wisdom/buy'),
      200,
    );

    assert.equal(me.lumens, 50);
    assert.deepEqual(getIds(me.titles), ['guide-seed', 'lighthouse-of-wisdom']);
  });

  test('equipping sets the displayed title', async () => {
    const member = await createMember(server);

    const me = assertStatus(await member.post('/titles/guide-seed/equip'), 200);

    assert.equal(me.displayedTitleId, 'guide-seed');
  });

  for (const [path, status, code] of TITLE_REFUSALS) {
    test(`a new member's POST ${path} is refused with ${code}`, async () => {
      const member = await createMember(server);

      assertError(await member.post(path), status, code);
    });
  }

  test('a report returns its target', async () => {
    const { reader, reply } = await createThread(server);

    assert.deepEqual(assertStatus(await sendReport(reader, reply.id), 201), {
      targetType: 'reply',
      targetId: reply.id,
    });
  });

  test('a report requires a reason', async () => {
    const { reader, reply } = await createThread(server);

    assertFieldErrors(await sendReport(reader, reply.id, ' '), {
      reason: 'required',
    });
  });

  test('a report of an unknown target is not found', async () => {
    const member = await createMember(server);

    assertError(await sendReport(member, '999999'), 404, 'not_found');
  });
}
