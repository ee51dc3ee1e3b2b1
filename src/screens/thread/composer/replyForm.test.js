import { getFieldErrors } from '@lamplike/rules';
import {
  createFormValues,
  createPreviewContent,
  replyFormSchema,
} from './replyForm';

const BLANK_PAIR = { idea: ' ', familiar: '' };
const PAIR = { idea: 'voltage', familiar: 'pressure' };
const VALUES = { ...createFormValues(), body: 'Voltage is the push.' };

test('blank pair rows are dropped', () => {
  const content = replyFormSchema.parse({
    ...VALUES,
    pairs: [BLANK_PAIR, PAIR, BLANK_PAIR],
  });

  expect(content.pairs).toEqual([PAIR]);
});

test('a half-filled pair is refused at its own row', () => {
  const { error } = replyFormSchema.safeParse({
    ...VALUES,
    pairs: [BLANK_PAIR, { idea: 'current', familiar: '' }],
  });

  expect(getFieldErrors(error)).toEqual({ 'pairs.1.familiar': 'required' });
});

test('the preview has the content that will be posted', () => {
  const values = {
    ...VALUES,
    analogyLead: "It's like a seesaw ",
    body: '\n    indented line\r\nnext line ',
    pairs: [{ idea: ' mass', familiar: 'a\nchild' }, BLANK_PAIR],
    analogyLimit: '  A seesaw has two seats. ',
  };

  expect(createPreviewContent(values)).toEqual(replyFormSchema.parse(values));
});
