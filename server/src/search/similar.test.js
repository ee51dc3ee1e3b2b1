import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  createMember,
  createQuestion,
  fetchBody,
  VALID_QUESTION,
} from '../../../test/support/factories.js';
import {
  applyModeration,
  createModerator,
} from '../../../test/support/moderation.js';
import { startTestServer } from '../../../test/support/testServer.js';

const TYPED_TITLES_BY_TITLE = {
  'What is the point of derivatives?': ['I do not get the derivative'],
  'How does a transistor work?': ['TRANSISTORS as switches'],
  'What is work in physics?': ['Why is work a scalar?'],
  '미분이 도대체 뭔가요?': [
    '미분을 쉽게 설명해주세요',
    '편미분은 어디에 쓰나요',
  ],
  '빛은 왜 휘어지는 건가요?': ['빛이 파동인가요'],
  '속도와 속력의 차이가 무엇인가요?': ['속도 구하는 법'],
  '光合作用到底是什么意思？': ['植物为什么需要光合作用'],
  '请问熵是什么，怎么理解？': ['什么是熵'],
  '社会契约到底是什么意思？': ['现代社会的特点'],
};

const server = await startTestServer();
after(server.stop);
const member = await createMember(server);
await createQuestions(Object.keys(TYPED_TITLES_BY_TITLE));

async function createQuestions(titles) {
  for (const title of titles) {
    await createQuestion(member, { title });
  }
}

async function fetchSimilarTitles(title) {
  const { items } = await fetchBody(
    member,
    `/questions/similar?${new URLSearchParams({ title })}`,
  );
  return items.map(question => question.title);
}

for (const [title, typedTitles] of Object.entries(TYPED_TITLES_BY_TITLE)) {
  for (const typedTitle of typedTitles) {
    test(`suggests "${title}" for "${typedTitle}"`, async () => {
      assert.deepEqual(await fetchSimilarTitles(typedTitle), [title]);
    });
  }
}

for (const typedTitle of [
  '',
  '"%\\',
  'what is the',
  'How does a vaccine work?',
  '관성이 도대체 뭔가요?',
  '질량과 무게의 차이가 무엇인가요?',
  '请问酶的作用到底是什么意思？',
]) {
  test(`suggests nothing for "${typedTitle}"`, async () => {
    assert.deepEqual(await fetchSimilarTitles(typedTitle), []);
  });
}

test('ranks a title with more shared words first', async () => {
  const titles = [
    'Why do ocean tides follow the moon?',
    'Ocean tides in lakes',
    'Phases of the moon',
  ];
  await createQuestions(titles);

  assert.deepEqual(await fetchSimilarTitles('moon and ocean tides'), titles);
});

test('ranks a rarer shared word first', async () => {
  await createQuestions([
    'What is an eigenvalue?',
    'Matrix inverses',
    'Matrix products',
  ]);

  const [closestTitle] = await fetchSimilarTitles('eigenvalue of a matrix');

  assert.equal(closestTitle, 'What is an eigenvalue?');
});

test('returns at most 5 questions', async () => {
  await createQuestions(Array(6).fill('What is inflation?'));

  assert.equal((await fetchSimilarTitles('inflation')).length, 5);
});

test('uses the edited title', async () => {
  const { id } = await createQuestion(member, { title: 'What is mitosis?' });

  await member.put(`/questions/${id}`, {
    ...VALID_QUESTION,
    title: 'What is meiosis?',
  });

  assert.deepEqual(await fetchSimilarTitles('mitosis'), []);
  assert.deepEqual(await fetchSimilarTitles('meiosis'), ['What is meiosis?']);
});

test('omits a hidden question', async () => {
  const question = await createQuestion(member, { title: 'What is osmosis?' });

  await applyModeration(
    await createModerator(server),
    'hide',
    'question',
    question,
  );

  assert.deepEqual(await fetchSimilarTitles('osmosis'), []);
});
