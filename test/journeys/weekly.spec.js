import {
  createLamp,
  createMember,
  createQuestion,
  createReply,
} from '../support/factories.js';
import { expect, test } from './support/fixtures.js';
import { findButton, findText, openTab } from './support/locators.js';

test('Acceptance 11: Weekly lists names alphabetically, without positions or numbers', async ({
  server,
  openApp,
}) => {
  server.clock.setTime('2027-01-06T12:00:00Z');
  const [wren, bramble, aiko, guide] = await Promise.all(
    ['Wren', 'bramble', 'Aiko', 'Tomas'].map(nickname =>
      createMember(server, { nickname }),
    ),
  );
  const question = await createQuestion(wren);
  const page = await openApp(wren);
  await openTab(page, 'Weekly');
  await expect(
    findText(page, 'A quiet week — light the first lamp.'),
  ).toBeVisible();
  await findButton(page, 'Browse questions').click();
  // Wren lights the earliest lamp and the most, so any ranking would start there.
  await createLamp(wren, await createReply(guide, question));
  const reply = await createReply(guide, question);
  await Promise.all(
    [wren, bramble, aiko].map(member => createLamp(member, reply)),
  );

  await openTab(page, 'Weekly');

  const list = page.getByTestId('weekly-list');
  await expect(list.getByRole('link')).toContainText([
    'Aiko',
    'bramble',
    'Wren',
    'Tomas',
  ]);
  await expect(list).not.toContainText(/\d/);
});
