import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { countParallelStatuses } from '../../../test/support/accounts.js';
import {
  assertError,
  assertFieldErrors,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createAccount,
  createMember,
  createMembers,
  fetchBody,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { fetchIds, getIds } from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);

function sendOnboarding(account, profile) {
  return account.post('/me', {
    nickname: 'Newcomer',
    timezone: 'UTC',
    ...profile,
  });
}

describe('onboarding', () => {
  it('starts a member with Guide Seed, no lamps and no lumens', async () => {
    const { title, displayedTitleId, lampsReceived, lumens } = await fetchBody(
      await createMember(server, { interests: ['math'] }),
      '/me',
    );
    assert.deepEqual(
      [title.name, displayedTitleId, lampsReceived, lumens],
      ['Guide Seed', null, 0, 0],
    );
  });

  it('reports a repeated request as already onboarded', async () => {
    const member = await createMember(server);
    assertError(
      await sendOnboarding(member, { nickname: member.nickname }),
      409,
      'already_onboarded',
    );
  });

  it('gives a nickname to one of two parallel requests', async () => {
    const accounts = [await createAccount(server), await createAccount(server)];
    assert.deepEqual(
      await countParallelStatuses(2, index =>
        sendOnboarding(accounts[index], { nickname: 'Contested' }),
      ),
      { 201: 1, 409: 1 },
    );
  });

  for (const [nickname, ...variants] of [
    ['Mina', 'mina', 'Ｍｉｎａ', ' MINA '],
    ['한글', '한글'.normalize('NFD')],
    ['Ada Byron', 'Ada   Byron', 'Ada\u3000Byron'],
    ['Straße', 'STRASSE'],
  ]) {
    it(`treats each variant of ${nickname} as taken`, async () => {
      await createMember(server, { nickname });
      const account = await createAccount(server);
      for (const variant of variants) {
        assertError(
          await sendOnboarding(account, { nickname: variant }),
          409,
          'nickname_taken',
        );
      }
    });
  }
});

describe('profile validation', async () => {
  const account = await createAccount(server);
  const member = await createMember(server);

  for (const [field, value, expectedCode] of [
    ['nickname', '   ', 'required'],
    ['nickname', 'M', 'too_short'],
    ['nickname', '😀'.repeat(21), 'too_long'],
    ['nickname', 'Mi\u200Bna', 'invisible_characters'],
    ['nickname', 'ai  GUIDE', 'reserved'],
    ['nickname', '탈퇴한 회원', 'reserved'],
    ['nickname', 'AI 向导', 'reserved'],
    ['timezone', 'Mars/Olympus', 'invalid'],
    ['language', 'fr', 'invalid'],
    [
      'interests',
      ['math', 'physics', 'arts', 'earth', 'history', 'other'],
      'too_many',
    ],
  ]) {
    it(`rejects ${field} ${JSON.stringify(value)} as ${expectedCode}`, async () => {
      const expectedFields = { [field]: expectedCode };
      assertFieldErrors(
        await sendOnboarding(account, { [field]: value }),
        expectedFields,
      );
      assertFieldErrors(
        await member.patch('/me', { [field]: value }),
        expectedFields,
      );
    });
  }
});

