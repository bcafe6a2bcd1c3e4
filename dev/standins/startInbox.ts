import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string;
  subject: string;
  /** The one-time code in the subject, if there is one. */
  code: string | undefined;
}

export interface Inbox {
  url: string;
  mails: ReceivedMail[];
  /** The code most recently mailed to an address. */
  codeFor(email: string): string;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives and delivers nothing. */
export async function startInbox(onMail?: (mail: ReceivedMail) => void): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream).then((raw) => {
        const subject = /^Subject: (.*)$/m.exec(raw)?.[1] ?? '';
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, code: /\d{8}/.exec(subject)?.[0] };
          mails.push(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  // A sender that is killed midway resets its connection, which is no fault of the inbox.
  smtp.on('error', () => undefined);
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    codeFor(email) {
      const code = mails.findLast((mail) => mail.to === email)?.code;
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
