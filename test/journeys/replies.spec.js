import {
  createMembers,
  createQuestion,
  createReply,
} from '../support/factories.js';
import { createThread } from '../support/threads.js';
import { expect, test } from './support/fixtures.js';
import { findButton, findField, findText } from './support/locators.js';
import {
  deleteFromMenu,
  findCard,
  findLamp,
  openThread,
  postFromComposer,
} from './support/thread.js';

test('a full analogy card is previewed, posted and shown live to the asker', async ({
  server,
  openApp,
}) => {
  const [asker, guide] = await createMembers(server, 2);
  const question = await createQuestion(asker, { familiarWith: ['skiing'] });
  const askerPage = await openThread(await openApp(asker), question);
  const page = await openThread(await openApp(guide), question);
  const expectedText =
    /just now.?It’s likea ski liftThe lift carries each skier uphill\.What stands for whatvoltage.heightWhere it stops workingSkiers get tired\./u;

  await findButton(page, 'What is it like?').click();
  await findField(page, 'It’s like…').fill("It's like a ski lift");
  await expect(findText(page, 'skiing')).toBeVisible();
  await findField(page, 'Your explanation').fill(
    'The lift carries each skier uphill.',
  );
  await findButton(page, 'Add: What stands for what').click();
  await findField(page, 'Idea 1').fill('voltage');
  await findField(page, 'Familiar thing 1').fill('height');
  await findButton(page, 'Add: Another pair').click();
  await findButton(page, 'Add: Where it stops working').click();
  await findField(page, 'Where it stops working').fill('Skiers get tired.');
  await findButton(page, 'Preview').click();
  await expect(findCard(page, 'a ski lift')).toHaveText(expectedText);
  await findButton(page, 'Post').click();

  await expect(findCard(askerPage, 'a ski lift')).toHaveText(expectedText);
});

test('a reply to a reply shows exactly as typed, under its quote', async ({
  server,
  openApp,
}) => {
  const { guide, reader, question } = await createThread(server);
  const symbols = "a*b*c $5 and $10 <b>x</b> '; -- {{name}} $t(back)";
  const body = `    if (x < y) {\n      ${symbols}\n\n    }`;
  await createReply(guide, question, { body: symbols });
  const page = await openThread(await openApp(reader), question);

  await findButton(findCard(page, symbols), 'Reply').click();
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await postFromComposer(page, 'Your reply', body);

  await expect(findCard(page, body)).toContainText(
    `${guide.nickname}: ${symbols}`,
  );
  expect(await findCard(page, body).innerText()).toContain(body);
});

test('the asker says it back after lighting a lamp', async ({
  server,
  openApp,
}) => {
  const { asker, question, reply } = await createThread(server);
  const body = 'So a battery in a drawer has voltage but no current.';
  const page = await openThread(await openApp(asker), question);
  const sayBackButton = findButton(page, 'Say it back in your own words');

  await findLamp(page, reply).click();
  await sayBackButton.click();
  await postFromComposer(page, 'In your own words', body);

  await expect(findCard(page, body)).toContainText('Asker');
  await expect(findCard(page, body)).toContainText(reply.body);
  await expect(sayBackButton).toBeHidden();
});

test('an edit reaches another member live', async ({ server, openApp }) => {
  const { asker, guide, question, reply } = await createThread(server);
  const body = 'Voltage is how hard the tap pushes.';
  const askerPage = await openThread(await openApp(asker), question);
  const page = await openThread(await openApp(guide), question);

  await findButton(page, 'Reply options').click();
  await findButton(page, 'Edit').click();
  await expect(findField(page, 'Your explanation')).toHaveValue(reply.body);
  await findField(page, 'Your explanation').fill(body);
  await findButton(page, 'Save').click();

  await expect(findCard(askerPage, body)).toContainText('edited');
});

test('a deletion removes the text and its quote from another member’s screen', async ({
  server,
  openApp,
}) => {
  const { asker, guide, question, reply } = await createThread(server);
  const response = await createReply(asker, question, {
    body: 'What does the pushing?',
    replyToId: reply.id,
  });
  const askerPage = await openThread(await openApp(asker), question);
  const page = await openThread(await openApp(guide), question);

  await deleteFromMenu(
    page,
    findButton(findCard(page, reply.body), 'Reply options'),
  );

  await expect(findCard(askerPage, response.body)).toContainText('[deleted]');
  await expect(findText(askerPage, reply.body)).toHaveCount(0);
});

test('a deleted question leaves the Feed', async ({ server, openApp }) => {
  const { asker, question } = await createThread(server);
  const page = await openThread(await openApp(asker), question);

  await deleteFromMenu(page, findButton(page, 'Question options'));

  await expect(findText(page, 'No questions yet')).toBeVisible();
});
