import { sendLogin } from '../support/accounts.js';
import { createMember } from '../support/factories.js';
import { startInbox } from '../support/inbox.js';
import { expect, test as baseTest } from './support/fixtures.js';
import {
  findAlert,
  findButton,
  findField,
  findText,
  openTab,
} from './support/locators.js';
import {
  submitOnboarding,
  submitSignIn,
  submitSignUp,
} from './support/signIn.js';

const NEW_PASSWORD = 'a different passphrase';

const test = baseTest.extend({
  /** A real server whose mail goes over SMTP. `waitForCode(address)` reads it. */
  async server({ startServer }, provideFixture) {
    const { mailer, waitForCode, stop } = await startInbox();
    await provideFixture({ ...(await startServer({ mailer })), waitForCode });
    await stop();
  },
});

function findEmptyFeed(page) {
  return findText(page, 'No questions yet — ask the first one');
}

/** Matches the innermost element that contains both the field and an alert. */
function findFieldWithError(page, label) {
  return page
    .locator('div')
    .filter({ has: findField(page, label) })
    .filter({ has: page.getByRole('alert') })
    .last();
}

/** Requests a code through the sign-in screen's `buttonName`, and returns the mailed code. */
async function requestCode(
  page,
  server,
  email,
  buttonName = 'E-mail me a code',
) {
  await findField(page, 'E-mail').fill(email);
  await findButton(page, buttonName).click();
  await findButton(page, 'Send code').click();
  return server.waitForCode(email);
}

async function submitCode(page, code) {
  await findField(page, '6-digit code').fill(code);
  await findButton(page, 'Continue').click();
}

async function submitNewPassword(page) {
  await findField(page, 'New password').fill(NEW_PASSWORD);
  await findButton(page, 'Save password').click();
}

test('Acceptance 1: a new member has an empty Feed, Guide Seed, 0 lamps and 0 lumens', async ({
  server,
  openApp,
}) => {
  const page = await openApp(server.guest);

  await submitSignUp(page);
  await submitOnboarding(page, 'Sam');

  await expect(findEmptyFeed(page)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Sam' })).toBeVisible();
  await expect(findText(page, 'Guide Seed').first()).toBeVisible();
  await expect(findText(page, /^0 lamps$/)).toBeVisible();
  await expect(
    page.getByRole('group', { name: '0 lumens', exact: true }),
  ).toBeVisible();
});

test('a duplicate nickname is refused beside its field, and the form keeps its values', async ({
  server,
  openApp,
}) => {
  await createMember(server, { nickname: 'Mina' });
  const page = await openApp(server.guest);
  const physicsTile = page.getByRole('checkbox', { name: 'Physics' });
  await submitSignUp(page);
  await physicsTile.click();

  await submitOnboarding(page, 'Ｍｉｎａ');

  await expect(findFieldWithError(page, 'Nickname')).toHaveText(
    /^Nickname.*Someone already has this nickname\. Try another\.$/,
  );
  await expect(findField(page, 'Nickname')).toHaveValue('Ｍｉｎａ');
  await expect(physicsTile).toBeChecked();
  await submitOnboarding(page, 'Mina Lee');
  await expect(findEmptyFeed(page)).toBeVisible();
});

test('a code pasted as “123 456” signs in, and the cleared password is replaced', async ({
  server,
  openApp,
}) => {
  const { email } = await createMember(server);
  const page = await openApp(server.guest);
  const code = await requestCode(page, server, email);

  await submitCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(findText(page, 'we removed the password')).toBeVisible();
  await submitNewPassword(page);

  await expect(findEmptyFeed(page)).toBeVisible();
  expect(await sendLogin(server, email, NEW_PASSWORD)).toMatchObject({
    status: 200,
  });
});

test('a forgotten password is replaced after a code', async ({
  server,
  openApp,
}) => {
  const { email } = await createMember(server);
  const page = await openApp(server.guest);
  await submitSignIn(page, email, 'a wrong guess');
  await expect(findAlert(page, 'don’t match')).toBeVisible();

  await submitCode(page, await requestCode(page, server, email, 'Forgot it?'));
  await expect(findText(page, 'A new password signs you out')).toBeVisible();
  await submitNewPassword(page);

  await expect(findEmptyFeed(page)).toBeVisible();
  expect(await sendLogin(server, email, NEW_PASSWORD)).toMatchObject({
    status: 200,
  });
});

test('sign-out ends the session on the phone and on the server', async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  const page = await openApp(member);
  await openTab(page, 'Profile');
  await findButton(page, 'Settings').click();

  await findButton(page, 'Sign out').click();
  await findButton(page.getByRole('alertdialog'), 'Sign out').click();

  await expect(findButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => member.get('/me')).toMatchObject({ status: 401 });
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .not.toMatch(new RegExp(`${member.token}|${member.nickname}`));
});
