import { createHmac } from 'node:crypto';

import { LIMITS } from '@checkride/core/contract';
import { betterAuth, type BetterAuthOptions, type Auth as BetterAuth } from 'better-auth';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../Clock.ts';
import type { Database } from '../db/Database.ts';

const SESSION_SECONDS = 60 * 24 * 60 * 60;

interface AuthOptions {
  db: Database;
  clock: Clock;
  publicUrl: string;
  authSecret: string;
}

export type Auth = BetterAuth<ReturnType<typeof configure>>;

/**
 * better-auth keeps users, codes, passwords and sessions. Its HTTP handler is never mounted: our
 * routes call `auth.api`, so its cookies and its dozens of other routes cannot be reached.
 */
export function createAuth(options: AuthOptions, log: FastifyBaseLogger): Auth {
  return betterAuth(configure(options, log));
}

function configure({ db, clock, publicUrl, authSecret }: AuthOptions, log: FastifyBaseLogger) {
  // Keyed, because a plain hash of eight digits is reversed by trying them all.
  const hash = (code: string): Promise<string> =>
    Promise.resolve(createHmac('sha256', authSecret).update(`code:${code}`).digest('base64url'));

  return {
    baseURL: publicUrl,
    secret: authSecret,
    database: { db, type: 'postgres', transaction: true },
    telemetry: { enabled: false },
    // The library's further arguments can hold rows and tokens.
    logger: { level: 'error', log: (_level, message) => log.error(`better-auth: ${message}`) },
    advanced: { database: { joins: true } },
    session: { expiresIn: SESSION_SECONDS },
    databaseHooks: {
      session: {
        // Freshness is judged by our clock, so a session must start by it too.
        create: { before: () => Promise.resolve({ data: { createdAt: new Date(clock.now()) } }) },
      },
    },
    emailAndPassword: {
      enabled: true,
      // Otherwise a stranger could put a password on an address before its owner signs up.
      disableSignUp: true,
      revokeSessionsOnPasswordReset: true,
      minPasswordLength: LIMITS.password.min,
      // The contract counts code points, and the library UTF-16 units.
      maxPasswordLength: LIMITS.password.max * 2,
    },
    plugins: [
      // Otherwise a token read from the database or a backup would sign in.
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: LIMITS.codeLength,
        expiresIn: LIMITS.codeMinutes * 60,
        allowedAttempts: LIMITS.codeAttempts,
        storeOTP: { hash },
        // The library reports success when mail fails, so `sendCode` mails codes itself.
        sendVerificationOTP: () => Promise.reject(new Error('Use sendCode')),
      }),
    ],
  } satisfies BetterAuthOptions;
}
