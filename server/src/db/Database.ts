import type {
  Board,
  MemberCertificate,
  MessageStatus,
  ReportReason,
} from '@checkride/core/contract';
import type { Generated, GeneratedAlways, Kysely, Transaction as Trx } from 'kysely';

// Of better-auth's tables, only the columns that we use. The driver gives bigints as strings.
interface Tables {
  user: {
    id: string;
    name: string;
    email: string;
    certificate: MemberCertificate | null;
    isModerator: boolean;
    termsAcceptedAt: Date | null;
    bannedAt: Date | null;
    lastPostedAt: Date | null;
  };
  session: { id: string; userId: string; expiresAt: Date };
  account: { userId: string; password: string | null };
  verification: { expiresAt: Date };
  allowance: { key: string; used: number; resetsAt: Date };
  thread: {
    id: string;
    board: Board;
    lastMessageId: string;
    lastActivityAt: Date;
    /** Visible replies only. */
    replyCount: Generated<number>;
    isListed: Generated<boolean>;
  };
  message: {
    id: Generated<string>;
    threadId: string;
    authorId: string | null;
    clientId: string;
    title: string | null;
    text: string;
    sentAt: Date;
    status: Generated<MessageStatus>;
    /** Set from the first report until a moderator decides. */
    queuedAt: Date | null;
    isRestored: Generated<boolean>;
  };
  report: { messageId: string; reporterId: string; reason: ReportReason };
  block: { memberId: string; blockedId: string };
  event: { seq: GeneratedAlways<string>; messageId: string | null; memberId: string | null };
}

export type Database = Kysely<Tables>;
export type Transaction = Trx<Tables>;
export type UserRow = Tables['user'];
