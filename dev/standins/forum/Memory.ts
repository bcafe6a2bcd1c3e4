import type { Account, Board, MessageStatus, ReportReason } from '@checkride/core/contract';

export interface Member extends Omit<Account, 'hasPassword'> {
  email: string;
  password: string | null;
  lastPostedAt: number | null;
  blocked: Set<string>;
  reportTimes: number[];
}

export interface MemberSession {
  token: string;
  member: Member;
  signedInAt: number;
}

export interface StoredMessage {
  id: string;
  threadId: string;
  board: Board;
  author: Member;
  clientId: string;
  title: string | null;
  text: string;
  sentAt: number;
  status: MessageStatus;
  reports: Map<Member, ReportReason>;
  isRestored: boolean;
}

/** All that the stand-in backend knows. */
export interface Memory {
  now(): number;
  members: Set<Member>;
  sessions: Set<MemberSession>;
  /** Oldest first. */
  messages: StoredMessage[];
  /** Tells the listeners that a message or a member has changed. */
  announce(changed: StoredMessage | Member): void;
}
