import { z } from 'zod';

import { board, certificate, reportReason } from './fields.ts';

const time = z.number().describe('Epoch milliseconds');

/** A member as others see them. The certificate is self-declared. */
export const authorSchema = z
  .object({ id: z.string(), displayName: z.string(), certificate })
  .meta({ id: 'Author' });
export type Author = z.infer<typeof authorSchema>;

/** A member as they see themselves. Like every reply, it holds no email address. */
export const accountSchema = z
  .object({
    id: z.string(),
    profile: authorSchema.omit({ id: true }).nullable(),
    hasPassword: z.boolean(),
    hasAcceptedTerms: z.boolean(),
    isModerator: z.boolean(),
    isBanned: z.boolean(),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const threadSchema = z
  .object({
    id: z.string(),
    board,
    title: z.string().nullable().describe('Null while the first message is withheld'),
    author: authorSchema.nullable(),
    createdAt: time,
    lastActivityAt: time,
    lastMessageId: z.string(),
    replyCount: z.number(),
    isListed: z.boolean().describe('Whether its board shows it to this member'),
  })
  .meta({ id: 'Thread' });
export type Thread = z.infer<typeof threadSchema>;

const place = { id: z.string(), threadId: z.string(), sentAt: time };

const visibleMessageSchema = z.object({
  ...place,
  status: z.literal('visible'),
  author: authorSchema,
  text: z.string(),
});
export type VisibleMessage = z.infer<typeof visibleMessageSchema>;

/** Hidden by reports, removed by a moderator, deleted by its author, or from a blocked member. */
const withheldMessageSchema = z.object({
  ...place,
  status: z.enum(['hidden', 'removed', 'deleted', 'blocked']),
});

export const messageSchema = z
  .discriminatedUnion('status', [visibleMessageSchema, withheldMessageSchema])
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

/** The status that is stored. Being blocked depends on who is reading. */
export type MessageStatus = Exclude<Message['status'], 'blocked'>;

/** A message with the thread that it is in. */
export const postSchema = z.object({ thread: threadSchema, message: messageSchema });
export type Post = z.infer<typeof postSchema>;

export const reportedMessageSchema = z.object({
  ...place,
  isHidden: z.boolean(),
  author: authorSchema,
  title: z.string().nullable(),
  text: z.string(),
  reasons: z.array(reportReason).describe('One for each report'),
});
export type ReportedMessage = z.infer<typeof reportedMessageSchema>;
