import { BOARDS } from '@checkride/core/contract';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import { useLayoutEffect, type ReactNode } from 'react';

import { Banner } from '#ui/Banner.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { useForumRead } from '../data/queries.ts';
import { BOARD_DETAILS } from '../labels.ts';
import { MembersOnly } from '../session/MembersOnly.tsx';
import { useSession } from '../session/useSession.ts';
import { LatestThreads } from './LatestThreads.tsx';

export function ForumHomeScreen(): ReactNode {
  return (
    <MembersOnly>
      <Home />
    </MembersOnly>
  );
}

function Home(): ReactNode {
  const navigation = useAppNavigation();
  const { account } = useSession();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <IconButton
          icon={UserRound}
          label="Account"
          onPress={() => navigation.navigate('Account')}
        />
      ),
      headerRight: () => (
        <IconButton
          icon={Search}
          label="Search the forum"
          onPress={() => navigation.navigate('ForumSearch')}
        />
      ),
    });
    return () => navigation.setOptions({ headerLeft: undefined, headerRight: undefined });
  }, [navigation]);

  return (
    <Screen>
      {account.isBanned && (
        <Banner
          tone="caution"
          title="This account is banned"
          message="You can read, but not post or report. To appeal, see Terms and contact in your account."
        />
      )}
      {account.isModerator && <ModerationRow />}
      <Section title="Boards">
        <ListGroup>
          {BOARDS.map((board) => (
            <ListRow
              key={board}
              icon={BOARD_DETAILS[board].icon}
              title={BOARD_DETAILS[board].name}
              detail={BOARD_DETAILS[board].about}
              onPress={() => navigation.navigate('Board', { board })}
            />
          ))}
        </ListGroup>
      </Section>
      <LatestThreads />
    </Screen>
  );
}

function ModerationRow(): ReactNode {
  const navigation = useAppNavigation();
  const waiting = useForumRead('listReported').data?.total ?? 0;
  return (
    <ListGroup>
      <ListRow
        icon={Shield}
        title="Moderation"
        detail={waiting > 0 ? `${waiting} waiting for review` : undefined}
        onPress={() => navigation.navigate('Moderation')}
      />
    </ListGroup>
  );
}
