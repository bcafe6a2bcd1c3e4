import { api, type Result } from '@checkride/core/contract';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { Text } from '#ui/Text.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { CallForm } from '../parts/CallForm.tsx';
import { MembersOnly } from '../session/MembersOnly.tsx';
import { useSession } from '../session/useSession.ts';
import { CodeForm } from '../signIn/CodeForm.tsx';
import { NEW_PASSWORD } from '../signIn/fields.ts';
import { useFreshSession } from './useFreshSession.ts';

const LABELS = { submitLabel: 'Save password', failureTitle: 'Your password was not saved' };

export function PasswordScreen(): ReactNode {
  return (
    <MembersOnly>
      <SetPassword />
    </MembersOnly>
  );
}

function SetPassword(): ReactNode {
  const { auth } = usePorts();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { email, account } = useSession();
  const { sent, attempt, cancel } = useFreshSession('reset-password');
  const [password, setPassword] = useState('');

  function leaveIfSaved(result: Result<unknown>): Result<unknown> {
    if (result.ok) {
      toast.show({ message: 'Password saved.' });
      navigation.goBack();
    }
    return result;
  }

  return sent ? (
    <CodeForm
      {...LABELS}
      sent={sent}
      onSubmit={(code) => auth.resetPassword({ email, code, password }).then(leaveIfSaved)}
      onBack={cancel}
    />
  ) : (
    <CallForm
      {...LABELS}
      intro={
        <Text tone="muted">
          {account.hasPassword
            ? 'We will email you a code to confirm the change, and sign out your other devices.'
            : 'With a password you need not wait for an email. Codes will still work.'}
        </Text>
      }
      schema={api.setPassword.input}
      fields={{ password: NEW_PASSWORD }}
      onSubmit={(values) => {
        setPassword(values.password);
        return attempt(() => auth.setPassword(values).then(leaveIfSaved));
      }}
    />
  );
}
