import { openTab } from '../support/locators.js';
import { openFromProfile } from '../support/profile.js';
import { clickButtons } from './clickButtons.js';
import { ANALOGY, GUIDE_NICKNAME, OWN_QUESTION_TITLE } from './community.js';

export const PROFILE_STEPS = [
  {
    screenName: 'Profile',
    openScreen: page => openTab(page, 'Profile'),
    expectedText: 'Open reports',
  },
  {
    screenName: 'MyQuestions',
    openScreen: page => clickButtons(page, 'My questions'),
    expectedText: OWN_QUESTION_TITLE,
  },
  {
    screenName: 'MyAnswers',
    openScreen: page => clickButtons(page, 'Back', 'My answers'),
    expectedText: 'a bicycle chain',
  },
  {
    screenName: 'LitAnswers',
    openScreen: page => clickButtons(page, 'Back', 'Answers I lit'),
    expectedText: ANALOGY.analogyLead,
  },
  {
    screenName: 'TitleShop',
    openScreen: page => clickButtons(page, 'Back', 'Title Shop'),
    expectedText: 'Lighthouse of Wisdom',
  },
  {
    screenName: 'TitleShop',
    stateName: 'purchase dialog',
    openScreen: page => clickButtons(page, 'Buy Lighthouse of Wisdom'),
    expectedText: 'It costs 300 lumens',
  },
  {
    screenName: 'LumenHistory',
    openScreen: page => clickButtons(page, 'Cancel', 'History'),
    expectedText: 'First answer of the day',
  },
  {
    screenName: 'ModeratorQueue',
    openScreen: async page => {
      await clickButtons(page, 'Back', 'Back');
      await page.getByRole('button', { name: 'Moderator Queue' }).click();
    },
    expectedText: 'Off topic',
  },
  {
    screenName: 'Weekly',
    openScreen: async page => {
      await clickButtons(page, 'Back');
      await openTab(page, 'Weekly');
    },
    expectedText: 'Reliable guides',
  },
  {
    screenName: 'MemberProfile',
    openScreen: page =>
      page.getByRole('link', { name: GUIDE_NICKNAME }).click(),
    expectedText: ANALOGY.analogyLead,
  },
  {
    screenName: 'MemberProfile',
    stateName: 'block dialog',
    openScreen: page => clickButtons(page, 'Member options', 'Block'),
    expectedText: `Block ${GUIDE_NICKNAME}?`,
  },
];

export const SETTINGS_STEPS = [
  {
    screenName: 'Settings',
    openScreen: page => openFromProfile(page, 'Settings'),
    expectedText: 'About Lamplike',
  },
  {
    screenName: 'EditProfile',
    openScreen: page => clickButtons(page, 'Nickname and interests'),
    expectedText: 'Physics',
  },
  {
    screenName: 'BlockedMembers',
    openScreen: page => clickButtons(page, 'Back', 'Blocked members'),
    expectedText: 'Unblock',
  },
  {
    screenName: 'DeleteAccount',
    openScreen: page => clickButtons(page, 'Back', 'Delete account'),
    expectedText: 'This can’t be undone',
  },
  {
    screenName: 'Password',
    openScreen: page => clickButtons(page, 'Back', 'Password'),
    expectedText: 'Current password',
  },
  {
    screenName: 'PasswordCode',
    openScreen: page => clickButtons(page, 'Forgot it? E-mail me a code'),
    expectedText: 'Check your e-mail',
  },
];
