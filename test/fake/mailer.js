/** Implements the server's mailer interface by keeping each mail in memory. */
export function createFakeMailer() {
  const mails = [];

  return {
    async sendMail(mail) {
      mails.push(mail);
    },
    getLatestCode(address) {
      const { text } = mails.findLast(mail => mail.to === address);
      return /^\d+$/m.exec(text)[0];
    },
  };
}
