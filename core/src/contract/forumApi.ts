import { z } from 'zod';

import { nothing, type Endpoint } from './Endpoint.ts';
import { board, messageId, opaqueId, query, reportReason, text, title } from './fields.ts';
import {
  authorSchema,
  messageSchema,
  postSchema,
  reportedMessageSchema,
  threadSchema,
} from './models.ts';

const clientId = opaqueId.describe('Chosen by the app. Sending it again returns the first post');
const before = messageId.optional().describe('The `earlier` of the previous page');
const cursor = z.string().nullable();
const oneMember = z.object({ memberId: opaqueId });
const members = z.object({ members: z.array(authorSchema) });

export const forumApi = {
  readContact: {
    summary: 'The published address of whoever runs the forum',
    method: 'GET',
    path: '/api/forum/contact',
    access: 'anyone',
    input: nothing,
    output: z.object({ contact: z.string() }),
  },
  listThreads: {
    summary: "A page of a board's threads, latest activity first",
    method: 'GET',
    path: '/api/forum/boards/:board/threads',
    access: 'member',
    input: z.object({ board, before }),
    output: z.object({ threads: z.array(threadSchema), earlier: cursor }),
  },
  createThread: {
    summary: 'Start a thread',
    method: 'POST',
    path: '/api/forum/boards/:board/threads',
    access: 'member',
    input: z.object({ board, title, text, clientId }),
    output: postSchema,
  },
  readThread: {
    summary: 'A thread with a page of its replies, oldest first. The last page by default',
    method: 'GET',
    path: '/api/forum/threads/:threadId',
    access: 'member',
    input: z.object({
      threadId: messageId,
      before,
      from: messageId.optional().describe('A reply to start at, such as the `later` of a page'),
    }),
    output: z.object({
      thread: threadSchema,
      opener: messageSchema,
      replies: z.array(messageSchema),
      earlier: cursor,
      later: cursor,
    }),
  },
  reply: {
    summary: 'Reply to a thread',
    method: 'POST',
    path: '/api/forum/threads/:threadId/replies',
    access: 'member',
    input: z.object({ threadId: messageId, text, clientId }),
    output: postSchema,
  },
  search: {
    summary: 'A page of the messages that hold every word, newest first',
    method: 'GET',
    path: '/api/forum/search',
    access: 'member',
    input: z.object({ query, before }),
    output: z.object({ posts: z.array(postSchema), earlier: cursor }),
  },
  deleteMessage: {
    summary: "Erase one's own message",
    method: 'DELETE',
    path: '/api/forum/messages/:messageId',
    access: 'member',
    input: z.object({ messageId }),
    output: postSchema,
  },
  report: {
    summary: 'Report a message. Reports from three members hide it until a moderator decides',
    method: 'POST',
    path: '/api/forum/messages/:messageId/reports',
    access: 'member',
    input: z.object({ messageId, reason: reportReason }),
    output: postSchema,
  },
  listBlocked: {
    summary: 'The members whom this member has blocked',
    method: 'GET',
    path: '/api/forum/blocks',
    access: 'member',
    input: nothing,
    output: members,
  },
  block: {
    summary: "Stop seeing a member's threads and messages",
    method: 'PUT',
    path: '/api/forum/blocks/:memberId',
    access: 'member',
    input: oneMember,
    output: nothing,
  },
  unblock: {
    summary: "See a member's threads and messages again",
    method: 'DELETE',
    path: '/api/forum/blocks/:memberId',
    access: 'member',
    input: oneMember,
    output: nothing,
  },
  listReported: {
    summary: 'The head of the moderation queue: hidden messages first, then the longest waiting',
    method: 'GET',
    path: '/api/moderation/queue',
    access: 'moderator',
    input: nothing,
    output: z.object({ messages: z.array(reportedMessageSchema), total: z.number() }),
  },
  moderate: {
    summary: 'Restore a message for good, remove it, or remove it and ban its author',
    method: 'POST',
    path: '/api/moderation/messages/:messageId',
    access: 'moderator',
    input: z.object({ messageId, verdict: z.enum(['restore', 'remove', 'ban']) }),
    output: postSchema,
  },
  listBanned: {
    summary: 'The banned members',
    method: 'GET',
    path: '/api/moderation/bans',
    access: 'moderator',
    input: nothing,
    output: members,
  },
  unban: {
    summary: 'Lift a ban',
    method: 'DELETE',
    path: '/api/moderation/bans/:memberId',
    access: 'moderator',
    input: oneMember,
    output: nothing,
  },
} as const satisfies Record<string, Endpoint>;
