import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { setFieldErrors } from '@utils/formErrors';
import { getPhotoId } from './useDraftPhotos';
import { useSubmitFeedback } from './useSubmitFeedback';

/**
 * Sends a draft from useDraftForm: through `updatePost(postId, content)` if
 * `postId` is given, and otherwise through `createPost(content, idempotencyKey)`.
 * Once the server confirms, the draft is cleared and, if its screen still has the
 * focus, `onSubmitted(post)` is called.
 */
export function useSubmitDraft(
  draft,
  { createPost, updatePost, postId, onSubmitted },
) {
  const { form, photos } = draft;
  const navigation = useNavigation();
  const feedback = useSubmitFeedback(postId ? 'edit' : 'post');
  const isSubmittingRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function sendValues(values, targetPostId) {
    const sentPhotos = await photos.uploadPhotos();
    const content = { ...values, photoUrls: sentPhotos.map(({ url }) => url) };
    const post = targetPostId
      ? await updatePost(targetPostId, content)
      : await createPost(content, draft.getIdempotencyKey());
    return { post, sentPhotos };
  }

  async function sendWithPhotoRetry(values, targetPostId) {
    try {
      return await sendValues(values, targetPostId);
    } catch (error) {
      if (error.fields?.photoUrls !== 'unavailable') {
        throw error;
      }
      // The server deletes an unattached photo after 24 hours.
      photos.resetUploads();
      return sendValues(values, targetPostId);
    }
  }

  async function submitValues(values, targetPostId) {
    Keyboard.dismiss();
    setIsSubmitting(true);
    const sentText = serializeText(form.getValues());
    const { post, sentPhotos } = await sendWithPhotoRetry(values, targetPostId);
    const latestValues = await draft.loadLatestValues();
    const hasLaterChanges =
      serializeText(latestValues) !== sentText ||
      serializePhotos(latestValues.photos) !== serializePhotos(sentPhotos);
    if (!hasLaterChanges) {
      await draft.clearDraft();
    }
    const isFocused = navigation.isFocused();
    feedback.showSuccess({ hasLaterChanges, isFocused });
    if (isFocused) {
      onSubmitted(post);
    }
  }

  async function submitAsNewPost() {
    await draft.renewIdempotencyKey();
    await submitForm();
  }

  function handleError(error, targetPostId) {
    if (error.code === 'not_found') {
      // The key may belong to a post that was deleted after an unconfirmed attempt.
      draft.renewIdempotencyKey();
    }
    if (error.code === 'already_posted') {
      feedback.showAlreadyPosted({
        onUpdate: () => submitForm(error.id),
        onPostAsNew: submitAsNewPost,
      });
    } else if (!setFieldErrors(form, error)) {
      feedback.showFailure(error, () => submitForm(targetPostId));
    }
  }

  async function submitForm(targetPostId) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(values => submitValues(values, targetPostId))();
    } catch (error) {
      handleError(error, targetPostId);
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { submitDraft: () => submitForm(postId), isSubmitting };
}

function serializeText(values) {
  return JSON.stringify({ ...values, photos: undefined });
}

function serializePhotos(photos) {
  return JSON.stringify(photos.map(getPhotoId));
}
