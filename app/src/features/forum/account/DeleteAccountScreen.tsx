import type { Result } from '@checkride/core/contract';
import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { deleteDraftsOf } from '#store/forum/drafts.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { useDialogs } from '#ui/dialogs/useDialogs.ts';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { unwrap } from '../data/unwrap.ts';
import { MembersOnly } from '../session/MembersOnly.tsx';
import { useSession } from '../session/useSession.ts';
import { CodeForm } from '../signIn/CodeForm.tsx';
import { useFreshSession } from './useFreshSession.ts';

const FAILED = 'Your account was not deleted.';

export function DeleteAccountScreen(): ReactNode {
  return (
    <MembersOnly withoutProfile>
      <DeleteAccount />
    </MembersOnly>
  );
}

function DeleteAccount(): ReactNode {
  const { auth } = usePorts();
  const store = useStore();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { confirm } = useDialogs();
  const { email, account } = useSession();
  const { sent, attempt, cancel } = useFreshSession('sign-in');

  async function deleteNow(): Promise<Result<unknown>> {
    const result = await auth.deleteAccount();
    if (result.ok) {
      toast.show({ message: 'Your account and posts have been deleted.' });
      navigation.popTo('ForumHome');
      await deleteDraftsOf(store, account.id);
    }
    return result;
  }

  const start = useAction(async () => {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete forever',
      destructive: true,
    });
    if (isSure) await unwrap(attempt(deleteNow));
  }, FAILED);

  if (sent) {
    return (
      <CodeForm
        sent={sent}
        submitLabel="Delete forever"
        destructive
        failureTitle={FAILED}
        onSubmit={async (code) => {
          const signedIn = await auth.signInWithCode({ email, code });
          return signedIn.ok ? deleteNow() : signedIn;
        }}
        onBack={cancel}
      />
    );
  }
  return (
    <Screen
      footer={
        <Button label="Delete my account" tone="danger" busy={start.pending} onPress={start.run} />
      }
    >
      <Text>This deletes the forum account of {email} at once.</Text>
      <ListGroup>
        <ListRow
          title="Erased"
          detail="Your email address, password and profile, and every message, thread title and draft that you wrote."
        />
        <ListRow
          title="Kept"
          detail="Other members’ replies to your threads, and your cards, progress, tracks and videos on this device."
        />
      </ListGroup>
    </Screen>
  );
}
