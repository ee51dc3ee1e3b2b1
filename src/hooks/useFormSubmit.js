import { useRef } from 'react';
import { setFieldErrors } from '@utils/formErrors';
import { useErrorToast } from './useErrorToast';

/**
 * Returns a handler that validates `form` and awaits `onSubmit(values)`, one
 * call at a time. A failure shows beside its fields, or else as a toast.
 */
export function useFormSubmit(form, onSubmit) {
  const showErrorToast = useErrorToast();
  const isSubmittingRef = useRef(false);

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(values => onSubmit(values))();
    } catch (error) {
      if (!setFieldErrors(form, error)) {
        showErrorToast(error, submitForm);
      }
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
