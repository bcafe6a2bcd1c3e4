import type { Author, Result } from '@checkride/core/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { List } from '#ui/List.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';

import { useForumRead } from '../data/queries.ts';
import { unwrap } from '../data/unwrap.ts';
import { describeAuthor } from '../labels.ts';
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
            <Card>
              <Row wrap spread>
                <Text strong style={styles.name}>
                  {describeAuthor(member)}
                </Text>
                <Button
                  label={releaseLabel}
                  aria-label={`${releaseLabel} ${member.displayName}`}
                  variant="outlined"
                  disabled={release.pending}
                  onPress={() => release.run(member)}
                />
              </Row>
            </Card>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
