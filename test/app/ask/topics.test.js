import { screen } from '@testing-library/react-native';
import { ASKER, buildQuestion } from '../thread/builders';
import {
  POST_REQUEST,
  pressLabel,
  QUESTION,
  renderFilledAsk,
  typeText,
} from './renderAsk';

async function postAndGetTopics(app) {
  await pressLabel('Post');
  const [request] = app.getPendingRequests(POST_REQUEST);
  return request.body.familiarWith;
}

test('a topic of the previous question can be added with one press', async () => {
  const app = await renderFilledAsk();
  await app.sendResponse(`GET /users/${ASKER.id}/questions`, {
    items: [buildQuestion({ familiarWith: ['football', 'chess'] })],
    nextCursor: null,
  });

  await pressLabel('Add football');

  expect(await postAndGetTopics(app)).toEqual(['football']);
});

test('a half-typed topic is posted', async () => {
  const app = await renderFilledAsk();

  await pressLabel('Add');
  await typeText('Things I know well', 'baking');

  expect(await postAndGetTopics(app)).toEqual(['baking']);
});

test('the topic field is closed for the next question', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Add');
  await pressLabel('Post');
  await app.sendResponse(POST_REQUEST, QUESTION, 201);

  await pressLabel('Back');
  await pressLabel('Ask');

  expect(screen.getByText('Things I know well')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Things I know well')).toBeNull();
});
