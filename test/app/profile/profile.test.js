import { screen } from '@testing-library/react-native';
import { pressElement } from '../renderApp';
import { GUIDE } from '../thread/builders';
import { buildMe, pressButton, renderScreen } from './renderScreen';

function renderProfile(viewer) {
  return renderScreen('Tabs', { params: { screen: 'Profile' }, viewer });
}

function renderMemberProfile(viewer) {
  return renderScreen('MemberProfile', {
    params: { memberId: GUIDE.id },
    viewer,
  });
}

async function openMemberMenu(viewer) {
  const app = await renderMemberProfile(viewer);
  await app.sendResponse(`GET /users/${GUIDE.id}`, buildMe(GUIDE));
  await pressButton('Member options');
  return app;
}

test('Profile refetches its counts when the tab is shown again', async () => {
  const app = await renderProfile();
  await app.sendResponse('GET /me', buildMe());
  await pressElement(screen.getByLabelText('Feed'));

  await pressElement(screen.getByLabelText('Profile'));
  await app.sendResponse('GET /me', buildMe({ lumens: 1230 }));

  expect(screen.getByLabelText('1,230 lumens')).toBeOnTheScreen();
});

test.each([
  ['Choose an interest and equip a title to earn 20 lumens.', {}],
  ['Choose an interest to earn 20 lumens.', { displayedTitleId: 'guide-seed' }],
  ['Equip a title to earn 20 lumens.', { interests: ['math'] }],
])('the profile bonus hint says "%s"', async (hint, viewer) => {
  await renderProfile(viewer);

  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test('a suspended member sees a notice', async () => {
  await renderProfile({ isSuspended: true });

  expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
});

test('a member who is not a moderator has no queue row', async () => {
  await renderProfile({ isModerator: false });

  expect(screen.getByText('Title Shop')).toBeOnTheScreen();
  expect(screen.queryByText('Moderator Queue')).toBeNull();
});

test('a member who is not a moderator cannot suspend', async () => {
  await openMemberMenu({ isModerator: false });

  expect(screen.getByText('Report')).toBeOnTheScreen();
  expect(screen.queryByText('Suspend')).toBeNull();
});

test('a moderator suspends a member from their profile', async () => {
  const app = await openMemberMenu({ isModerator: true });

  await pressButton('Suspend');
  await pressElement(screen.getByLabelText('Suspend'));
  await app.sendResponse(`POST /moderation/user/${GUIDE.id}/hide`, '', 204);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The member is suspended.',
  );
});

test('another member\'s profile is not headed "Mine" in Chinese', async () => {
  await renderMemberProfile({ language: 'zh' });

  expect(screen.getByRole('heading', { name: '成员主页' })).toBeOnTheScreen();
});

test("a member's answers are requested before their profile arrives", async () => {
  const app = await renderMemberProfile();

  expect(app.getPendingRequests(`GET /users/${GUIDE.id}/answers`)).toHaveLength(
    1,
  );
});

test('a recent lumen entry shows its date', async () => {
  const app = await renderScreen('LumenHistory');
  jest.setSystemTime(new Date(2027, 0, 6));
  const entry = {
    id: '1',
    reason: 'daily_first_answer',
    amount: 10,
    createdAt: new Date(2027, 0, 4, 12).toISOString(),
  };

  await app.sendResponse('GET /me/lumens', {
    items: [entry],
    nextCursor: null,
  });

  expect(screen.getByText('Jan 4, 2027')).toBeOnTheScreen();
});
