import nodemailer from 'nodemailer';

// Per step, and short enough that the 503 arrives before the app's 15 s timeout.
const SMTP_TIMEOUT_MS = 5000;

/**
 * The mail interface is `sendMail({ to, subject, text })`. It resolves once the
 * message is accepted, and otherwise rejects with an error that is safe to log.
 */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );

  async function sendMail({ to, subject, text }) {
    try {
      await transport.sendMail({ to, subject, text });
    } catch ({ code, command, responseCode = 'none' }) {
      // The original message quotes the server's response, which names the recipient.
      throw new Error(
        `SMTP step ${command} failed with ${code} (response code: ${responseCode}).`,
      );
    }
  }

  return { sendMail };
}
