/** An SmsSender that sends nothing and prints each message. */
export function createPrintingSmsSender() {
  return {
    async sendSms({ to, text }) {
      console.log(`[SMS to ${to}] ${text}`);
    },
  };
}
