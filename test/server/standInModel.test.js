import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createStandInModel } from '../../dev/server/standInModel.js';
import { parseCard } from '../../server/src/guide/card.js';

describe('the stand-in model', () => {
  const cases = [
    ['What is voltage?', /stand-in/],
    ['전압이 뭔가요?', /개발용 대역/],
    ['电压是什么？', /开发用的替身/],
  ];
  for (const [content, expectedNotice] of cases) {
    it(`answers "${content}" with a usable card that discloses the stand-in`, async () => {
      const completion = await createStandInModel().requestCompletion([
        { role: 'user', content },
      ]);
      assert.match(parseCard(completion).body, expectedNotice);
    });
  }
});
