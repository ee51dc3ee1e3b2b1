import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { textArbitrary } from '../../test/support/arbitraries.js';
import {
  TEST_PASSWORD,
  VALID_QUESTION,
  VALID_REPLY,
} from '../../test/support/factories.js';
import {
  codeVerificationSchema,
  onboardingSchema,
  signUpSchema,
} from './accounts.js';
import { getFieldErrors } from './fields.js';
import { pairSchema, questionSchema, replySchema } from './posts.js';
import { reportSchema } from './reports.js';

/** Returns a function that parses `validInput` with overrides into `{ data, fields }`. */
function createParser(schema, validInput) {
  return overrides => {
    const { data, error } = schema.safeParse({ ...validInput, ...overrides });
    return { data, fields: error && getFieldErrors(error) };
  };
}

const EMAIL = 'sam@example.org';
const PAIR = { idea: 'voltage', familiar: 'water pressure' };

const parseQuestion = createParser(questionSchema, VALID_QUESTION);
const parseReply = createParser(replySchema, VALID_REPLY);
const parsePair = createParser(pairSchema, PAIR);
const parseReport = createParser(reportSchema, {
  targetType: 'user',
  targetId: '1',
});
const parseSignUp = createParser(signUpSchema, {
  email: EMAIL,
  password: TEST_PASSWORD,
});
const parseCode = createParser(codeVerificationSchema, { email: EMAIL });
const parseProfile = createParser(onboardingSchema, {
  nickname: 'Mina',
  timezone: 'UTC',
});

for (const [subject, parseInput, field, min, max] of [
  ['question', parseQuestion, 'title', 10, 120],
  ['question', parseQuestion, 'body', 20, 3000],
  ['reply', parseReply, 'body', 10, 2000],
  ['reply', parseReply, 'analogyLead', 0, 120],
  ['reply', parseReply, 'analogyLimit', 0, 300],
  ['pair', parsePair, 'idea', 1, 60],
  ['pair', parsePair, 'familiar', 1, 60],
  ['report', parseReport, 'reason', 1, 500],
  ['sign-up', parseSignUp, 'password', 8, 128],
  ['profile', parseProfile, 'nickname', 2, 20],
]) {
  describe(`${subject} ${field}`, () => {
    const getErrors = length =>
      parseInput({ [field]: '😀'.repeat(length) }).fields;

    it(`accepts ${min} to ${max} code points`, () => {
      assert.equal(getErrors(min), undefined);
      assert.equal(getErrors(max), undefined);
    });

    it(`rejects ${max + 1} code points`, () => {
      assert.deepEqual(getErrors(max + 1), { [field]: 'too_long' });
    });

    if (min > 0) {
      it(`rejects ${min - 1} code points`, () => {
        assert.deepEqual(getErrors(min - 1), {
          [field]: min === 1 ? 'required' : 'too_short',
        });
      });
    }
  });
}

const SUBJECTS = ['math', 'physics', 'earth', 'arts', 'history', 'other'];

for (const [subject, parseInput, field, max, createItem] of [
  ['question', parseQuestion, 'photoUrls', 3, String],
  ['question', parseQuestion, 'familiarWith', 3, String],
  ['reply', parseReply, 'photoUrls', 2, String],
  ['reply', parseReply, 'pairs', 8, () => PAIR],
  ['profile', parseProfile, 'interests', 5, index => SUBJECTS[index]],
]) {
  describe(`${subject} ${field}`, () => {
    const getErrors = length =>
      parseInput({
        [field]: Array.from({ length }, (_, index) => createItem(index)),
      }).fields;

    it(`accepts ${max} items`, () => assert.equal(getErrors(max), undefined));

    it(`rejects ${max + 1} items`, () => {
      assert.deepEqual(getErrors(max + 1), { [field]: 'too_many' });
    });
  });
}

