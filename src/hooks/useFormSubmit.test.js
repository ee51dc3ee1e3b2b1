import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ApiError } from '@services/api/ApiError';
import { useFormSubmit } from './useFormSubmit';

const mockShowErrorToast = jest.fn();
jest.mock('./useErrorToast', () => ({
  useErrorToast: () => mockShowErrorToast,
}));

function renderForm(onSubmit) {
  const { result } = renderHook(() => {
    const form = useForm({
      defaultValues: { nickname: 'Mina', pairs: [{ idea: '' }] },
    });
    return { form, submitForm: useFormSubmit(form, onSubmit) };
  });
  return result.current;
}

beforeEach(() => mockShowErrorToast.mockClear());

test('submits once for a double tap', async () => {
  const onSubmit = jest.fn();
  const { submitForm } = renderForm(onSubmit);

  await act(() => Promise.all([submitForm(), submitForm()]));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'pairs.0.idea',
    'required',
    { code: 'invalid_request', fields: { 'pairs.0.idea': 'required' } },
  ],
  ['nickname', 'nickname_taken', { code: 'nickname_taken' }],
])('sets the error of field %s to %s', async (name, expected, refusal) => {
  const { form, submitForm } = renderForm(() =>
    Promise.reject(new ApiError(refusal)),
  );

  await act(submitForm);

  expect(form.getFieldState(name).error.message).toBe(expected);
  expect(mockShowErrorToast).not.toHaveBeenCalled();
});

test('shows a toast if the refused field is not in the form', async () => {
  const error = new ApiError({
    code: 'invalid_request',
    fields: { timezone: 'invalid' },
  });
  const { submitForm } = renderForm(() => Promise.reject(error));

  await act(submitForm);

  expect(mockShowErrorToast).toHaveBeenCalledWith(error, submitForm);
});
