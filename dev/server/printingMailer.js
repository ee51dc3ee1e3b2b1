/** A mailer that sends nothing and prints each subject, which includes the sign-in code. */
export function createPrintingMailer() {
  return {
    async sendMail({ to, subject }) {
      console.log(`[mail to ${to}] ${subject}`);
    },
  };
}
