import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer.js';
import { createRecorder } from './recorder.js';
import { TEST_ENVIRONMENT } from './testEnvironment.js';

/**
 * Starts an SMTP server that records its mail. `mailer` is the real mailer,
 * connected to it. `smtpOptions` are passed to smtp-server.
 */
export async function startInbox(smtpOptions) {
  const recorder = createRecorder();

  async function recordMail(stream, { envelope }) {
    const { from, subject, text } = await PostalMime.parse(
      await buffer(stream),
    );
    for (const { address } of envelope.rcptTo) {
      recorder.addItem({ from, to: address, subject, text });
    }
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(recordMail),
    ...smtpOptions,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;

  /** Resolves to the oldest mail to `address` that no earlier call returned. */
  function waitForMail(address) {
    return recorder.waitForItem(mail => mail.to === address);
  }

  async function waitForCode(address) {
    const { text } = await waitForMail(address);
    return /^\d{6}$/m.exec(text)[0];
  }

  return {
    smtpUrl,
    mailer: createSmtpMailer({ ...TEST_ENVIRONMENT, SMTP_URL: smtpUrl }),
    waitForMail,
    waitForCode,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