describe('profile updates', () => {
  it('changes only the given fields', async () => {
    const member = await createMember(server, { interests: ['math'] });
    const previousProfile = await fetchBody(member, '/me');
    const changes = { timezone: 'Asia/Seoul', language: 'ko' };
    assert.deepEqual(
      assertStatus(
        await member.patch('/me', { ...changes, notify: { lamp: false } }),
        200,
      ),
      {
        ...previousProfile,
        ...changes,
        notify: { reply: true, lamp: false, title: true },
      },
    );
  });

  it('ignores fields that a member may not set', async () => {
    const member = await createMember(server);
    const { body } = await member.patch('/me', {
      isModerator: true,
      lumens: 500,
    });
    assert.deepEqual([body.isModerator, body.lumens], [false, 0]);
  });

  it('clears the interests with an empty list', async () => {
    const member = await createMember(server, { interests: ['math'] });
    assert.deepEqual(
      (await member.patch('/me', { interests: [] })).body.interests,
      [],
    );
  });

  it("changes the case of the member's own nickname", async () => {
    const member = await createMember(server, { nickname: 'theo' });
    assert.equal(
      (await member.patch('/me', { nickname: 'Theo' })).body.nickname,
      'Theo',
    );
  });

  it('releases the previous nickname', async () => {
    const [member, otherMember] = await createMembers(server, 2);
    await member.patch('/me', { nickname: 'Renamed' });
    assertStatus(
      await otherMember.patch('/me', { nickname: member.nickname }),
      200,
    );
  });

  it("refuses two members who request each other's nicknames", async () => {
    const members = await createMembers(server, 2);
    assert.deepEqual(
      await countParallelStatuses(2, index =>
        members[index].patch('/me', { nickname: members[1 - index].nickname }),
      ),
      { 409: 2 },
    );
  });

  it('pays the profile bonus once when an interest completes the profile', async () => {
    const member = await createMember(server);
    await member.post('/titles/guide-seed/equip');
    await countParallelStatuses(3, () =>
      member.patch('/me', { interests: ['arts'] }),
    );
    assert.equal((await fetchBody(member, '/me')).lumens, 20);
  });
});

describe("another member's profile", () => {
  it('has only the public fields', async () => {
    const [viewer, member] = await createMembers(server, 2);
    assert.deepEqual(
      Object.keys(await fetchBody(viewer, `/users/${member.id}`)),
      [
        'id',
        'nickname',
        'title',
        'isGuide',
        'lampsReceived',
        'peopleHelped',
        'questionCount',
        'answerCount',
        'titles',
        'createdAt',
      ],
    );
  });
});

describe('blocks', () => {
  let member, blockedMember, blockPath;

  beforeEach(async () => {
    [member, blockedMember] = await createMembers(server, 2);
    blockPath = `/me/blocks/${blockedMember.id}`;
    assertStatus(await member.put(blockPath), 204);
  });

  it('lists a member once after a repeated block', async () => {
    assertStatus(await member.put(blockPath), 204);
    assert.deepEqual(await fetchIds(member, '/me/blocks'), [blockedMember.id]);
  });

  it("appears only in the blocker's profile", async () => {
    assert.deepEqual((await fetchBody(member, '/me')).blockedMemberIds, [
      blockedMember.id,
    ]);
    assert.deepEqual(
      (await fetchBody(blockedMember, '/me')).blockedMemberIds,
      [],
    );
  });

  it('removes a block', async () => {
    assertStatus(await member.delete(blockPath), 204);
    assert.deepEqual(await fetchIds(member, '/me/blocks'), []);
  });

  it('keeps a block if another member unblocks the same one', async () => {
    const otherMember = await createMember(server);
    assertStatus(await otherMember.delete(blockPath), 204);
    assert.deepEqual(await fetchIds(member, '/me/blocks'), [blockedMember.id]);
  });

  it('pages from the newest block to the oldest', async () => {
    const newestMember = await createMember(server);
    await member.put(`/me/blocks/${newestMember.id}`);
    const { items, nextCursor } = await fetchBody(member, '/me/blocks?limit=1');
    assert.deepEqual(getIds(items), [newestMember.id]);
    assert.deepEqual(
      await fetchIds(member, `/me/blocks?cursor=${nextCursor}`),
      [blockedMember.id],
    );
  });

  it("rejects the member's own id", async () => {
    assertError(
      await member.put(`/me/blocks/${member.id}`),
      400,
      'invalid_request',
    );
  });

  it('returns 404 for an unknown member', async () => {
    assertError(await member.put('/me/blocks/999999'), 404, 'not_found');
  });
});
