import { HOUR_MS } from '@lamplike/rules';
import { VALID_QUESTION } from '../support/factories.js';
import { createBlankImage } from '../support/photos.js';
import {
  findThreadTitle,
  listQuestions,
  pickPhoto,
  openFilledAsk,
} from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import { findAlert, findButton, openTab } from './support/locators.js';

test('a question’s photo opens full screen', async ({ server, openApp }) => {
  const { page } = await openFilledAsk(server, openApp);
  await pickPhoto(page);
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();

  await findButton(page, 'Post').click();
  await findButton(page, 'Open photo 1 of 1').click();

  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty(
    'naturalWidth',
    80,
  );
});

test('a draft survives a reload, and uploads its expired photo again', async ({
  server,
  openApp,
}) => {
  const { member, page } = await openFilledAsk(server, openApp);
  await pickPhoto(page);
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
  await expect(page.getByLabel('Uploading photo 1')).toBeHidden();

  server.clock.advanceBy(25 * HOUR_MS);
  await page.reload();
  await openTab(page, 'Ask');
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
  await findButton(page, 'Post').click();

  await expect(findThreadTitle(page)).toBeVisible();
  expect(await listQuestions(member)).toMatchObject([
    { ...VALID_QUESTION, photoUrls: [expect.any(String)] },
  ]);
});

test('a GIF is refused with its reason, and the text still posts', async ({
  server,
  openApp,
}) => {
  const { page } = await openFilledAsk(server, openApp);

  await pickPhoto(page, await createBlankImage(8, 8).gif().toBuffer());

  await expect(findAlert(page, 'Only JPEG and PNG')).toBeVisible();
  await findButton(page, 'Remove photo 1').click();
  await findButton(page, 'Post').click();
  await expect(findThreadTitle(page)).toBeVisible();
});
