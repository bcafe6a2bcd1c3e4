import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { describeAuthor } from '../labels.ts';
import { MembersOnly } from '../session/MembersOnly.tsx';
import { useSession } from '../session/useSession.ts';

export function AccountScreen(): ReactNode {
  return (
    <MembersOnly>
      <AccountMenu />
    </MembersOnly>
  );
}

function AccountMenu(): ReactNode {
  const { auth } = usePorts();
  const navigation = useAppNavigation();
  const { email, account } = useSession();
  const { profile, hasPassword } = account;

  function signOut(): void {
    void auth.signOut();
    navigation.popTo('ForumHome');
  }

  return (
    <Screen>
      <Stack gap="none">
        <Text variant="small" tone="muted">
          Signed in as
        </Text>
        <Text strong>{email}</Text>
      </Stack>
      <ListGroup>
        {profile && (
          <ListRow
            icon={UserRound}
            title="Profile"
            detail={describeAuthor(profile)}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
        <ListRow
          icon={KeyRound}
          title={hasPassword ? 'Change password' : 'Set a password'}
          detail={hasPassword ? undefined : 'To sign in without a code'}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon={UserX}
          title="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          icon={ScrollText}
          title="Terms and contact"
          onPress={() => navigation.navigate('ForumTerms')}
        />
      </ListGroup>
      <Button label="Sign out" icon={LogOut} variant="outlined" onPress={signOut} />
      <Button
        label="Delete account"
        variant="plain"
        tone="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
