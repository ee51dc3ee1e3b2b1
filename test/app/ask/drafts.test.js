import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { listDraftKeys } from '@store/draftStorage';
import { ASKER, buildThreadResponse, GUIDE } from '../thread/builders';
import {
  pressButton,
  refetchThread,
  renderLoadedThread,
} from '../thread/renderThread';
import {
  POST_REQUEST,
  pressLabel,
  QUESTION,
  renderFilledAsk,
  restartAsk,
  TITLE_LABEL,
  typeText,
} from './renderAsk';

test('a half-typed topic survives a restart', async () => {
  await renderFilledAsk();
  await pressLabel('Add');
  await typeText('Things I know well', 'bak');

  await restartAsk();

  expect(screen.getByLabelText('Things I know well')).toHaveDisplayValue('bak');
});

test('another account does not see the draft', async () => {
  await renderFilledAsk();

  await restartAsk(GUIDE);

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('');
});

test('a confirmed post removes the draft and its photo copy', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Gallery');
  await pressLabel('Post');

  await app.sendResponse(
    POST_REQUEST,
    { ...QUESTION, photoUrls: ['/photos/a.jpg'] },
    201,
  );

  expect(await listDraftKeys(ASKER.id)).toEqual([]);
  expect(app.photos.deleteFile).toHaveBeenCalledWith('a.jpg');
});

test('a confirmed discard removes the draft', async () => {
  await renderFilledAsk();

  await pressLabel('Discard draft');
  await pressLabel('Discard');

  expect(await listDraftKeys(ASKER.id)).toEqual([]);
});

test('a cancelled discard keeps the draft', async () => {
  await renderFilledAsk();

  await pressLabel('Discard draft');
  await pressLabel('Keep writing');

  expect(await listDraftKeys(ASKER.id)).toHaveLength(1);
});

test('a draft cannot be discarded while it is being posted', async () => {
  await renderFilledAsk();

  await pressLabel('Post');

  expect(screen.getByLabelText('Discard draft')).toBeDisabled();
});

test('a failed write is shown', async () => {
  await renderFilledAsk();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));

  await typeText(TITLE_LABEL, 'What is entropy?');

  expect(screen.getByText(/Couldn’t save the draft/)).toBeOnTheScreen();
});

test('an edit keeps its text if the question is deleted on another phone', async () => {
  const app = await renderLoadedThread(buildThreadResponse([]));
  jest.setSystemTime(new Date(QUESTION.createdAt));
  await pressButton('Question options');
  await pressButton('Edit');
  await typeText(TITLE_LABEL, 'What is entropy?');

  await refetchThread(app, { error: { code: 'not_found' } }, 404);

  expect(screen.getByText(/can no longer be edited/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue(
    'What is entropy?',
  );
});
