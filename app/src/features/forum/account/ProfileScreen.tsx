import { useEffect, useState, type ReactNode } from 'react';

import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useDiscardGuard } from '#ui/useDiscardGuard.ts';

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
  const [status, setStatus] = useState<'untouched' | 'edited' | 'saved'>('untouched');
  useDiscardGuard(status === 'edited');
  // Leaves only after the render that lifts the guard.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [navigation, status]);

  return (
    <ProfileForm
      profile={account.profile}
      submitLabel="Save"
      onChange={() => setStatus('edited')}
      onDone={() => setStatus('saved')}
    />
  );
}
