import type {
  Author,
  Board,
  MemberCertificate,
  ReportReason,
  Thread,
} from '@checkride/core/contract';
import { countOf } from '@checkride/core/numbers';
import Briefcase from 'lucide-react-native/icons/briefcase';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Users from 'lucide-react-native/icons/users';

import type { Glyph } from '#ui/Icon.tsx';

export const BOARD_DETAILS: Record<Board, { name: string; about: string; icon: Glyph }> = {
  questions: {
    name: 'Questions',
    about: 'Training and the checkride',
    icon: MessageCircleQuestionMark,
  },
  networking: { name: 'Networking', about: 'Instructors and study partners', icon: Users },
  jobs: { name: 'Jobs', about: 'Work offered and wanted', icon: Briefcase },
};

export const CERTIFICATE_NAMES: Record<MemberCertificate, string> = {
  student: 'Student',
  sport: 'Sport pilot',
  private: 'Private pilot',
  cfi: 'CFI',
  other: 'Other',
};

export const REASON_NAMES: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  abuse: 'Abuse or harassment',
  unsafe: 'Dangerous advice',
  other: 'Something else',
};

/** A thread's title goes with its first message. */
export const UNTITLED = 'Untitled thread';

export function describeAuthor({ displayName, certificate }: Omit<Author, 'id'>): string {
  return `${displayName} · ${CERTIFICATE_NAMES[certificate]}`;
}

export function countReplies({ replyCount }: Thread): string {
  return replyCount === 0 ? 'No replies yet' : countOf(replyCount, 'reply', 'replies');
}