describe('questionSchema', () => {
  it('names every missing field', () => {
    assert.deepEqual(getFieldErrors(questionSchema.safeParse({}).error), {
      title: 'required',
      body: 'required',
      subject: 'required',
    });
  });

  it('counts decomposed Hangul by its composed length', () => {
    const title = '한'.repeat(120);
    assert.equal(
      parseQuestion({ title: title.normalize('NFD') }).data.title,
      title,
    );
  });

  it('counts CRLF as one character', () => {
    const { data } = parseQuestion({ body: `a${'\r\n'.repeat(2998)}b` });
    assert.equal(data.body.length, 3000);
  });

  it('names an overlong familiar topic by its index', () => {
    const { fields } = parseQuestion({
      familiarWith: ['a'.repeat(30), 'a'.repeat(31)],
    });
    assert.deepEqual(fields, { 'familiarWith.1': 'too_long' });
  });

  it('merges familiar topics that are equal after trimming', () => {
    const { data } = parseQuestion({ familiarWith: ['baking', ' baking '] });
    assert.deepEqual(data.familiarWith, ['baking']);
  });

  it('reports at most 50 invalid fields', () => {
    const { fields } = parseQuestion({ familiarWith: Array(40_000).fill(1) });
    assert.ok(Object.keys(fields).length <= 50);
  });

  it('rejects a long run of combining marks without normalizing it', context => {
    const normalize = context.mock.method(String.prototype, 'normalize');
    const body = `a${'\u0301\0\u0316'.repeat(100)}`;
    assert.equal(
      parseQuestion({ title: undefined, body }).fields.body,
      'too_long',
    );
    assert.equal(normalize.mock.callCount(), 0);
  });
});

describe('replySchema', () => {
  it('turns a lead that is only the label into null', () => {
    assert.equal(
      parseReply({ analogyLead: "It's like… " }).data.analogyLead,
      null,
    );
  });

  it('keeps the indentation of the body only', () => {
    const text = '  indented text';
    const { data } = parseReply({ body: text, analogyLimit: text });
    assert.deepEqual([data.body, data.analogyLimit], [text, 'indented text']);
  });

  it('gives the server the same result as the app, which parses first', () => {
    const property = fc.property(textArbitrary, text => {
      const { data } = parseReply({
        body: `${text}${VALID_REPLY.body}${text}`,
        analogyLead: `It's like ${text}`,
        analogyLimit: text,
      });
      assert.deepEqual(replySchema.parse(data), data);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('reportSchema', () => {
  it('trims the reason', () => {
    assert.equal(parseReport({ reason: '  Spam ' }).data.reason, 'Spam');
  });
});

describe('signUpSchema', () => {
  for (const email of [
    ' Sam@Example.org ',
    'ｓａｍ＠example．org',
    'sam@example。org',
    '\u202Asam@example.org \u202C',
  ]) {
    it(`normalizes "${email}"`, () => {
      assert.equal(parseSignUp({ email }).data.email, EMAIL);
    });
  }

  for (const email of [
    'sam',
    'sam@example',
    '.sam@example.org',
    'sam.@example.org',
    'sam..lee@example.org',
    'a@example.org, b@example.org',
    'a@example.org\r\nBcc: b@example.org',
  ]) {
    it(`rejects ${JSON.stringify(email)}`, () => {
      assert.deepEqual(parseSignUp({ email }).fields, {
        email: 'invalid_email',
      });
    });
  }

  it("keeps a password's spaces", () => {
    assert.equal(
      parseSignUp({ password: ' pass word ' }).data.password,
      ' pass word ',
    );
  });
});

describe('codeVerificationSchema', () => {
  for (const code of ['012 345', '012-345\n', '０１２３４５']) {
    it(`reads ${JSON.stringify(code)}`, () => {
      assert.equal(parseCode({ code }).data.code, '012345');
    });
  }

  it('rejects five digits', () => {
    assert.deepEqual(parseCode({ code: '12345' }).fields, {
      code: 'invalid_code',
    });
  });
});

describe('onboardingSchema', () => {
  for (const [field, value, code] of [
    ['nickname', 'AI guide', 'reserved'],
    ['nickname', 'Mi\tna', 'invisible_characters'],
    ['timezone', 'Mars/Olympus', 'invalid'],
    ['timezone', '+09:00', 'invalid'],
    ['language', 'fr', 'invalid'],
  ]) {
    it(`rejects ${field} ${JSON.stringify(value)}`, () => {
      assert.deepEqual(parseProfile({ [field]: value }).fields, {
        [field]: code,
      });
    });
  }
});
