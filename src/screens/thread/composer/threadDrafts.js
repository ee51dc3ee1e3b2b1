import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectMemberId } from '@store/authSlice';
import { getDraftKey, listDraftKeys, loadDraft } from '@store/draftStorage';

// Modes that differ only in wording share a draft.
const DRAFT_MODES = {
  answer: 'answer',
  followUp: 'answer',
  reply: 'reply',
  buildOn: 'reply',
  sayBack: 'reply',
  edit: 'edit',
};

/** Returns the name of the draft that the Composer keeps for its route params. */
export function getDraftName({ questionId, mode, replyId }) {
  const segments = [DRAFT_MODES[mode], replyId].filter(Boolean);
  return getNamePrefix(questionId) + segments.join('/');
}

/** Returns a thread's drafts, each `{ mode, replyId, values }`, as of the screen's last focus. */
export function useThreadDrafts(questionId) {
  const memberId = useSelector(selectMemberId);
  const [drafts, setDrafts] = useState([]);

  useFocusEffect(
    useCallback(() => {
      loadThreadDrafts(memberId, questionId).then(setDrafts);
    }, [memberId, questionId]),
  );

  return drafts;
}

function getNamePrefix(questionId) {
  return `thread/${questionId}/`;
}

async function loadThreadDrafts(memberId, questionId) {
  const keyPrefix = getDraftKey(memberId, getNamePrefix(questionId));
  const drafts = [];
  for (const draftKey of await listDraftKeys(memberId)) {
    const storedDraft =
      draftKey.startsWith(keyPrefix) && (await loadDraft(draftKey));
    if (storedDraft) {
      const [mode, replyId] = draftKey.slice(keyPrefix.length).split('/');
      drafts.push({ mode, replyId, values: storedDraft.values });
    }
  }
  return drafts;
}
