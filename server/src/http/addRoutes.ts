import {
  api,
  hasBody,
  pathFields,
  problemSchema,
  Refusal,
  type CallName,
  type Endpoint,
  type Handlers,
} from '@checkride/core/contract';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { authenticate, type Caller } from '../auth/authenticate.ts';
import { readAccount } from '../auth/members.ts';
import type { Services } from '../Services.ts';

type Fields = Record<string, unknown>;
type Handler = (input: object, caller: Caller | undefined) => unknown;

/** Gives each handler the route, access check and schemas that the contract declares for it. */
export function addRoutes(
  server: FastifyInstance,
  services: Services,
  handlers: Partial<Handlers<CallName, Caller>>,
): void {
  for (const [name, handle] of Object.entries(handlers) as [CallName, Handler][]) {
    const endpoint: Endpoint = api[name];
    server.route<{ Params: Fields; Querystring: Fields; Body: Fields }>({
      method: endpoint.method,
      url: endpoint.path,
      schema: describe(name, endpoint),
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const caller = await admit(services, endpoint, request);
        const rest = hasBody(endpoint) ? request.body : request.query;
        return handle({ ...rest, ...request.params }, caller);
      },
    });
  }
}

async function admit(
  { auth, db }: Services,
  { access }: Endpoint,
  request: FastifyRequest,
): Promise<Caller | undefined> {
  if (access === 'anyone') return undefined;
  const caller = await authenticate(auth, request.headers.authorization);
  if (access === 'moderator' && !(await readAccount(db, caller.memberId)).isModerator) {
    throw new Refusal('forbidden');
  }
  return caller;
}

function describe(name: CallName, endpoint: Endpoint): FastifySchema {
  const fields = Object.entries(endpoint.input.shape);
  const part = (inPath: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(fields.filter(([key]) => pathFields(endpoint).includes(key) === inPath)),
    );
  return {
    operationId: name,
    summary: endpoint.summary,
    security: endpoint.access === 'anyone' ? [] : [{ session: [] }],
    params: part(true),
    [hasBody(endpoint) ? 'body' : 'querystring']: part(false),
    response: { 200: endpoint.output, default: problemSchema },
  };
}
