import { getFieldErrors } from '@lamplike/rules';
import { questionFormSchema } from './questionFormSchema';

function parseWithTopicInput(topicInput) {
  return questionFormSchema.safeParse({
    title: 'What is entropy?',
    body: 'Crushed ice looks messier than water.',
    subject: 'physics',
    familiarWith: ['chess'],
    topicInput,
  });
}

test.each([
  ['  ', ['chess']],
  ['chess', ['chess']],
  [' card games ', ['chess', 'card games']],
  ['football, baking,', ['chess', 'football', 'baking']],
  ['足球、烘焙', ['chess', '足球', '烘焙']],
])('topicInput %j gives the topics %j', (topicInput, expectedTopics) => {
  expect(parseWithTopicInput(topicInput).data.familiarWith).toEqual(
    expectedTopics,
  );
});

test.each([
  ['too_long', 'a'.repeat(31)],
  ['too_many', 'a, b, c'],
])('reports %s on topicInput', (expectedCode, topicInput) => {
  const { error } = parseWithTopicInput(topicInput);

  expect(getFieldErrors(error)).toEqual({ topicInput: expectedCode });
});
