import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime, renderApp } from '../renderApp';
import {
  pressLabel,
  QUESTION,
  renderFilledAsk,
  TITLE_LABEL,
  typeText,
} from './renderAsk';

const SEARCH_LABEL = 'Search questions and replies';
const SEARCH_TEXT = 'How do vaccines work?';

async function askAfterEmptySearch(app) {
  const emptyPage = { items: [], nextCursor: null };
  await app.sendResponse('GET /questions', emptyPage);
  await pressLabel('Search');
  await typeText(SEARCH_LABEL, SEARCH_TEXT);
  await advanceTime(1000);
  await app.sendResponse('GET /questions', emptyPage);
  await pressLabel('Ask a question');
}

test('a search with no results becomes the title in Ask', async () => {
  const app = await renderApp();

  await askAfterEmptySearch(app);

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue(SEARCH_TEXT);
});

test('a search with no results does not replace the title of a draft', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Feed');

  await askAfterEmptySearch(app);

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue(QUESTION.title);
});

test('Android’s back button closes the search', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await pressLabel('Search');
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});
