import fc from 'fast-check';
import { splitLinks } from './splitLinks';

function getLinks(text) {
  return splitLinks(text)
    .filter(segment => segment.isLink)
    .map(segment => segment.text);
}

test.each([
  ['See https://example.org/a?b=1#c.', 'https://example.org/a?b=1#c'],
  [
    '(http://example.org/wiki/Mole_(unit))',
    'http://example.org/wiki/Mole_(unit)',
  ],
  ['Https://Example.org works', 'Https://Example.org'],
  ['见https://example.org/a，然后再说。', 'https://example.org/a'],
  ['https://example.org에서 보세요', 'https://example.org'],
  ['https://example.org/wiki/미분 참고', 'https://example.org/wiki/미분'],
])('finds the link in %j', (text, expectedLink) => {
  expect(getLinks(text)).toEqual([expectedLink]);
});

test.each([
  'ftp://example.org',
  'file:///notes.txt',
  'tel:123',
  'sam@example.org',
  'main.py',
  'http://',
])('%j is not a link', text => {
  expect(getLinks(text)).toEqual([]);
});

test('the segments join to the original text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('https://example.org/a', '\n    ', 'İ', '👩‍🔬', '。'),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const text = fragments.join('');

      expect(
        splitLinks(text)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
