import { MINUTE_MS } from '@lamplike/rules';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Text } from 'react-native';
import '@locales/i18n';
import { useActionMenu } from './ActionMenuProvider';
import { useConfirm } from './ConfirmProvider';
import { OverlayProviders } from './OverlayProviders';
import { useToast } from './ToastProvider';

const TRANSITION_DURATION_MS = 1000;
const MENU = { title: 'Options', actions: [] };
const DIALOG = { title: 'Delete this reply?', confirmLabel: 'Delete' };

function Wrapper({ children }) {
  return (
    <OverlayProviders>
      <Text>Screen content</Text>
      {children}
    </OverlayProviders>
  );
}

function renderOverlayHook(useOverlay) {
  return renderHook(useOverlay, { wrapper: Wrapper }).result.current;
}

/** Runs `action`, then the transition that it starts. */
async function runTransition(action) {
  await act(async () => {
    action();
  });
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

/** Android calls the newest listener first. */
function pressBackButton() {
  const [, listener] = BackHandler.addEventListener.mock.lastCall;
  listener();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener');
  jest.spyOn(Keyboard, 'dismiss');
});

describe.each([
  ['a sheet', useActionMenu, MENU],
  ['a dialog', useConfirm, DIALOG],
])('%s', (_name, useOverlay, options) => {
  beforeEach(async () => {
    const openOverlay = renderOverlayHook(useOverlay);
    await runTransition(() => openOverlay(options));
  });

  test('hides the screen from screen readers', () => {
    expect(
      screen.getByRole('heading', { name: options.title }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Screen content')).toBeNull();
  });

  test('moves screen reader focus to its title', () => {
    const [target, eventType] =
      AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;

    expect([eventType, target.props.children]).toEqual([
      'focus',
      options.title,
    ]);
  });

  test('dismisses the keyboard', () => {
    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  test.each([
    ['Android’s back button', pressBackButton],
    [
      'VoiceOver’s escape gesture',
      () => fireEvent(screen.getByRole('heading'), 'accessibilityEscape'),
    ],
  ])('returns to the screen on %s', async (_trigger, dismissOverlay) => {
    await runTransition(dismissOverlay);

    expect(screen.queryByText(options.title)).toBeNull();
    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });
});

test('Android’s back button declines a confirmation', async () => {
  const requestConfirmation = renderOverlayHook(useConfirm);
  const handleResult = jest.fn();
  await runTransition(() => requestConfirmation(DIALOG).then(handleResult));

  await runTransition(pressBackButton);

  expect(handleResult).toHaveBeenCalledWith(false);
});

test('the screen stays hidden when a menu action opens a dialog', async () => {
  const [showActionMenu, requestConfirmation] = renderOverlayHook(
    function useOverlays() {
      return [useActionMenu(), useConfirm()];
    },
  );
  const action = {
    label: 'Remove',
    onPress: () => requestConfirmation(DIALOG),
  };
  await runTransition(() => showActionMenu({ ...MENU, actions: [action] }));

  await runTransition(() => fireEvent.press(screen.getByText('Remove')));

  expect(screen.getByRole('heading')).toHaveTextContent(DIALOG.title);
  expect(screen.queryByText('Screen content')).toBeNull();
});

test('a toast is announced each time it is shown', async () => {
  const showToast = renderOverlayHook(useToast);

  await runTransition(() => showToast({ message: 'Posted.' }));
  await runTransition(() => showToast({ message: 'Posted.' }));

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual([
    ['Posted.', { queue: true }],
    ['Posted.', { queue: true }],
  ]);
});

test.each([
  { hasAction: false, hasScreenReader: true, expectedCount: 0 },
  { hasAction: true, hasScreenReader: false, expectedCount: 0 },
  { hasAction: true, hasScreenReader: true, expectedCount: 1 },
])(
  '$expectedCount toasts remain after a minute (action: $hasAction, screen reader: $hasScreenReader)',
  async ({ hasAction, hasScreenReader, expectedCount }) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(
      hasScreenReader,
    );
    const showToast = renderOverlayHook(useToast);
    const action = hasAction ? { label: 'Retry' } : undefined;
    await runTransition(() => showToast({ message: 'Not posted.', action }));

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.queryAllByRole('alert')).toHaveLength(expectedCount);
  },
);
