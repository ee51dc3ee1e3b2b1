import { useSelector } from 'react-redux';
import { useServices } from '@services/ServicesProvider';
import { selectMemberId } from '@store/authSlice';
import { listDraftKeys, loadDraft, removeDraft } from '@store/draftStorage';

/** Returns a function that deletes the member's drafts and their photo files. */
export function useRemoveAllDrafts() {
  const { photos: photoService } = useServices();
  const memberId = useSelector(selectMemberId);

  async function removeDraftWithPhotos(draftKey) {
    const storedDraft = await loadDraft(draftKey);
    const fileNames = (storedDraft?.values.photos ?? [])
      .map(photo => photo.fileName)
      .filter(Boolean);
    await Promise.all(
      fileNames.map(fileName => photoService.deleteFile(fileName)),
    );
    await removeDraft(draftKey);
  }

  return async function removeAllDrafts() {
    const draftKeys = await listDraftKeys(memberId);
    await Promise.all(draftKeys.map(removeDraftWithPhotos));
  };
}
