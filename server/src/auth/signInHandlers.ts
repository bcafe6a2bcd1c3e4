import { createHash } from 'node:crypto';

import { Refusal, type Handlers, type Output } from '@checkride/core/contract';
import { isAPIError } from 'better-auth/api';

import { refundAllowance, spendAllowance, type Allowance } from '../db/spendAllowance.ts';
import { announceMember } from '../forum/live/eventLog.ts';
import { codeMail, noAccountMail } from '../mail/codeMail.ts';
import type { Services } from '../Services.ts';
import { readAccount } from './members.ts';

export type SignInCall = 'sendCode' | 'signInWithCode' | 'signInWithPassword' | 'resetPassword';

// A new code brings three new guesses, so guessing is also limited for each address.
const HOURLY = {
  codes: { max: 5, message: 'Too many codes were sent to this address.' },
  'sign-ins': { max: 10, message: 'There were too many tries for this address.' },
};

function hourly(what: keyof typeof HOURLY, email: string): Allowance {
  const address = createHash('sha256').update(email).digest('base64url');
  return { ...HOURLY[what], key: `${what}:${address}`, periodMs: 3_600_000 };
}

/** Gives every refusal of better-auth's one answer, so that none tells who is registered. */
function refuseAs(field: 'code' | 'password'): (error: unknown) => never {
  return (error) => {
    const isRefusal = isAPIError(error) && error.statusCode < 500;
    throw isRefusal ? new Refusal(`wrong-${field}`, { field }) : error;
  };
}

export function signInHandlers(services: Services): Handlers<SignInCall, never> {
  const { db, auth, mailer, clock, log } = services;

  async function toSession(signedIn: {
    headers: Headers;
    response: { user: { id: string } };
  }): Promise<Output<'signInWithCode'>> {
    // The token in the body is unsigned, and so of no use.
    const token = signedIn.headers.get('set-auth-token');
    if (!token) throw new Error('better-auth gave no signed token');
    return { token, account: await readAccount(db, signedIn.response.user.id) };
  }

  const withPassword = (email: string, password: string): Promise<Output<'signInWithPassword'>> =>
    auth.api
      .signInEmail({ body: { email, password }, returnHeaders: true })
      .then(toSession, refuseAs('password'));

  return {
    // Known and unknown addresses cost the same queries and one mail, so timing tells nothing.
    async sendCode(request) {
      const { email, purpose } = request;
      const allowance = hourly('codes', email);
      await spendAllowance(db, allowance, clock.now());
      const type = purpose === 'sign-in' ? 'sign-in' : 'forget-password';
      const code = await auth.api.createVerificationOTP({ body: { email, type } });
      const member = await db
        .selectFrom('user')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      const mail = member || purpose === 'sign-in' ? codeMail(request, code) : noAccountMail(email);
      try {
        await mailer.send(mail);
      } catch (err) {
        log.error({ err }, 'Could not send mail');
        await refundAllowance(db, allowance);
        throw new Refusal('mail-failed');
      }
      return {};
    },

    async signInWithCode({ email, code }) {
      await spendAllowance(db, hourly('sign-ins', email), clock.now());
      return auth.api
        .signInEmailOTP({ body: { email, otp: code }, returnHeaders: true })
        .then(toSession, refuseAs('code'));
    },

    async signInWithPassword({ email, password }) {
      await spendAllowance(db, hourly('sign-ins', email), clock.now());
      return withPassword(email, password);
    },

    async resetPassword({ email, code, password }) {
      await spendAllowance(db, hourly('sign-ins', email), clock.now());
      await auth.api
        .resetPasswordEmailOTP({ body: { email, otp: code, password } })
        .catch(refuseAs('code'));
      const session = await withPassword(email, password);
      await announceMember(db, session.account.id);
      return session;
    },
  };
}
