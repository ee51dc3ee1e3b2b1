import { readFile } from 'node:fs/promises';
import { createExcerpt, LANGUAGES, normalizeBody } from '@lamplike/rules';
import pMap from 'p-map';
import { parseSettings, settingsSchema } from '../settings.js';
import { parseCard } from './card.js';
import {
  formatCard,
  formatRejection,
  formatResult,
  formatTotals,
} from './commandOutput.js';
import { createModelClient } from './modelClient.js';
import { buildMessages } from './prompt.js';

const USAGE = 'Usage: npm run admin -- guide try "QUESTION" | guide check';
const CHECK_QUESTIONS_URL = new URL('checkQuestions.json', import.meta.url);
const QUESTION_DEFAULTS = { subject: 'other', familiarWith: [], photoUrls: [] };

const modelSettingsSchema = settingsSchema.pick({
  AI_BASE_URL: true,
  AI_MODEL: true,
  AI_API_KEY: true,
  AI_CONCURRENCY: true,
  AI_TIMEOUT_SECONDS: true,
});

/** `args` follow `guide` on the command line. Throws if no card is usable. */
export async function runGuideCommand(args) {
  const [commandName, ...words] = args;
  const questionText = normalizeBody(words.join(' '));
  const isTry = commandName === 'try' && questionText !== '';
  const isCheck = commandName === 'check' && words.length === 0;
  if (!isTry && !isCheck) {
    throw new Error(USAGE);
  }
  const settings = parseSettings(process.env, modelSettingsSchema);
  const model = createModelClient(settings);
  if (isTry) {
    await tryQuestion(model, questionText);
  } else {
    await checkModel(model, settings.AI_CONCURRENCY);
  }
}

async function tryQuestion(model, text) {
  const result = await askModel(model, {
    title: createExcerpt(text),
    body: text,
  });
  if (result.error) {
    throw new Error(formatRejection(result));
  }
  console.log(`${formatCard(result.card)}\n\n${formatResult(result)}`);
}

async function checkModel(model, concurrency) {
  const questions = JSON.parse(await readFile(CHECK_QUESTIONS_URL, 'utf8'));
  const results = await pMap(
    questions,
    async question => {
      const result = await askModel(model, question);
      console.log(`${question.title}\n  ${formatResult(result)}`);
      return { ...result, language: question.language };
    },
    { concurrency },
  );
  console.log();
  for (const language of LANGUAGES) {
    const languageResults = results.filter(
      result => result.language === language,
    );
    console.log(`${language}: ${formatTotals(languageResults)}`);
  }
  console.log(`Total: ${formatTotals(results)}`);
  if (results.every(result => result.error)) {
    throw new Error(`No card was usable. ${formatRejection(results[0])}`);
  }
}

async function askModel(model, question) {
  const messages = buildMessages({ ...QUESTION_DEFAULTS, ...question }, []);
  const startTime = performance.now();
  let completion;
  try {
    completion = await model.requestCompletion(messages);
    return {
      card: parseCard(completion),
      durationMs: performance.now() - startTime,
    };
  } catch (error) {
    return { error, responseText: completion ?? error.responseText };
  }
}
