import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Spinner } from '#ui/Spinner.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { ProfileForm } from '../account/ProfileForm.tsx';
import { Intro } from '../parts/Intro.tsx';
import { SignIn } from '../signIn/SignIn.tsx';
import { useAuthState } from './useAuthState.ts';
import { SessionContext } from './useSession.ts';

interface Props {
  /** Also lets in a member who has not chosen a display name yet. */
  withoutProfile?: boolean;
  children: ReactNode;
}

/** Signs the member in where they are, so that a link or a draft is still there afterwards. */
export function MembersOnly({ withoutProfile, children }: Props): ReactNode {
  const { auth } = usePorts();
  const navigation = useAppNavigation();
  const state = useAuthState();

  if (state.status === 'loading') {
    return (
      <Screen>
        <Spinner />
      </Screen>
    );
  }
  if (state.status === 'signed-out') return <SignIn expired={state.expired} />;
  if (!state.session.account.profile && !withoutProfile) {
    return (
      <ProfileForm
        intro={<Intro title="Welcome aboard" message="Choose how other pilots will see you." />}
        submitLabel="Join the forum"
      >
        <Button label="Sign out" variant="plain" onPress={() => void auth.signOut()} />
        <Button
          label="Delete account"
          variant="plain"
          tone="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ProfileForm>
    );
  }
  return <SessionContext value={state.session}>{children}</SessionContext>;
}
