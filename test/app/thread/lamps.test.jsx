import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressElement } from '../renderApp';
import {
  buildLampEvent,
  buildReply,
  buildThreadResponse,
  QUESTION_ID,
} from './builders';
import { renderLoadedThread, THREAD_REQUEST } from './renderThread';

const LIGHT_REQUEST = 'POST /replies/10/lamp';
const UNLIGHT_REQUEST = 'DELETE /replies/10/lamp';
const THREAD = buildThreadResponse([buildReply('10')]);
const LIT_RESPONSE = { replyId: '10', lit: true, lampCount: 1, lampVersion: 1 };
const UNLIT_RESPONSE = {
  replyId: '10',
  lit: false,
  lampCount: 0,
  lampVersion: 2,
};

const getLamp = () => screen.getByRole('switch');

async function tapLamp(tapCount = 1) {
  for (let index = 0; index < tapCount; index += 1) {
    await pressElement(getLamp());
  }
}

test('a lamp shows as lit before the response', async () => {
  await renderLoadedThread(THREAD);

  await tapLamp();

  expect(getLamp()).toHaveTextContent('Lit · 1');
});

test('quick taps send one request at a time', async () => {
  const app = await renderLoadedThread(THREAD);

  await tapLamp(3);

  expect(app.getPendingRequests(LIGHT_REQUEST)).toHaveLength(1);
  expect(app.getPendingRequests(UNLIGHT_REQUEST)).toHaveLength(0);
});

test('two taps before a re-render cancel each other', async () => {
  await renderLoadedThread(THREAD);
  await tapLamp();

  fireEvent.press(getLamp());
  fireEvent.press(getLamp());
  await advanceTime();

  expect(getLamp()).toHaveTextContent('Lit · 1');
});

test('light, unlight, light on a slow network ends lit without unlighting', async () => {
  const app = await renderLoadedThread(THREAD);

  await tapLamp(3);
  await app.sendResponse(LIGHT_REQUEST, LIT_RESPONSE);
  await app.sendResponse(LIGHT_REQUEST, LIT_RESPONSE);

  expect(getLamp()).toHaveTextContent('Lit · 1');
  expect(app.getPendingRequests(UNLIGHT_REQUEST)).toHaveLength(0);
});

test('light, unlight on a slow network stays unlit through both responses', async () => {
  const app = await renderLoadedThread(THREAD);
  await tapLamp(2);

  await app.sendResponse(LIGHT_REQUEST, LIT_RESPONSE);
  expect(getLamp()).toHaveTextContent('Light a lamp · 0');

  await app.sendResponse(UNLIGHT_REQUEST, UNLIT_RESPONSE);
  expect(getLamp()).toHaveTextContent('Light a lamp · 0');
});

test('a lamp whose event precedes its response counts once', async () => {
  const app = await renderLoadedThread(THREAD);
  await tapLamp();

  await app.emitEvent(buildLampEvent('10', LIT_RESPONSE));

  expect(getLamp()).toHaveTextContent('Lit · 1');
});

test('a response does not undo the count of a newer event', async () => {
  const app = await renderLoadedThread(THREAD);
  await tapLamp();
  await app.emitEvent(buildLampEvent('10', { lampCount: 2, lampVersion: 2 }));

  await app.sendResponse(LIGHT_REQUEST, LIT_RESPONSE);

  expect(getLamp()).toHaveTextContent('Lit · 2');
});

test('a refetch that started earlier does not unlight a lamp', async () => {
  const app = await renderLoadedThread(THREAD);
  await app.emitEvent({ type: 'thread.changed', questionId: QUESTION_ID });
  await tapLamp();
  await app.sendResponse(LIGHT_REQUEST, LIT_RESPONSE);

  await app.sendResponse(THREAD_REQUEST, THREAD);

  expect(getLamp()).toHaveTextContent('Lit · 1');
});

test('a refusal restores the lamp and gives the reason', async () => {
  const app = await renderLoadedThread(THREAD);
  await tapLamp();

  await app.sendResponse(LIGHT_REQUEST, { error: { code: 'suspended' } }, 403);

  expect(getLamp()).toHaveTextContent('Light a lamp · 0');
  expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
});

test('Retry repeats a tap that failed', async () => {
  const app = await renderLoadedThread(THREAD);
  await tapLamp();
  await app.sendResponse(
    LIGHT_REQUEST,
    { error: { code: 'database_unavailable' } },
    503,
  );

  await pressElement(screen.getByRole('button', { name: 'Retry' }));
  await app.sendResponse(LIGHT_REQUEST, LIT_RESPONSE);

  expect(getLamp()).toHaveTextContent('Lit · 1');
});
