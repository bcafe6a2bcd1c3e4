import { z } from 'zod';

/** Each way a call can fail: its HTTP status, and words fit to show a member. */
const PROBLEMS = {
  invalid: [400, 'That is not valid.'],
  'wrong-code': [400, 'That code is wrong or has expired. Check it, or send a new one.'],
  'wrong-password': [400, 'That email address and password do not match.'],
  'signed-out': [401, 'Your session has ended. Sign in again.'],
  'stale-session': [403, 'Confirm that it is you with a new code first.'],
  'profile-needed': [403, 'Choose a display name before you post.'],
  'terms-needed': [403, 'Accept the forum terms before you post.'],
  banned: [403, 'A moderator has banned this account, so it can only read.'],
  forbidden: [403, 'You are not allowed to do that.'],
  'not-found': [404, 'That is no longer here.'],
  closed: [409, 'This thread is closed to replies.'],
  'too-large': [413, 'That is too large to send.'],
  language: [422, 'That wording is not allowed here.'],
  'too-soon': [429, 'You can post once every 10 seconds.'],
  'too-many': [429, 'Too many tries. Try again later.'],
  'server-error': [500, 'The server had a problem. Try again.'],
  'mail-failed': [502, 'We could not send the email. Check the address, or try again later.'],
  unreachable: [503, 'The server cannot be reached. Check your connection.'],
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

export const problemSchema = z
  .object({
    // Installed apps lag the server: a code they do not know still shows its message.
    code: z.enum(Object.keys(PROBLEMS) as ProblemCode[]).catch('server-error'),
    message: z.string(),
    field: z.string().optional(),
    retryAfterMs: z.number().optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;
type Details = Partial<Omit<Problem, 'code'>>;

export type Result<T> = { ok: true; value: T } | { ok: false; problem: Problem };

/** A problem on its way up the stack, so that it also rolls back the transaction it is in. */
export class Refusal extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(code: ProblemCode, details: Details = {}) {
    const [status, message] = PROBLEMS[code];
    super(details.message ?? message);
    this.status = status;
    this.problem = { ...details, code, message: this.message };
  }
}
