import { normalizeLine } from '@lamplike/rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFormControl } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import '@locales/i18n';
import { TextField } from './TextField';

function renderField() {
  const form = createFormControl({ defaultValues: { title: '' } });
  render(
    <TextField
      control={form.control}
      name="title"
      label="Title"
      hint="Keep it short."
      limits={{ max: 3 }}
      normalizeText={normalizeLine}
    />,
  );
  return form;
}

function setRequiredError(form) {
  act(() => form.setError('title', { message: 'required' }));
}

test('an error is announced with the label of its field', () => {
  setRequiredError(renderField());

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Title: Please fill this in.', { queue: true });
});

test('a valid field has its hint as the accessibility hint', () => {
  renderField();

  expect(screen.getByLabelText('Title')).toHaveProp(
    'accessibilityHint',
    'Keep it short.',
  );
});

test('an invalid field has its error as the accessibility hint', () => {
  setRequiredError(renderField());

  expect(screen.getByLabelText('Title')).toHaveProp(
    'accessibilityHint',
    'Please fill this in.',
  );
});

test.each([
  ['abc', '3 / 3', 'text-muted'],
  ['abcd', '4 / 3', 'text-danger'],
])('the counter for "%s" reads %s in %s', (text, counter, expectedClass) => {
  renderField();

  fireEvent.changeText(screen.getByLabelText('Title'), text);

  expect(screen.getByText(counter).props.className).toContain(expectedClass);
});
