// Creates valid data through the HTTP API. Each function asserts that it succeeded.
import { randomBytes } from 'node:crypto';
import { assertStatus } from './assertions.js';

export const TEST_PASSWORD = 'correct horse battery';

export const VALID_QUESTION = {
  title: 'How is voltage different from current?',
  body: 'I can use the formula, but both feel like an amount of electricity.',
  subject: 'physics',
};

export const VALID_REPLY = {
  body: 'Voltage is the push, and current is the flow.',
};

function createUniqueSuffix() {
  return randomBytes(5).toString('hex');
}

export function createUniqueEmail() {
  return `member-${createUniqueSuffix()}@example.org`;
}

/** Signs up without onboarding. Returns an HTTP client with the account's `email`. */
export async function createAccount(server, email = createUniqueEmail()) {
  const response = await server.guest.post('/auth/signup', {
    email,
    password: TEST_PASSWORD,
  });
  const { token } = assertStatus(response, 201);
  return { ...server.guest.createSessionClient(token), email };
}

/** Signs up and onboards. Returns an HTTP client with `id`, `nickname` and `email`. */
export async function createMember(server, { email, ...profile } = {}) {
  const account = await createAccount(server, email);
  const response = await account.post('/me', {
    nickname: `member ${createUniqueSuffix()}`,
    interests: [],
    timezone: 'UTC',
    ...profile,
  });
  const { id, nickname } = assertStatus(response, 201);
  return { ...account, id, nickname };
}

export function createMembers(server, count) {
  return Promise.all(Array.from({ length: count }, () => createMember(server)));
}

export async function createQuestion(member, overrides) {
  return assertStatus(
    await member.post('/questions', { ...VALID_QUESTION, ...overrides }),
    201,
  );
}

export async function createReply(member, question, overrides) {
  const response = await member.post(`/questions/${question.id}/replies`, {
    ...VALID_REPLY,
    ...overrides,
  });
  return assertStatus(response, 201);
}

export async function createLamp(member, reply) {
  return assertStatus(await member.post(`/replies/${reply.id}/lamp`), 200);
}

/** Returns the body of a GET request that must succeed. */
export async function fetchBody(member, path) {
  return assertStatus(await member.get(path), 200);
}
