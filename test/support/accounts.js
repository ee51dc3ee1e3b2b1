import { assertStatus } from './assertions.js';
import { TEST_PASSWORD } from './factories.js';
import { createHttpClient } from './httpClient.js';

export function sendLogin(server, email, password = TEST_PASSWORD) {
  return server.guest.post('/auth/login', { email, password });
}

/** Returns an HTTP client for the session of a successful sign-in response. */
export function createSessionClient(server, response) {
  return createHttpClient(server.url, assertStatus(response, 200).token);
}

export async function deleteAccount(member, options) {
  assertStatus(
    await member.delete('/me', { nickname: member.nickname, ...options }),
    204,
  );
}

/** Sends `count` requests at once. Returns how many ended with each status. */
export async function countParallelStatuses(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  const countByStatus = {};
  for (const { status } of responses) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}
