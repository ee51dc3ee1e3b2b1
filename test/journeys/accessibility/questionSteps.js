import { VALID_QUESTION } from '../../support/factories.js';
import { fillQuestion, pickPhoto } from '../support/asking.js';
import { openTab } from '../support/locators.js';
import { openThread } from '../support/thread.js';
import { clickButtons } from './clickButtons.js';
import { ANALOGY, OWN_QUESTION_TITLE } from './community.js';

export const FEED_STEPS = [
  {
    screenName: 'Feed',
    stateName: 'search',
    openScreen: page => clickButtons(page, 'Search'),
    expectedText: OWN_QUESTION_TITLE,
  },
  {
    screenName: 'Notifications',
    openScreen: page =>
      page.getByRole('button', { name: 'Notifications' }).click(),
    expectedText: 'lit a lamp on your reply',
  },
  {
    screenName: 'Ask',
    stateName: 'filled',
    openScreen: async page => {
      await clickButtons(page, 'Back');
      await fillQuestion(page);
      await pickPhoto(page);
      await clickButtons(page, 'Add');
    },
    expectedText: 'Others asked',
  },
  {
    screenName: 'Ask',
    stateName: 'subject sheet',
    openScreen: page => clickButtons(page, 'More subjects'),
    expectedText: 'Choose a subject',
  },
  {
    screenName: 'Ask',
    stateName: 'discard dialog',
    openScreen: page => clickButtons(page, 'Close', 'Discard draft'),
    expectedText: 'Discard this draft?',
  },
  {
    screenName: 'Ask',
    stateName: 'offline banner and toast',
    openScreen: async page => {
      await clickButtons(page, 'Keep writing');
      await page.context().setOffline(true);
      await clickButtons(page, 'Post');
    },
    expectedText: 'Retry',
  },
  {
    screenName: 'Weekly',
    stateName: 'error',
    openScreen: page => openTab(page, 'Weekly'),
    expectedText: 'Couldn’t load this',
  },
];

export const THREAD_STEPS = [
  {
    screenName: 'Thread',
    stateName: 'waiting for the AI guide',
    openScreen: page => openThread(page, { title: OWN_QUESTION_TITLE }),
    expectedText: 'No replies yet',
  },
  {
    screenName: 'Thread',
    stateName: 'action menu',
    openScreen: page => clickButtons(page, 'Question options'),
    expectedText: 'Delete',
  },
  {
    screenName: 'EditQuestion',
    openScreen: page => clickButtons(page, 'Edit'),
    expectedText: 'Edit question',
  },
  {
    screenName: 'Thread',
    stateName: 'replies',
    openScreen: async page => {
      await clickButtons(page, 'Close', 'Back');
      await openThread(page, VALID_QUESTION);
    },
    expectedText: ANALOGY.analogyLimit,
  },
  {
    screenName: 'PhotoViewer',
    openScreen: page => clickButtons(page, 'Open photo 1 of 1'),
    expectedText: 'Photo 1 of 1',
  },
  {
    screenName: 'Composer',
    stateName: 'all parts',
    openScreen: page =>
      clickButtons(
        page,
        'Close',
        'Another analogy',
        'Add: What stands for what',
        'Add: Where it stops working',
        'Add: Photos',
      ),
    expectedText: 'Gallery',
  },
  {
    screenName: 'Composer',
    stateName: 'preview',
    openScreen: page => clickButtons(page, 'Preview'),
    expectedText: 'This is how others will see it.',
  },
  {
    screenName: 'Report',
    openScreen: page => clickButtons(page, 'Close', 'Reply options', 'Report'),
    expectedText: 'Report this reply',
  },
];
