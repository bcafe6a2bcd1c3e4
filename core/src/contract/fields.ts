import { z } from 'zod';

import { formatCount } from '../numbers/index.ts';
import { LIMITS } from './limits.ts';

// PostgreSQL cannot store NUL, and half of a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const VISIBLE = /[^\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164]/u;
// These would let a name or title reverse the text printed after it.
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;

const storable = z
  .string({ error: 'This is required.' })
  .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be stored.');

function sized(schema: z.ZodString, { min, max }: { min: number; max: number }): z.ZodString {
  return schema
    .min(min, min === 1 ? 'Write something first.' : `Use at least ${min} characters.`)
    .max(max, `Use at most ${formatCount(max)} characters.`)
    .refine((value) => value === '' || VISIBLE.test(value), 'Write something first.');
}

const oneLine = storable.overwrite((value) =>
  value.replace(DIRECTION_OVERRIDES, '').replace(/\s+/g, ' ').trim(),
);

export const displayName = sized(oneLine, LIMITS.displayName);
export const title = sized(oneLine, LIMITS.title);
export const query = sized(oneLine, LIMITS.query);
export const text = sized(storable.trim(), LIMITS.text);
export const password = sized(storable, LIMITS.password);

const NOT_AN_EMAIL = 'Enter an email address such as name@example.com.';
export const email = z
  .string({ error: NOT_AN_EMAIL })
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_EMAIL, abort: true })
  .regex(z.regexes.email, NOT_AN_EMAIL);

const NOT_A_CODE = `Enter the ${LIMITS.codeLength} digits from the email.`;
export const code = z
  .string({ error: NOT_A_CODE })
  .overwrite((value) => value.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeLength}}$`), NOT_A_CODE);

export const BOARDS = ['questions', 'networking', 'jobs'] as const;
export const board = z.enum(BOARDS, 'Choose a board.');
export type Board = z.infer<typeof board>;

export const CERTIFICATES = ['student', 'sport', 'private', 'cfi', 'other'] as const;
export const certificate = z.enum(CERTIFICATES, 'Choose your certificate.');
export type MemberCertificate = z.infer<typeof certificate>;

export const REPORT_REASONS = ['spam', 'abuse', 'unsafe', 'other'] as const;
export const reportReason = z.enum(REPORT_REASONS, 'Choose a reason.');
export type ReportReason = z.infer<typeof reportReason>;

/** Message ids count up, so they also order messages. A thread has its first message's id. */
export const messageId = z.string().regex(/^[1-9]\d{0,14}$/, 'That is not a message number.');
export const opaqueId = z.string().regex(/^[\w-]{1,64}$/, 'That is not an id.');
