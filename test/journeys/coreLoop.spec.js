import { MINUTE_MS } from '@lamplike/rules';
import { createStandInModel } from '../../dev/server/standInModel.js';
import { VALID_QUESTION, VALID_REPLY } from '../support/factories.js';
import { fillQuestion } from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import {
  findAlert,
  findButton,
  findField,
  findText,
} from './support/locators.js';
import { submitOnboarding, submitSignUp } from './support/signIn.js';
import {
  findCard,
  findLamp,
  openThread,
  postFromComposer,
} from './support/thread.js';

const AI_LABEL = 'AI guide — a starting point';
const LAMP_NOTIFICATION = 'Noor lit a lamp on your reply';

test('the core loop: sign up, ask, AI starting point, analogy, lamp, notification', async ({
  startServer,
  openApp,
}) => {
  test.slow();
  const server = await startServer({
    environment: { AI_DELAY_MINUTES: '1' },
    model: createStandInModel(),
  });
  const askerPage = await openApp(server.guest);
  const guidePage = await openApp(server.guest);

  await test.step('one member signs up and asks', async () => {
    await submitSignUp(askerPage);
    await submitOnboarding(askerPage, 'Noor');
    await fillQuestion(askerPage);
    await findButton(askerPage, 'Post').click();
    await expect(findText(askerPage, 'in about 1 minute')).toBeVisible();
  });

  await test.step('a minute later, one labelled AI reply appears', async () => {
    server.clock.advanceBy(MINUTE_MS);
    await expect(findCard(askerPage, AI_LABEL)).toHaveCount(1);
  });

  await test.step('a second member answers with an analogy', async () => {
    await submitSignUp(guidePage);
    await submitOnboarding(guidePage, 'Tomas');
    await openThread(guidePage, VALID_QUESTION);
    await findButton(guidePage, 'What is it like?').click();
    await findField(guidePage, 'It’s like…').fill('a water slide');
    await postFromComposer(guidePage, 'Your explanation', VALID_REPLY.body);
    await expect(findLamp(guidePage, VALID_REPLY)).toHaveAccessibleName(
      /^0 lamps/,
    );
    await expect(askerPage.getByRole('article')).toContainText([
      AI_LABEL,
      'a water slide',
    ]);
    await expect(askerPage.getByRole('article')).toHaveCount(2);
  });

  await test.step("the asker's lamp raises the count on the guide's screen", async () => {
    await findLamp(askerPage, VALID_REPLY).click();
    await expect(findAlert(guidePage, LAMP_NOTIFICATION)).toBeVisible();
    await expect(findLamp(guidePage, VALID_REPLY)).toHaveAccessibleName(
      /^1 lamp/,
    );
    await expect(findLamp(askerPage, VALID_REPLY)).toBeChecked();
  });

  await test.step("the lamp is in the guide's notifications", async () => {
    await findButton(guidePage, 'Back').click();
    await findButton(guidePage, 'Notifications, 1 unread').click();
    await expect(
      guidePage.getByRole('button', { name: LAMP_NOTIFICATION }),
    ).toContainText(VALID_REPLY.body);
  });
});
