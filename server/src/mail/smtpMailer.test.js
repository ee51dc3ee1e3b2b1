import assert from 'node:assert/strict';
import { it } from 'node:test';
import { inspect } from 'node:util';
import { startInbox } from '../../../test/support/inbox.js';
import { startTcpServer } from '../../../test/support/tcpServer.js';
import { createSmtpMailer } from './smtpMailer.js';

const MAIL = {
  to: "o'neil+study@example.org",
  subject: '등불',
  text: '就像一盏灯',
};

function sendMail(smtpUrl) {
  return createSmtpMailer({
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Lamplike <hello@example.org>',
  }).sendMail(MAIL);
}

it('delivers the message from MAIL_FROM', async context => {
  const inbox = await startInbox();
  context.after(inbox.stop);
  await sendMail(inbox.smtpUrl);
  const mail = await inbox.waitForMail(MAIL.to);
  assert.deepEqual(
    { ...mail, text: mail.text.trim() },
    { ...MAIL, from: { name: 'Lamplike', address: 'hello@example.org' } },
  );
});

it('authenticates with the percent-encoded credentials of SMTP_URL', async context => {
  let credentials;
  const inbox = await startInbox({
    authOptional: false,
    onAuth({ username, password }, session, callback) {
      credentials = { username, password };
      callback(null, { user: username });
    },
  });
  context.after(inbox.stop);
  await sendMail(inbox.smtpUrl.replace('//', '//app%40example.org:p%2Fss@'));
  assert.deepEqual(credentials, {
    username: 'app@example.org',
    password: 'p/ss',
  });
});

it("omits the recipient's address from a refusal", async context => {
  const inbox = await startInbox({
    onRcptTo: ({ address }, session, callback) =>
      callback(new Error(`No mailbox for ${address}`)),
  });
  context.after(inbox.stop);
  const error = await sendMail(inbox.smtpUrl).catch(rejection => rejection);
  assert.match(error.message, /RCPT TO.*550/);
  assert.doesNotMatch(inspect(error), /example\.org/);
});

it('times out after 5 seconds without a greeting', async context => {
  const silentServer = await startTcpServer(socket => socket.resume());
  context.after(silentServer.stop);
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const delivery = sendMail(`smtp://127.0.0.1:${silentServer.port}`);
  await silentServer.waitForConnection();
  context.mock.timers.tick(5000);
  await assert.rejects(delivery, /ETIMEDOUT/);
});
