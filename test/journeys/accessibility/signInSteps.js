import { findField } from '../support/locators.js';
import { submitOnboarding } from '../support/signIn.js';
import { clickButtons } from './clickButtons.js';

const EMAIL = 'a.long.address.without.spaces@students.example.org';

export const SIGN_IN_STEPS = [
  {
    screenName: 'SignIn',
    stateName: 'field errors',
    openScreen: page => clickButtons(page, 'Sign in'),
    expectedText: 'New here?',
  },
  {
    screenName: 'SignUp',
    openScreen: page => clickButtons(page, 'Create an account'),
    expectedText: 'Join Lamplike',
  },
  {
    screenName: 'CodeRequest',
    openScreen: page => clickButtons(page, 'Back', 'Forgot it?'),
    expectedText: 'Forgot your password?',
  },
  {
    screenName: 'CodeEntry',
    openScreen: async page => {
      await findField(page, 'E-mail').fill(EMAIL);
      await clickButtons(page, 'Send code');
    },
    expectedText: 'Check your e-mail',
  },
  {
    screenName: 'NewPassword',
    openScreen: async (page, { mailer }) => {
      await findField(page, '6-digit code').fill(mailer.getLatestCode(EMAIL));
      await clickButtons(page, 'Continue');
    },
    expectedText: 'Choose a new password',
  },
  {
    screenName: 'Onboarding',
    openScreen: async page => {
      await clickButtons(page, 'Not now');
      await page.getByRole('checkbox', { name: 'Physics' }).click();
    },
    expectedText: 'What shall we call you?',
  },
  {
    screenName: 'Feed',
    stateName: 'empty',
    openScreen: page => submitOnboarding(page, 'Sam'),
    expectedText: 'No questions yet',
  },
];
