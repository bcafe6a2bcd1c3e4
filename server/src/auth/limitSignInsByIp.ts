import { getIP } from 'better-auth/api';
import type { FastifyRequest } from 'fastify';

import { spendAllowance } from '../db/spendAllowance.ts';
import type { Services } from '../Services.ts';

/** A hook that stops one network from mailing, or guessing at, many addresses. */
export function limitSignInsByIp(
  { db, clock }: Services,
  perHour: number,
): (request: FastifyRequest) => Promise<void> {
  return async ({ ip }) => {
    // Fastify has already decided which proxies to believe. This only folds IPv6 to its /64.
    const network = getIP(new Headers({ 'x-forwarded-for': ip }), {});
    const allowance = {
      key: `network:${network}`,
      max: perHour,
      periodMs: 3_600_000,
      message: 'There were too many tries from this network.',
    };
    await spendAllowance(db, allowance, clock.now());
  };
}
