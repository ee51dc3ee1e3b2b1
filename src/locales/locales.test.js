import {
  ERROR_STATUS_BY_CODE,
  FIELD_ERROR_CODES,
  LUMEN_REWARDS,
  SUBJECTS,
  TITLES,
} from '@lamplike/rules';
import { en } from './en';
import { i18n } from './i18n';
import { ko } from './ko';
import { zh } from './zh';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

// Korean and Chinese have no singular form, so `_one` keys are English only.
function getPlaceholdersByKey(messages) {
  const entries = flattenMessages(messages)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]);
  return Object.fromEntries(entries);
}

test.each(Object.entries({ ko, zh }))(
  '%s has the same keys and placeholders as en',
  (_language, messages) => {
    expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
  },
);

test('every English plural has a singular form', () => {
  const keys = flattenMessages(en).map(([key]) => key);
  const missingKeys = keys
    .map(key => key.replace(/_other$/, '_one'))
    .filter(key => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});

test.each([
  ['error code', 'errors:codes.', Object.keys(ERROR_STATUS_BY_CODE)],
  ['field error code', 'errors:fields.', FIELD_ERROR_CODES],
  ['subject', 'subjects:', SUBJECTS],
  ['title', 'titles:names.', TITLES.map(title => title.id)],
  ['reward', 'titles:reasons.', Object.keys(LUMEN_REWARDS)],
])('every %s has a translation', (_name, prefix, codes) => {
  expect(codes.filter(code => !i18n.exists(prefix + code))).toEqual([]);
});

test.each([
  '{{minutes}}',
  '{{name}}',
  '$t(common:retry)',
  '<b>x</b>',
  '$5 and $& $1',
  "'; --",
])('interpolates %s unchanged', text => {
  expect(
    i18n.t('auth:codeEntry.description', { email: text, minutes: 10 }),
  ).toBe(`We sent a code to ${text}. It works for 10 minutes.`);
});
