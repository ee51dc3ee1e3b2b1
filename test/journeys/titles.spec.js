import {
  createLamp,
  createMember,
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
  VALID_REPLY,
} from '../support/factories.js';
import { grantLumens } from '../support/lumens.js';
import { expect, test } from './support/fixtures.js';
import {
  findAlert,
  findButton,
  findText,
  openTab,
} from './support/locators.js';
import { confirmDialog, openFromProfile } from './support/profile.js';
import { openThread, postFromComposer } from './support/thread.js';

async function buyLighthouseTitle(page) {
  await openFromProfile(page, 'Title Shop');
  await findButton(page, 'Buy Lighthouse of Wisdom').click();
  await confirmDialog(page, 'Buy');
}

test('Acceptance 8: a fifth answer with three lamps adds Little Guide to the collection', async ({
  server,
  openApp,
}) => {
  const [asker, guide] = await createMembers(server, 2);
  const question = await createQuestion(asker);
  const replies = await Promise.all(
    Array.from({ length: 4 }, () => createReply(guide, question)),
  );
  await Promise.all(replies.slice(0, 3).map(reply => createLamp(asker, reply)));
  const page = await openApp(guide);
  await openTab(page, 'Profile');
  await expect(
    findText(page, 'Little Guide comes with 5 answers and 3 lamps.'),
  ).toBeVisible();

  await openTab(page, 'Feed');
  await openThread(page, question);
  await findButton(page, 'What is it like?').click();
  await postFromComposer(page, 'Your explanation', VALID_REPLY.body);

  await expect(
    findAlert(page, 'You earned the title “Little Guide”'),
  ).toBeVisible();
  await findButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(page.getByRole('radio', { name: 'Little Guide' })).toBeVisible();
  await expect(page.getByRole('group', { name: '5 answers' })).toBeVisible();
});

test('Acceptance 9: a 300-lumen title is refused at a balance of 150', async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  await grantLumens(server, member, 150);
  const page = await openApp(member);

  await buyLighthouseTitle(page);

  await expect(findAlert(page, 'You don’t have enough lumens')).toBeVisible();
  await expect(findText(page, '150 lumens')).toBeVisible();
  await expect(findButton(page, 'Buy Lighthouse of Wisdom')).toBeEnabled();
  expect(await fetchBody(member, '/me')).toMatchObject({ lumens: 150 });
});

test('a purchased title can be equipped', async ({ server, openApp }) => {
  const member = await createMember(server);
  await grantLumens(server, member, 340);
  const page = await openApp(member);

  await buyLighthouseTitle(page);
  await findButton(page, 'Equip Lighthouse of Wisdom').click();

  await findButton(page, 'Back').click();
  await expect(
    page.getByRole('radio', { name: 'Lighthouse of Wisdom' }),
  ).toBeChecked();
  await expect(page.getByRole('group', { name: /^40 lumens/ })).toBeVisible();
});
