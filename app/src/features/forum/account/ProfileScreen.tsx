import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useFormExit } from '#ui/useFormExit.ts';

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
  const [done, setDone] = useState(false);
  useFormExit({ changed: isEdited, done }, () => navigation.goBack());

  return (
    <ProfileForm
      profile={account.profile}
      submitLabel="Save"
      onChange={() => setEdited(true)}
      onDone={() => setDone(true)}
    />
  );
}
