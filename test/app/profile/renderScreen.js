import { GROWTH_TITLES } from '@lamplike/rules';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { getDeviceTimeZone } from '@utils/deviceLocale';
import { advanceTime, pressElement, renderApp } from '../renderApp';
import { ASKER } from '../thread/builders';

export function buildMe(overrides) {
  return {
    ...ASKER,
    lampsReceived: 0,
    peopleHelped: 0,
    questionCount: 0,
    answerCount: 0,
    lumens: 0,
    titles: [GROWTH_TITLES[0]],
    displayedTitleId: null,
    interests: [],
    blockedMemberIds: [],
    language: 'en',
    timezone: getDeviceTimeZone(),
    notify: { reply: true, lamp: true, title: true },
    ...overrides,
  };
}

/** Mounts the app with renderApp and navigates to the route `name`. */
export async function renderScreen(name, { params, viewer } = {}) {
  // renderApp waits for an English heading, so `viewer.language` applies after it.
  const app = await renderApp({
    viewer: buildMe({ ...viewer, language: 'en' }),
  });
  await app.sendResponse('GET /me', buildMe(viewer));
  await navigateTo(name, params);
  return app;
}

export async function navigateTo(name, params) {
  act(() => navigationRef.navigate(name, params));
  await advanceTime();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}
