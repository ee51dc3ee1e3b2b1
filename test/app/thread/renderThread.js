import { act } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { advanceTime, renderApp } from '../renderApp';
import { QUESTION_ID } from './builders';

export const THREAD_REQUEST = `GET /questions/${QUESTION_ID}`;

/** Mounts the app with renderApp and navigates to the thread. */
export async function renderThread({ params, viewer } = {}) {
  const app = await renderApp({ viewer });
  act(() =>
    navigationRef.navigate('Thread', { questionId: QUESTION_ID, ...params }),
  );
  await advanceTime();
  return app;
}

export async function renderLoadedThread(threadResponse, options) {
  const app = await renderThread(options);
  await app.sendResponse(THREAD_REQUEST, threadResponse);
  return app;
}
