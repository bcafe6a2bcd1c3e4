import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useDiscardGuard } from '#ui/useDiscardGuard.ts';
import { useExit } from '#ui/useExit.ts';

import { MembersOnly } from '../session/MembersOnly.tsx';
import { useSession } from '../session/useSession.ts';
import { ProfileForm } from './ProfileForm.tsx';

export function ProfileScreen(): ReactNode {
  return (
    <MembersOnly>
      <EditProfile />
    </MembersOnly>
  );
}

function EditProfile(): ReactNode {
  const navigation = useAppNavigation();
  const { account } = useSession();
  const [isEdited, setEdited] = useState(false);
  const [leaving, leave] = useExit(() => navigation.goBack());
  useDiscardGuard(isEdited && !leaving);

  return (
    <ProfileForm
      profile={account.profile}
      submitLabel="Save"
      onChange={() => setEdited(true)}
      onDone={leave}
    />
  );
}
