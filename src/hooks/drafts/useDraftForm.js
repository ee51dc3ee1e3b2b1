import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectMemberId } from '@store/authSlice';
import {
  getDraftKey,
  loadDraft,
  removeDraft,
  saveDraft,
} from '@store/draftStorage';
import { useDraftPhotos } from './useDraftPhotos';

/**
 * Creates a form that is stored under `draftName` whenever it differs from
 * `defaultValues`, which must include `photos`. `draftName` and `defaultValues`
 * are fixed while the component is mounted.
 */
export function useDraftForm({ draftName, schema, ...options }) {
  const [defaultValues] = useState(options.defaultValues);
  const draftKey = getDraftKey(useSelector(selectMemberId), draftName);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const photos = useDraftPhotos(form);
  // Stored with every change, so a retry after a restart sends the same key.
  const idempotencyKeyRef = useRef(null);
  // One of 'loading', 'empty', 'saved' and 'failed'.
  const [status, setStatus] = useState('loading');

  async function storeValues() {
    const values = form.getValues();
    const idempotencyKey = idempotencyKeyRef.current;
    try {
      if (isDeepEqual(values, defaultValues)) {
        await removeDraft(draftKey);
        setStatus('empty');
      } else {
        await saveDraft(draftKey, { values, idempotencyKey });
        setStatus('saved');
      }
    } catch {
      setStatus('failed');
    }
  }

  const handleValuesChange = useEffectEvent(storeValues);
  const handleDraftLoad = useEffectEvent(storedDraft => {
    idempotencyKeyRef.current = storedDraft?.idempotencyKey ?? nanoid();
    if (storedDraft) {
      form.reset({ ...defaultValues, ...storedDraft.values });
    }
    setStatus(storedDraft ? 'saved' : 'empty');
  });

  useEffect(() => {
    loadDraft(draftKey).then(storedDraft => handleDraftLoad(storedDraft));
  }, [draftKey]);

  const isLoading = status === 'loading';
  useEffect(() => {
    if (isLoading) {
      return undefined;
    }
    return form.subscribe({
      formState: { values: true },
      callback: () => handleValuesChange(),
    });
  }, [form, isLoading]);

  /** The stored values can be newer than this form's, if its screen was reopened. */
  async function loadLatestValues() {
    return (await loadDraft(draftKey))?.values ?? form.getValues();
  }

  async function renewIdempotencyKey() {
    idempotencyKeyRef.current = nanoid();
    await storeValues();
  }

  async function clearDraft() {
    form.getValues('photos').forEach(photos.removePhoto);
    form.reset(defaultValues);
    await renewIdempotencyKey();
  }

  return {
    form,
    photos,
    status,
    isLoading,
    getIdempotencyKey: () => idempotencyKeyRef.current,
    loadLatestValues,
    renewIdempotencyKey,
    clearDraft,
  };
}
