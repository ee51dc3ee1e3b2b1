import { createUniqueEmail, TEST_PASSWORD } from '../../support/factories.js';
import { findButton, findField } from './locators.js';

/** Creates an account from the sign-in screen, which leads to Onboarding. */
export async function submitSignUp(page, email = createUniqueEmail()) {
  await findButton(page, 'Create an account').click();
  await page.getByRole('heading', { name: 'Join Lamplike' }).waitFor();
  await fillCredentials(page, email, TEST_PASSWORD);
  await findButton(page, 'Create account').click();
}

export async function submitOnboarding(page, nickname) {
  await findField(page, 'Nickname').fill(nickname);
  await findButton(page, 'Get started').click();
}

export async function submitSignIn(page, email, password = TEST_PASSWORD) {
  await fillCredentials(page, email, password);
  await findButton(page, 'Sign in').click();
}

async function fillCredentials(page, email, password) {
  await findField(page, 'E-mail').fill(email);
  await findField(page, 'Password').fill(password);
}
