import { STAND_IN_CARDS } from './standInCards.js';

/** Replaces the model client: answers with a fixed card in the question's language. */
export function createStandInModel() {
  async function requestCompletion(messages) {
    const language = detectLanguage(JSON.stringify(messages.at(-1)));
    return JSON.stringify(STAND_IN_CARDS[language]);
  }

  return { requestCompletion };
}

function detectLanguage(text) {
  if (/\p{Script=Hangul}/u.test(text)) {
    return 'ko';
  }
  return /\p{Script=Han}/u.test(text) ? 'zh' : 'en';
}
