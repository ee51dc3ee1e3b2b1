import {
  createMember,
  fetchBody,
  VALID_QUESTION,
} from '../../support/factories.js';
import { createBlankImage } from '../../support/photos.js';
import { findButton, findField, openTab } from './locators.js';

export function findTitleField(page) {
  return findField(page, 'What don’t you get?');
}

export function findBodyField(page) {
  return findField(page, 'Where do you get stuck?');
}

export function findQuestionCard(page, title) {
  return page.getByRole('button', { name: title });
}

export function findThreadTitle(page, title = VALID_QUESTION.title) {
  return page.getByRole('heading', { name: title });
}

/** Opens the Ask tab and fills in a valid physics question. */
export async function fillQuestion(page, overrides) {
  const { title, body } = { ...VALID_QUESTION, ...overrides };
  await openTab(page, 'Ask');
  await findTitleField(page).fill(title);
  await findBodyField(page).fill(body);
  await page.getByRole('radio', { name: 'Physics' }).click();
}

/** Opens the app as a new member, with a valid question typed into Ask. */
export async function openFilledAsk(server, openApp) {
  const member = await createMember(server);
  const page = await openApp(member);
  await fillQuestion(page);
  return { member, page };
}

/** Picks `bytes`, or a small JPEG, from the gallery. */
export async function pickPhoto(page, bytes) {
  const buffer = bytes ?? (await createBlankImage(80, 60).jpeg().toBuffer());
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findButton(page, 'Gallery').click(),
  ]);
  await fileChooser.setFiles({
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

export async function listQuestions(member) {
  const { items } = await fetchBody(member, '/questions');
  return items;
}

/** Waits until the throttled cache write that contains `text` has happened. */
export function waitForPersistedText(page, text) {
  return page.waitForFunction(
    expectedText => globalThis.localStorage.queryCache?.includes(expectedText),
    text,
  );
}
