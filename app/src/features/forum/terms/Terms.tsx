import { LIMITS } from '@checkride/core/contract';
import type { ReactNode } from 'react';

import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';

const TERMS = [
  {
    title: 'Be civil',
    detail:
      'There is no tolerance for abuse, harassment, hate, sexual content, spam or anything unlawful.',
  },
  {
    title: 'Posts are not instruction',
    detail:
      'Nobody checks certificates or advice here. Your POH, the regulations and your instructor govern.',
  },
  {
    title: 'Report and block',
    detail: `Both are in each message’s menu. A message is hidden after ${LIMITS.reportsToHide} reports, and moderators may remove it and ban its author.`,
  },
  {
    title: 'Your data',
    detail:
      'Members see your posts, display name and certificate, never your email address. Deleting your account erases them all.',
  },
];

export function Terms(): ReactNode {
  return (
    <ListGroup>
      {TERMS.map((term) => (
        <ListRow key={term.title} {...term} />
      ))}
    </ListGroup>
  );
}
