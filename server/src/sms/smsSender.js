/**
 * The SMS interface. Accounts have no phone numbers yet, so no route sends an
 * SMS and no provider implements it: sign-in codes go out by mail.
 *
 * @typedef {object} SmsSender
 * @property {(message: { to: string, text: string }) => Promise<void>} sendSms
 *   Sends `text` to the E.164 number `to`. Rejects with an error that is safe to log.
 */
