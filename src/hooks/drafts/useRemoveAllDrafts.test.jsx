import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { renderHook } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesProvider } from '@services/ServicesProvider';
import { getDraftKey, saveDraft } from '@store/draftStorage';
import { useRemoveAllDrafts } from './useRemoveAllDrafts';

function saveDraftWithPhotos(memberId, draftName, photos) {
  return saveDraft(getDraftKey(memberId, draftName), { values: { photos } });
}

async function removeDraftsOf(memberId) {
  const photos = { deleteFile: jest.fn() };
  const store = configureStore({
    reducer: () => ({ auth: { user: { id: memberId } } }),
  });
  const { result } = renderHook(useRemoveAllDrafts, {
    wrapper: ({ children }) => (
      <ServicesProvider services={{ photos }}>
        <StoreProvider store={store}>{children}</StoreProvider>
      </ServicesProvider>
    ),
  });
  await result.current();
  return photos;
}

beforeEach(() => AsyncStorage.clear());

test('removes only the signed-in member’s drafts', async () => {
  await saveDraftWithPhotos('1', 'question', []);
  await saveDraftWithPhotos('1', 'reply/7', []);
  await saveDraftWithPhotos('12', 'question', []);

  await removeDraftsOf('1');

  expect(await AsyncStorage.getAllKeys()).toEqual([
    getDraftKey('12', 'question'),
  ]);
});

test('deletes the drafts’ local photo copies', async () => {
  await saveDraftWithPhotos('1', 'question-edit/7', [
    { fileName: 'a.jpg', url: null },
    { fileName: null, url: '/photos/attached' },
  ]);

  const photos = await removeDraftsOf('1');

  expect(photos.deleteFile.mock.calls).toEqual([['a.jpg']]);
});
