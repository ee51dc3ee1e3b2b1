import { findButton, openTab } from './locators.js';

/** Opens the screen behind a row or a header button of the Profile tab. */
export async function openFromProfile(page, buttonName) {
  await openTab(page, 'Profile');
  await findButton(page, buttonName).click();
}

export function confirmDialog(page, buttonName) {
  return findButton(page.getByRole('alertdialog'), buttonName).click();
}
