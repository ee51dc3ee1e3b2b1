import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { VALID_CARD } from '../../../test/support/modelServer.js';
import { parseCard } from './card.js';
import { ModelError } from './ModelError.js';

const PROSE = VALID_CARD.explanation;
const CARD_JSON = JSON.stringify(VALID_CARD, null, 2);
const EXPECTED_CARD = {
  analogyLead: VALID_CARD.lead,
  body: PROSE,
  pairs: VALID_CARD.pairs,
  analogyLimit: VALID_CARD.limit,
  invitation: VALID_CARD.invitation,
};

function parseCardWith(overrides) {
  return parseCard(JSON.stringify({ ...VALID_CARD, ...overrides }));
}

describe('parseCard finds the card in', () => {
  const completionsByName = {
    'JSON between sentences': `Here is {your} card:\n${CARD_JSON}\nI hope {it} helps.`,
    'a fence that is never closed': `\`\`\`json\n${CARD_JSON}`,
    'an array': `[${CARD_JSON}]`,
    'a wrapper object': `{"card": ${CARD_JSON}}`,
    'the object after a repeated template': `{"lead": "...", "explanation": "..."}\n${CARD_JSON}`,
    'JSON with a trailing comma': CARD_JSON.replace(/"\n\}$/, '",\n}'),
    'JSON with single quotes': CARD_JSON.replaceAll('"', "'"),
    'JSON with capitalized keys': CARD_JSON.replace(
      '"explanation"',
      '"Explanation"',
    ),
    'JSON with an extra key': JSON.stringify({
      reasoning: 'Let me see.',
      ...VALID_CARD,
    }),
    'text after reasoning that drafts a card': `<think>{"explanation": "draft"}</think>${CARD_JSON}`,
    'text after reasoning with no start tag': `Let me see {"a": \n</think>\n${CARD_JSON}`,
  };
  for (const [name, completion] of Object.entries(completionsByName)) {
    it(name, () => assert.deepEqual(parseCard(completion), EXPECTED_CARD));
  }
});

describe('parseCard rejects', () => {
  const cases = [
    ['whitespace', ' \n\u200B', 'empty'],
    ['reasoning alone', `<think>${PROSE}</think>`, 'empty'],
    ['reasoning that is never closed', `<think>${PROSE}`, 'empty'],
    ['an explanation that is not text', '{"explanation": {"a": 1}}', 'empty'],
    [
      'a refusal in prose',
      "I'm sorry, but I can't help with that.",
      'too_short',
    ],
    ['59 words', 'word '.repeat(59), 'too_short'],
    ['376 words', 'word '.repeat(376), 'too_long'],
    ['376 Chinese words without spaces', '电压'.repeat(376), 'too_long'],
    ['one unbroken run of 10,000 letters', 'a'.repeat(10_000), 'too_long'],
    ['a megabyte of text', 'word '.repeat(200_000), 'too_long'],
    [
      'JSON that stops inside the explanation',
      CARD_JSON.slice(0, 600),
      'malformed_json',
    ],
    [
      'JSON that stops after a pair',
      `Sure: ${CARD_JSON.slice(0, CARD_JSON.indexOf('}') + 1)}`,
      'malformed_json',
    ],
    ['JSON with other keys', `Sure: {"answer": "${PROSE}"}`, 'malformed_json'],
    [
      'unclosed JSON with other keys',
      `Sure: {"answer": "${PROSE}`,
      'malformed_json',
    ],
    ['a JSON array of text', JSON.stringify([PROSE]), 'malformed_json'],
    [
      'JSON that was encoded twice',
      JSON.stringify(CARD_JSON),
      'malformed_json',
    ],
    [
      'a card inside the explanation',
      JSON.stringify({ explanation: CARD_JSON }),
      'malformed_json',
    ],
  ];
  for (const [name, completion, code] of cases) {
    it(name, () => assert.throws(() => parseCard(completion), { code }));
  }
});

