// Runs each test against the fake and the real server, so the app's tests cannot
// pass on behaviour that only the fake has.
import { after, describe } from 'node:test';
import { defineAccountTests } from './areas/accounts.js';
import { defineCommunityTests } from './areas/community.js';
import { defineEventTests } from './areas/events.js';
import { defineLampTests } from './areas/lamps.js';
import { defineQuestionTests } from './areas/questions.js';
import { defineReplyTests } from './areas/replies.js';
import { defineSignInTests } from './areas/signIn.js';
import { createFakeTarget } from './support/fakeTarget.js';
import { startRealTarget } from './support/realTarget.js';

const realTarget = await startRealTarget();
after(realTarget.stop);

describe('the fake', () => defineContractTests(createFakeTarget()));
describe('the real server', () => defineContractTests(realTarget));

function defineContractTests(server) {
  describe('sign-in', () => defineSignInTests(server));
  describe('accounts', () => defineAccountTests(server));
  describe('questions', () => defineQuestionTests(server));
  describe('replies', () => defineReplyTests(server));
  describe('lamps', () => defineLampTests(server));
  describe('Weekly, titles and reports', () => defineCommunityTests(server));
  describe('events', () => defineEventTests(server));
}
