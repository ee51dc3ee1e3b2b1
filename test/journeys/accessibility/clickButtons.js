import { findButton } from '../support/locators.js';

/** Clicks the first button with each of `buttonNames`, in order. */
export async function clickButtons(page, ...buttonNames) {
  for (const buttonName of buttonNames) {
    await findButton(page, buttonName).first().click();
  }
}
