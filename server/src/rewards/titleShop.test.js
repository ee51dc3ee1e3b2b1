import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { TITLES } from '@lamplike/rules';
import fc from 'fast-check';
import { assertError, assertStatus } from '../../../test/support/assertions.js';
import {
  createMember,
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
} from '../../../test/support/factories.js';
import { grantLumens } from '../../../test/support/lumens.js';
import { startTestServer } from '../../../test/support/testServer.js';

const LIGHTHOUSE_PATH = '/titles/lighthouse-of-wisdom';

const server = await startTestServer();
after(server.stop);

const [asker, reader] = await createMembers(server, 2);
let member;

beforeEach(async () => {
  member = await createMember(server);
});

function createAnswers(count) {
  return Promise.all(
    Array.from({ length: count }, async () =>
      createReply(member, await createQuestion(asker)),
    ),
  );
}

async function fetchBalance() {
  return (await fetchBody(member, '/me')).lumens;
}

async function equipInitialTitle() {
  return assertStatus(await member.post('/titles/guide-seed/equip'), 200);
}

async function setInterests(interests) {
  return assertStatus(await member.patch('/me', { interests }), 200);
}

describe('the Title Shop', () => {
  it('offers at least six special titles at 200 to 500 lumens', async () => {
    const { items } = await fetchBody(member, '/titles');
    const prices = items
      .filter(title => title.kind === 'special')
      .map(title => title.priceLumens);
    assert.ok(prices.length >= 6);
    assert.deepEqual(
      prices.filter(price => price < 200 || price > 500),
      [],
    );
  });

  it('sells a title for the whole balance', async () => {
    await grantLumens(server, member, 300);
    const me = assertStatus(await member.post(`${LIGHTHOUSE_PATH}/buy`), 200);
    assert.equal(me.lumens, 0);
    assert.equal(me.titles.at(-1).name, 'Lighthouse of Wisdom');
  });

  it('records a purchase in the ledger', async () => {
    await grantLumens(server, member, 300);
    await member.post(`${LIGHTHOUSE_PATH}/buy`);
    const [{ amount, reason, titleId }] = (
      await fetchBody(member, '/me/lumens')
    ).items;
    assert.deepEqual(
      [amount, reason, titleId],
      [-300, 'title_purchase', 'lighthouse-of-wisdom'],
    );
  });

  it('rejects a price above the balance', async () => {
    await grantLumens(server, member, 150);
    assertError(
      await member.post(`${LIGHTHOUSE_PATH}/buy`),
      409,
      'insufficient_lumens',
    );
    assert.equal(await fetchBalance(), 150);
  });

  it('charges once for a title that is bought twice', async () => {
    await grantLumens(server, member, 600);
    await member.post(`${LIGHTHOUSE_PATH}/buy`);
    assertError(
      await member.post(`${LIGHTHOUSE_PATH}/buy`),
      409,
      'title_already_owned',
    );
    assert.equal(await fetchBalance(), 300);
  });

  it('accepts one of two concurrent purchases with lumens for one', async () => {
    await grantLumens(server, member, 300);
    const responses = await Promise.all([
      member.post(`${LIGHTHOUSE_PATH}/buy`),
      member.post('/titles/bridge-builder/buy'),
    ]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  it('does not sell a growth title', async () => {
    assertError(
      await member.post('/titles/little-guide/buy'),
      403,
      'title_not_for_sale',
    );
  });

  it('returns 404 for an unknown title', async () => {
    assertError(await member.post('/titles/unknown/buy'), 404, 'not_found');
  });

  it('shows an equipped title to other members', async () => {
    await grantLumens(server, member, 300);
    await member.post(`${LIGHTHOUSE_PATH}/buy`);
    assertStatus(await member.post(`${LIGHTHOUSE_PATH}/equip`), 200);
    const { title } = await fetchBody(reader, `/users/${member.id}`);
    assert.equal(title.name, 'Lighthouse of Wisdom');
  });

  it('does not equip a title that is not owned', async () => {
    assertError(
      await member.post(`${LIGHTHOUSE_PATH}/equip`),
      403,
      'title_not_owned',
    );
  });
});

describe('the profile bonus', () => {
  it('is paid when equipping a title completes the profile', async () => {
    assert.equal((await setInterests(['math'])).lumens, 0);
    assert.equal((await equipInitialTitle()).lumens, 20);
  });

  it('is paid when an interest completes the profile', async () => {
    assert.equal((await equipInitialTitle()).lumens, 0);
    assert.equal((await setInterests(['math'])).lumens, 20);
  });

  it('is paid once', async () => {
    await equipInitialTitle();
    await setInterests(['math']);
    await setInterests([]);
    await setInterests(['arts']);
    assert.equal((await equipInitialTitle()).lumens, 20);
  });
});

describe('concurrent purchases and rewards', () => {
  const specialTitleIds = TITLES.filter(title => title.kind === 'special').map(
    title => title.id,
  );
  const rewardActions = {
    answer: () => createAnswers(1),
    equip: equipInitialTitle,
    addInterest: () => setInterests(['math']),
  };

  async function runAction(actionName) {
    if (actionName in rewardActions) {
      await rewardActions[actionName]();
      return;
    }
    const { status } = await member.post(`/titles/${actionName}/buy`);
    assert.ok([200, 409].includes(status), `Unexpected status ${status}`);
  }

  function computeExpectedRewards(actionNames) {
    const isProfileComplete =
      actionNames.includes('equip') && actionNames.includes('addInterest');
    return (
      (actionNames.includes('answer') ? 10 : 0) + (isProfileComplete ? 20 : 0)
    );
  }

  function sumValues(values) {
    return values.reduce((total, value) => total + value, 0);
  }

  it('leave the balance equal to the ledger', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 170, max: 900 }),
      fc.array(
        fc.constantFrom(...Object.keys(rewardActions), ...specialTitleIds),
        {
          minLength: 10,
          maxLength: 20,
        },
      ),
      async (initialBalance, actionNames) => {
        member = await createMember(server);
        await grantLumens(server, member, initialBalance);
        await Promise.all(actionNames.map(runAction));

        const { lumens, titles } = await fetchBody(member, '/me');
        const { items: entries } = await fetchBody(member, '/me/lumens');
        const totalPrice = sumValues(
          titles.map(title => title.priceLumens ?? 0),
        );
        assert.equal(lumens, sumValues(entries.map(entry => entry.amount)));
        assert.equal(
          lumens,
          initialBalance + computeExpectedRewards(actionNames) - totalPrice,
        );
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 12 });
  });
});
