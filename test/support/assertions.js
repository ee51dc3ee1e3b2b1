import assert from 'node:assert/strict';

/** Asserts the response's status and returns its body. */
export function assertStatus(response, expectedStatus) {
  assert.equal(
    response.status,
    expectedStatus,
    `Expected status ${expectedStatus}, got ${response.status}: ${JSON.stringify(response.body.error)}`,
  );
  return response.body;
}

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status: response.status, code: response.body.error?.code },
    { status: expectedStatus, code: expectedCode },
  );
}

export function assertFieldErrors(response, expectedFields) {
  assertError(response, 400, 'invalid_request');
  assert.deepEqual(response.body.error.fields, expectedFields);
}

/** Compares only the properties that `expected` has. */
export function assertProperties(actual, expected) {
  const entries = Object.keys(expected).map(key => [key, actual[key]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}
