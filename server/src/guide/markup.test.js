import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { stripMarkup } from './markup.js';

describe('stripMarkup converts', () => {
  const cases = [
    ['**Voltage** is the *push*.', 'Voltage is the push.'],
    ['***Very*** much so.', 'Very much so.'],
    ['**A *big* push**', 'A big push'],
    ['**전압**은 미는 힘', '전압은 미는 힘'],
    ['这就是**电压**的意思', '这就是电压的意思'],
    ['## Idea\n\nText\n\n---\n\nMore', 'Idea\n\nText\n\nMore'],
    ['* one\n  - two', '• one\n  • two'],
    ['It is _not_ used up.', 'It is not used up.'],
    ['| Idea | Thing |\n|---|:-:|\n| V | push |', 'Idea | Thing\nV | push'],
    ['```markdown\n**All** of it\n```', 'All of it'],
    ['> A quote', 'A quote'],
    ['Call `f(*args)` or **`g()`**.', 'Call f(*args) or g().'],
    [
      'Try:\n```python\n# twice\n  x = a *b* c\n```\nDone',
      'Try:\n# twice\n  x = a *b* c\nDone',
    ],
    ['```text\nNever closed', 'Never closed'],
    ['[Ohm](https://example.org/ohm)', 'Ohm (https://example.org/ohm)'],
    ['One<br><br>Two\\n\\nThree', 'One\n\nTwo\n\nThree'],
    ['So \\( V = IR \\), $x^2$ and $$y$$.', 'So V = IR, x^2 and y.'],
  ];
  for (const [text, expectedText] of cases) {
    it(JSON.stringify(text), () =>
      assert.equal(stripMarkup(text), expectedText),
    );
  }
});

describe('stripMarkup preserves', () => {
  const texts = [
    'a*b*c',
    '2 * 3 * 4',
    '(a+b)*(c+d)*(e+f)',
    '2**3 + 4**2',
    '长*宽*高',
    '*args, **kwargs',
    '$5 and $10',
    '$5-$10',
    '__init__ and snake_case_name',
    'x < y and <b>x</b>',
    '#include and C#',
    '|x| + |y|',
    '-5 is negative',
    '1. First\n2. Second',
    'A line ends with \\n.',
  ];
  for (const text of texts) {
    it(JSON.stringify(text), () => assert.equal(stripMarkup(text), text));
  }
});