describe('the explanation', () => {
  for (const wordCount of [60, 375]) {
    it(`may have ${wordCount} words`, () => {
      const explanation = 'pressure '.repeat(wordCount).trim();
      assert.equal(parseCardWith({ explanation }).body, explanation);
    });
  }

  const reasoningBlocks = [
    '<thinking>Hmm.</thinking>',
    '[THINK]Hmm.[/THINK]',
    '<|channel|>analysis<|message|>Hmm.<|end|><|start|>assistant<|channel|>final<|message|>',
    '<|channel>thought\nHmm.<channel|>',
  ];
  for (const reasoning of reasoningBlocks) {
    it(`excludes the reasoning ${JSON.stringify(reasoning)}`, () => {
      assert.equal(parseCard(reasoning + PROSE).body, PROSE);
    });
  }

  it('may hold raw line breaks and unescaped quotes', () => {
    const explanation = `We call it "the push" here.\n\n${PROSE}`;
    assert.equal(
      parseCard(`{"explanation": "${explanation}"}`).body,
      explanation,
    );
  });

  it('may hold an unbalanced brace', () => {
    const explanation = `A block ends with }. ${PROSE}`;
    assert.equal(parseCardWith({ explanation }).body, explanation);
  });

  it('may be an array of paragraphs', () => {
    const { body } = parseCardWith({ explanation: ['First.', PROSE] });
    assert.equal(body, `First.\n\n${PROSE}`);
  });

  it('may be prose that quotes a small JSON object', () => {
    const prose = `A record looks like {"name": "Sam"}. ${PROSE}`;
    assert.equal(parseCard(prose).body, prose);
  });

  it('has LaTeX converted even if its backslashes are unescaped', () => {
    const formula = String.raw`$\frac{a + b}{2} \times \sqrt{x} \text{ m}$`;
    const { body } = parseCard(`{"explanation": "${formula} ${PROSE}"}`);
    assert.equal(body, `((a + b)/2) × √x  m ${PROSE}`);
  });
});

describe('the optional parts', () => {
  const leadCases = [
    ["**It's like** a seesaw", 'a seesaw'],
    ['비유하자면 시소', '시소'],
    ['就像跷跷板', '跷跷板'],
    ['a'.repeat(121), null],
  ];
  for (const [lead, expectedLead] of leadCases) {
    it(`turn the lead "${lead.slice(0, 24)}" into ${expectedLead}`, () => {
      assert.equal(parseCardWith({ lead }).analogyLead, expectedLead);
    });
  }

  it('keep the valid pairs among invalid ones', () => {
    const invalidPairs = [
      null,
      'a',
      { idea: 'a' },
      { idea: 'a'.repeat(61), familiar: 'b' },
    ];
    const { pairs } = parseCardWith({
      pairs: [...invalidPairs, ...VALID_CARD.pairs],
    });
    assert.deepEqual(pairs, VALID_CARD.pairs);
  });

  it('keep the first 8 pairs', () => {
    const pairs = Array.from('abcdefghij', idea => ({ idea, familiar: 'x' }));
    assert.deepEqual(parseCardWith({ pairs }).pairs, pairs.slice(0, 8));
  });

  it('keep the whole sentences of an over-long limit that fit', () => {
    const limit = `Wires do not leak. And ${'so on '.repeat(60)}.`;
    assert.equal(parseCardWith({ limit }).analogyLimit, 'Wires do not leak.');
  });

  it('never make a card unusable, whatever their JSON values', () => {
    const value = fc.jsonValue({ stringUnit: 'binary' });
    const parts = fc.record({
      lead: value,
      pairs: value,
      limit: value,
      invitation: value,
    });
    fc.assert(
      fc.property(parts, overrides => parseCardWith(overrides).body === PROSE),
      { seed: 1 },
    );
  });
});

describe('a damaged completion', () => {
  it('loses NUL characters and lone surrogates in every part', () => {
    const completion = CARD_JSON.replaceAll(
      '": "',
      String.raw`": "\u0000\ud83d`,
    );
    assert.deepEqual(parseCard(completion), EXPECTED_CARD);
  });

  it('is rejected with a ModelError or gives a body without JSON keys', () => {
    const startIndex = fc.nat(CARD_JSON.length);
    const insertedText = fc.string({
      unit: fc.constantFrom(...'{}[]":,\\`\n'),
      maxLength: 3,
    });
    const property = fc.property(
      startIndex,
      fc.nat(80),
      insertedText,
      (index, deleteCount, text) => {
        const completion =
          CARD_JSON.slice(0, index) +
          text +
          CARD_JSON.slice(index + deleteCount);
        try {
          return !/"(explanation|pairs|invitation)":/.test(
            parseCard(completion).body,
          );
        } catch (error) {
          return error instanceof ModelError;
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
