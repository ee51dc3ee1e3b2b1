import { findButton, findField } from './locators.js';

/** Opens `question` from the Feed. Returns `page`. */
export async function openThread(page, question) {
  await page.getByRole('button', { name: question.title }).click();
  await findButton(page, 'Question options').waitFor();
  return page;
}

/** Matches the reply card that has a part whose whole text is `text`. */
export function findCard(page, text) {
  return page
    .getByRole('article')
    .filter({ has: page.getByText(text, { exact: true }) });
}

export function findHighlightedCard(page) {
  return page.getByTestId('reply-highlight').locator('..');
}

export function findLamp(page, reply) {
  return findCard(page, reply.body).getByRole('switch');
}

export async function postFromComposer(page, fieldLabel, body) {
  await findField(page, fieldLabel).fill(body);
  await findButton(page, 'Post').click();
}

export async function deleteFromMenu(page, menuButton) {
  await menuButton.click();
  await findButton(page, 'Delete').click();
  await findButton(page.getByRole('alertdialog'), 'Delete').click();
}
