import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressElement } from './renderApp';
import { buildReply, buildThreadResponse } from './thread/builders';
import { renderLoadedThread } from './thread/renderThread';

const THREAD = buildThreadResponse([buildReply('10')]);

afterEach(() => {
  act(() => onlineManager.setOnline(true));
});

test('an unlit lamp is an unchecked switch whose name has the count', async () => {
  await renderLoadedThread(THREAD);

  expect(
    screen.getByRole('switch', { name: 'Light a lamp · 0' }),
  ).not.toBeChecked();
});

test('a lit lamp is a checked switch whose name has the count', async () => {
  await renderLoadedThread(THREAD);

  await pressElement(screen.getByRole('switch'));

  expect(screen.getByRole('switch', { name: 'Lit · 1' })).toBeChecked();
});

test('going offline is announced once with two screens mounted', async () => {
  await renderLoadedThread(THREAD);
  jest.clearAllMocks();

  act(() => onlineManager.setOnline(false));

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual([[expect.stringContaining('You’re offline'), { queue: true }]]);
});
