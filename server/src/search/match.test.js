import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { assertFieldErrors } from '../../../test/support/assertions.js';
import {
  createLamp,
  createMember,
  createQuestion,
  createReply,
  fetchBody,
  VALID_QUESTION,
} from '../../../test/support/factories.js';
import {
  applyModeration,
  createModerator,
} from '../../../test/support/moderation.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { getIds } from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);
const member = await createMember(server, { interests: ['math', 'arts'] });
const moderator = await createModerator(server);
// Excludes the questions of earlier tests from each test's results.
beforeEach(() => server.database.query(sql`DELETE FROM search_entries`));

function fetchPage(parameters) {
  return fetchBody(member, `/questions?${new URLSearchParams(parameters)}`);
}

async function fetchAllIds(parameters) {
  const ids = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await fetchPage({ ...parameters, cursor });
    ids.push(...getIds(page.items));
    cursor = page.nextCursor;
  }
  return ids;
}

async function assertResults(parameters, expectedQuestions) {
  const { items } = await fetchPage(parameters);
  assert.deepEqual(getIds(items), getIds(expectedQuestions));
}

for (const [q, matchingText, otherText] of [
  ['미분', '미분이 뭔가요', '의미 분석'],
  ['미분'.normalize('NFD'), '편미분을', '적분'],
  ['미분', '미분이'.normalize('NFD'), '미불'],
  ['빛', '햇빛', '빗'],
  ['dna복제', 'DNA 복제란', 'RNA 복제란'],
  ['光合', '光合作用是什么', '光，合'],
  ['光合作用', '植物的光合作用', '光合 合作 作用'],
  ['熵', '什么是熵增', '什么是商'],
  ['cafe', 'Café', 'Cave'],
  ['CAFÉ', 'cafe', 'cave'],
  ['derivative', 'Derivatives', 'antiderivative'],
  ['"photon?"', 'photon', 'proton'],
  ['100%', '100% sure', '1000 times'],
  ['a_b', 'a_b', 'axb b'],
  ['c++', 'C++', 'C#'],
  ['\\', '\\frac', 'frac'],
  ["newton's", 'Newton’s', 'Newton'],
  ['x<y|z&', 'x<y|z&', 'x y z'],
]) {
  test(`"${q}" finds "${matchingText}" but not "${otherText}"`, async () => {
    const question = await createQuestion(member, {
      title: `Question: ${matchingText}`,
    });
    await createQuestion(member, { title: `Question: ${otherText}` });

    await assertResults({ q }, [question]);
  });
}

test('finds nothing for punctuation alone', async () => {
  await createQuestion(member);

  await assertResults({ q: '"' }, []);
});

test('treats a blank query as no query', async () => {
  const question = await createQuestion(member);

  await assertResults({ q: '  ', limit: 1 }, [question]);
});

test('rejects a query of more than 200 characters', async () => {
  assertFieldErrors(await member.get(`/questions?q=${'a'.repeat(201)}`), {
    q: 'too_long',
  });
});

test('indexes a word of 3,000 characters', async () => {
  const question = await createQuestion(member, { body: 'ж'.repeat(3000) });

  await assertResults({ q: 'ж'.repeat(200) }, [question]);
});

test('requires every term, in any post of the thread', async () => {
  const question = await createQuestion(member);
  await createReply(member, question, { body: 'Think of a waterfall.' });
  await createQuestion(member);
  await createQuestion(member, { title: 'Why is a waterfall white?' });

  await assertResults({ q: 'waterfall voltage' }, [question]);
});

test('covers each part of an analogy card', async () => {
  const question = await createQuestion(member);
  await createReply(member, question, {
    analogyLead: 'a hose',
    pairs: [{ idea: 'resistance', familiar: 'nozzle' }],
    analogyLimit: 'Wires never leak.',
  });

  await assertResults({ q: 'hose resistance nozzle leak' }, [question]);
});

test("replaces an edited question's text", async () => {
  const question = await createQuestion(member);

  await member.put(`/questions/${question.id}`, {
    ...VALID_QUESTION,
    title: 'What is inductance?',
  });

  await assertResults({ q: 'inductance' }, [question]);
  await assertResults({ q: 'voltage' }, []);
});

test("replaces an edited reply's text", async () => {
  const question = await createQuestion(member);
  const reply = await createReply(member, question, {
    body: 'Think of a waterfall.',
  });

  await member.put(`/replies/${reply.id}`, { body: 'Think of a river.' });

  await assertResults({ q: 'river' }, [question]);
  await assertResults({ q: 'waterfall' }, []);
});

test('erases deleted text from the index', async () => {
  const question = await createQuestion(member);
  const reply = await createReply(member, question);

  await member.delete(`/replies/${reply.id}`);
  await member.delete(`/questions/${question.id}`);

  const rows = await server.database.queryRows(sql`
    SELECT tokens FROM search_entries WHERE question_id = ${question.id} AND tokens <> ''
    UNION SELECT keyword FROM title_keywords WHERE question_id = ${question.id}`);
  assert.deepEqual(rows, []);
});

test('omits a hidden question', async () => {
  await applyModeration(
    moderator,
    'hide',
    'question',
    await createQuestion(member),
  );

  await assertResults({ q: 'voltage' }, []);
});

test('ignores a hidden reply until it is restored', async () => {
  const question = await createQuestion(member);
  const reply = await createReply(member, question, {
    body: 'Think of a waterfall.',
  });

  await applyModeration(moderator, 'hide', 'reply', reply);
  await assertResults({ q: 'waterfall' }, []);

  await applyModeration(moderator, 'restore', 'reply', reply);
  await assertResults({ q: 'waterfall' }, [question]);
});

for (const parameters of [{ subject: 'math' }, { filter: 'subjects' }]) {
  test(`combines with ${new URLSearchParams(parameters)}`, async () => {
    const question = await createQuestion(member, { subject: 'math' });
    await createQuestion(member, {
      subject: 'math',
      title: 'What is a matrix?',
    });
    await createQuestion(member, { subject: 'physics' });

    await assertResults({ q: 'voltage', ...parameters }, [question]);
  });
}

test('combines with filter=unanswered', async () => {
  const openQuestion = await createQuestion(member);
  await createLamp(
    moderator,
    await createReply(member, await createQuestion(member)),
  );

  await assertResults({ q: 'voltage', filter: 'unanswered' }, [openQuestion]);
});

test('pages through a term that most threads contain', async () => {
  const expectedIds = [];
  for (let index = 0; index < 35; index++) {
    expectedIds.unshift((await createQuestion(member)).id);
  }
  await createQuestion(member, { title: 'What is a matrix?' });

  assert.deepEqual(await fetchAllIds({ q: 'voltage', limit: 7 }), expectedIds);
});

test('pages newest first across index segments', async () => {
  const expectedIds = [];
  for (let index = 0; index < 25; index++) {
    expectedIds.unshift((await createQuestion(member)).id);
    await server.database.query(
      sql`SELECT setval('questions_id_seq', nextval('questions_id_seq') + 200)`,
    );
  }

  assert.deepEqual(await fetchAllIds({ q: 'voltage', limit: 7 }), expectedIds);
});
