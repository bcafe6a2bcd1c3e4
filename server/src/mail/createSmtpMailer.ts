import { createTransport } from 'nodemailer';

import type { Mailer } from './Mailer.ts';

// Shorter than the app's 10 s wait, so the member hears that mail failed, not that we are slow.
const TIMEOUT_MS = 7000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
