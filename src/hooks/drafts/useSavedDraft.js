import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectMemberId } from '@store/authSlice';
import { getDraftKey, loadDraft } from '@store/draftStorage';

/** Returns the values stored under `draftName` as of the screen's last focus, or null. */
export function useSavedDraft(draftName) {
  const draftKey = getDraftKey(useSelector(selectMemberId), draftName);
  const [storedDraft, setStoredDraft] = useState(null);

  useFocusEffect(
    useCallback(() => {
      loadDraft(draftKey).then(setStoredDraft);
    }, [draftKey]),
  );

  return storedDraft?.values ?? null;
}
