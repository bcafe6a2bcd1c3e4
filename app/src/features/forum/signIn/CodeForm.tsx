import { api, type Input, type Result } from '@checkride/core/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';

import { unwrap } from '../data/unwrap.ts';
import { CallForm } from '../parts/CallForm.tsx';
import { Intro } from '../parts/Intro.tsx';
import { CODE } from './fields.ts';

const schema = api.signInWithCode.input.pick({ code: true });

interface Props {
  /** The request that the code was sent for. */
  sent: Input<'sendCode'>;
  submitLabel: string;
  destructive?: boolean;
  failureTitle: string;
  onSubmit: (code: string) => Promise<Result<unknown>>;
  onDone?: () => void;
  onBack: () => void;
}

/** Asks for a code that has just been mailed. */
export function CodeForm({ sent, onSubmit, onBack, ...props }: Props): ReactNode {
  const { auth } = usePorts();
  const toast = useToast();
  const resend = useAction(async () => {
    await unwrap(auth.sendCode(sent));
    toast.show({ message: 'A new code is on its way. The old one no longer works.' });
  }, 'No new code was sent.');

  return (
    <CallForm
      {...props}
      intro={
        <Intro
          icon={Mail}
          title="Check your email"
          message={`Enter the code from our message to ${sent.email}.`}
        />
      }
      schema={schema}
      fields={{ code: CODE }}
      onSubmit={({ code }) => onSubmit(code)}
    >
      <Button label="Send a new code" variant="plain" busy={resend.pending} onPress={resend.run} />
      <Button label="Start over" variant="plain" onPress={onBack} />
    </CallForm>
  );
}
