import { Refusal } from '@checkride/core/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Answers any error in the contract's form. What we did not expect is logged and not shown. */
export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, problem } = toRefusal(error);
  if (problem.code === 'server-error') request.log.error({ err: error }, 'Request failed');
  if (problem.retryAfterMs) reply.header('retry-after', Math.ceil(problem.retryAfterMs / 1000));
  reply.code(status).send(problem);
}

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { validation: [issue] = [], validationContext, statusCode = 500 } = error;
  if (issue) {
    const field = issue.instancePath.slice(1) || validationContext;
    return new Refusal('invalid', { field, message: issue.message });
  }
  if (statusCode === 413) return new Refusal('too-large', { field: 'body' });
  if (statusCode >= 500) return new Refusal('server-error');
  // Fastify's content-type parser could not read the body, or its router the address.
  return String(error.code).startsWith('FST_ERR_CTP')
    ? new Refusal('invalid', { field: 'body', message: 'The body must be JSON.' })
    : new Refusal('invalid', { field: 'url', message: 'The request is malformed.' });
}
