import { LIMITS, type Input } from '@checkride/core/contract';

import type { Mail } from './Mailer.ts';

const IGNORE = 'If you did not ask for this, ignore it. Nothing has changed.';

export function codeMail({ email, purpose }: Input<'sendCode'>, code: string): Mail {
  const action = purpose === 'sign-in' ? 'sign in' : 'set a new password';
  return {
    to: email,
    subject: `${code} is your Checkride forum code`,
    text: [
      `Enter this code in the app to ${action}:`,
      code,
      `It works once, for ${LIMITS.codeMinutes} minutes. Never share it.`,
      IGNORE,
    ].join('\n\n'),
  };
}

export function noAccountMail(email: string): Mail {
  return {
    to: email,
    subject: 'You have no Checkride forum account yet',
    text: [
      'Someone asked to reset the password for this address, but it has no account.',
      'To create one, open Forum in the app and choose "Send me a code".',
      IGNORE,
    ].join('\n\n'),
  };
}
