import type { Author, Result } from '@checkride/core/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { List } from '#ui/List.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAction } from '#ui/useAction.ts';

import { useForumRead } from '../data/queries.ts';
import { unwrap } from '../data/unwrap.ts';
import { CERTIFICATE_NAMES } from '../labels.ts';
import { NotLoaded } from './NotLoaded.tsx';

interface Props {
  list: 'listBlocked' | 'listBanned';
  empty: { title: string; message: string };
  releaseLabel: string;
  onRelease: (input: { memberId: string }) => Promise<Result<unknown>>;
}

/** A screen of blocked or banned members, each with a button that undoes it. */
export function MemberList({ list, empty, releaseLabel, onRelease }: Props): ReactNode {
  const query = useForumRead(list);
  const release = useAction(async ({ id }: Author) => {
    await unwrap(onRelease({ memberId: id }));
    await query.refetch();
  }, 'That did not go through.');

  return (
    <Screen layout="list">
      {!query.data ? (
        <NotLoaded query={query} />
      ) : query.data.members.length === 0 ? (
        <EmptyState icon={UserCheck} {...empty} />
      ) : (
        <List
          data={query.data.members}
          keyExtractor={(member) => member.id}
          renderItem={({ item: member }) => (
            <ListGroup>
              <ListRow
                title={member.displayName}
                detail={CERTIFICATE_NAMES[member.certificate]}
                actions={
                  <Button
                    label={releaseLabel}
                    aria-label={`${releaseLabel} ${member.displayName}`}
                    variant="plain"
                    disabled={release.pending}
                    onPress={() => release.run(member)}
                  />
                }
              />
            </ListGroup>
          )}
        />
      )}
    </Screen>
  );
}
