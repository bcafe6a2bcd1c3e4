import type { FastifyBaseLogger } from 'fastify';

import type { Auth } from './auth/createAuth.ts';
import type { Clock } from './Clock.ts';
import type { Database } from './db/Database.ts';
import type { Mailer } from './mail/Mailer.ts';

/** What the handlers work with. */
export interface Services {
  db: Database;
  auth: Auth;
  mailer: Mailer;
  clock: Clock;
  log: FastifyBaseLogger;
}
