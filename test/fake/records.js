// Records refer to each other directly, and every count is derived when it is read.
import { ApiError, createNotFoundError } from '../../server/src/errors.js';

/** Appends a record with the next id of `records` and the current time. */
export function addRecord({ clock }, records, fields) {
  const record = {
    id: String(records.length + 1),
    createdAt: clock.now(),
    ...fields,
  };
  records.push(record);
  return record;
}

export function filterVisible(records) {
  return records.filter(record => !record.isDeleted);
}

function getVisibleRecord(records, resourceName, id) {
  const record = filterVisible(records).find(candidate => candidate.id === id);
  if (!record) {
    throw createNotFoundError(resourceName, id);
  }
  return record;
}

export function getMember({ members }, id) {
  return getVisibleRecord(members, 'member', id);
}

export function getQuestion({ questions }, id) {
  return getVisibleRecord(questions, 'question', id);
}

export function getReply({ replies }, id) {
  return getVisibleRecord(replies, 'reply', id);
}

/** Unlike getQuestion, this includes a deleted question that still has replies. */
export function findThreadQuestion({ questions }, id) {
  return questions.find(
    question =>
      question.id === id &&
      (!question.isDeleted || filterVisible(question.replies).length > 0),
  );
}

export function getThreadQuestion(context, id) {
  const question = findThreadQuestion(context, id);
  if (!question) {
    throw createNotFoundError('question', id);
  }
  return question;
}

export function assertIsAuthor(viewer, post) {
  if (post.author !== viewer) {
    throw new ApiError('forbidden');
  }
}
