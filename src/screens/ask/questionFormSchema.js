import { normalizeLine, questionSchema, stringSchema } from '@lamplike/rules';

const TOPIC_SEPARATOR = /[,，、]/;

/** Appends the comma-separated `topicInput` to `topics`. Returns a safeParse result. */
export function mergeTopics(topics, topicInput) {
  const typedTopics = topicInput
    .split(TOPIC_SEPARATOR)
    .filter(topic => normalizeLine(topic) !== '');
  return questionSchema.shape.familiarWith.safeParse([
    ...topics,
    ...typedTopics,
  ]);
}

/** A topic that is typed but not yet added is posted with the others. */
export const questionFormSchema = questionSchema
  .extend({ topicInput: stringSchema })
  .transform(({ topicInput, ...question }, context) => {
    const { data: familiarWith, error } = mergeTopics(
      question.familiarWith,
      topicInput,
    );
    if (error) {
      const [{ message }] = error.issues;
      context.addIssue({ code: 'custom', path: ['topicInput'], message });
    }
    return { ...question, familiarWith };
  });
