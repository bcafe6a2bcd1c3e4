import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { List } from '#ui/List.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { useForumRead } from '../data/queries.ts';
import { NotLoaded } from '../parts/NotLoaded.tsx';
import { MembersOnly } from '../session/MembersOnly.tsx';
import { ReportedCard } from './ReportedCard.tsx';

export function ModerationScreen(): ReactNode {
  return (
    <MembersOnly>
      <Queue />
    </MembersOnly>
  );
}

function Queue(): ReactNode {
  const navigation = useAppNavigation();
  const query = useForumRead('listReported');

  return (
    <Screen
      layout="list"
      footer={
        query.isSuccess && (
          <Row>
            <Button
              label="Banned members"
              variant="outlined"
              grow
              onPress={() => navigation.navigate('BannedMembers')}
            />
            <IconButton
              icon={RefreshCw}
              label="Check for new reports"
              outlined
              disabled={query.isFetching}
              onPress={() => void query.refetch()}
            />
          </Row>
        )
      }
    >
      {!query.isSuccess ? (
        <NotLoaded query={query} />
      ) : query.data.total === 0 ? (
        <EmptyState
          icon={ShieldCheck}
          title="Nothing to review"
          message="Messages wait here from their first report. Check at least once a day."
        />
      ) : (
        <List
          data={query.data.messages}
          keyExtractor={(message) => message.id}
          renderItem={({ item }) => <ReportedCard message={item} />}
        />
      )}
    </Screen>
  );
}
