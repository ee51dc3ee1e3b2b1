import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { advanceTime, pressElement, renderApp } from '../renderApp';
import { QUESTION_ID } from './builders';

export const THREAD_REQUEST = `GET /questions/${QUESTION_ID}`;

export async function navigateToThread(params) {
  act(() =>
    navigationRef.navigate('Thread', { questionId: QUESTION_ID, ...params }),
  );
  await advanceTime();
}

/** Mounts the app with renderApp and navigates to the thread. */
export async function renderThread({ params, viewer } = {}) {
  const app = await renderApp({ viewer });
  await navigateToThread(params);
  return app;
}

export async function renderLoadedThread(threadResponse, options) {
  const app = await renderThread(options);
  await app.sendResponse(THREAD_REQUEST, threadResponse);
  return app;
}

/** Emits `thread.changed` and answers the resulting request. */
export async function refetchThread(app, responseBody, status) {
  await app.emitEvent({ type: 'thread.changed', questionId: QUESTION_ID });
  await app.sendResponse(THREAD_REQUEST, responseBody, status);
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}
