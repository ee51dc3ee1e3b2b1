import { MINUTE_MS } from '@lamplike/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { listDraftKeys } from '@store/draftStorage';
import { advanceTime, pressElement } from '../renderApp';
import { buildMe, navigateTo, pressButton, renderScreen } from './renderScreen';

test('a notification switch reverts when its request fails', async () => {
  const app = await renderScreen('Settings');
  await pressElement(screen.getByText('New titles'));
  expect(screen.getByLabelText('New titles')).not.toBeChecked();

  const request = await app.failRequest('PATCH /me', 'ETIMEDOUT');

  expect(request.body).toEqual({ notify: { title: false } });
  expect(screen.getByLabelText('New titles')).toBeChecked();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a taken nickname shows its error and stays in the field', async () => {
  const app = await renderScreen('EditProfile');
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Mina');
  await pressButton('Save');

  await app.sendResponse(
    'PATCH /me',
    { error: { code: 'nickname_taken' } },
    409,
  );

  expect(screen.getByRole('alert')).toHaveTextContent(
    /already has this nickname/,
  );
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mina');
});

test('leaving a form with unsaved changes asks for confirmation', async () => {
  await renderScreen('EditProfile');
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Mina');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['이용약관', '/terms?lang=ko'],
  ['개인정보 처리방침', '/privacy?lang=ko'],
  ['문의', '/contact?lang=ko'],
])('the link "%s" opens %s', async (name, expectedUrl) => {
  Linking.openURL.mockResolvedValue();
  await renderScreen('Settings', { viewer: { language: 'ko' } });

  await pressElement(screen.getByRole('link', { name }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('the deletion form still shows the nickname after a mismatch', async () => {
  const app = await renderScreen('DeleteAccount');
  fireEvent.changeText(screen.getByLabelText(/to confirm$/), 'Nora');
  await pressButton('Delete my account');

  await app.sendResponse(
    'DELETE /me',
    { error: { code: 'invalid_request', fields: { nickname: 'incorrect' } } },
    400,
  );

  expect(screen.getByText('That doesn’t match.')).toBeOnTheScreen();
  expect(screen.getByText('Type “Noor” to confirm')).toBeOnTheScreen();
});

test('deleting the account leaves no session, cache or draft in storage', async () => {
  const app = await renderScreen('Tabs', { params: { screen: 'Ask' } });
  fireEvent.changeText(
    await screen.findByLabelText('What don’t you get?'),
    'What is entropy?',
  );
  await navigateTo('DeleteAccount');
  expect(await listDraftKeys(buildMe().id)).toHaveLength(1);
  fireEvent.changeText(
    screen.getByLabelText('Type “Noor” to confirm'),
    buildMe().nickname,
  );
  await pressButton('Delete my account');

  await app.sendResponse('DELETE /me', '', 204);
  await advanceTime(MINUTE_MS);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
