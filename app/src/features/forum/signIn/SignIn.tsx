import { api } from '@checkride/core/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { CallForm } from '../parts/CallForm.tsx';
import { Intro } from '../parts/Intro.tsx';
import { CodeForm } from './CodeForm.tsx';
import { CANNOT_SIGN_IN, EMAIL, NEW_PASSWORD, PASSWORD } from './fields.ts';

const emailOnly = api.sendCode.input.pick({ email: true });

const WELCOME = {
  title: 'Sign in to the pilot forum',
  message: 'Ask questions, meet pilots and find work. New here? The code creates your account.',
};
const EXPIRED = {
  title: 'Sign in again',
  message: 'Your session has ended. Anything that you were writing has been kept.',
};

type Step =
  | { name: 'email' | 'password' | 'reset' }
  /** With a password, the code is for a reset. */
  | { name: 'code'; email: string; password?: string };

/** `expired` is the address of a session that has just ended. */
export function SignIn({ expired }: { expired?: string }): ReactNode {
  const { auth } = usePorts();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<Step>({ name: 'email' });
  const [typedEmail, setTypedEmail] = useState(expired);

  const emailField = { ...EMAIL, initial: typedEmail };
  const common = {
    failureTitle: CANNOT_SIGN_IN,
    onChange: ({ email }: { email?: string }) => setTypedEmail(email),
  };
  const link = (label: string, name: 'email' | 'password' | 'reset'): ReactNode => (
    <Button label={label} variant="plain" onPress={() => setStep({ name })} />
  );

  switch (step.name) {
    case 'email':
      return (
        <CallForm
          key={step.name}
          {...common}
          intro={<Intro icon={MessagesSquare} {...(expired ? EXPIRED : WELCOME)} />}
          schema={emailOnly}
          fields={{ email: emailField }}
          submitLabel="Send me a code"
          onSubmit={({ email }) => auth.sendCode({ email, purpose: 'sign-in' })}
          onDone={({ email }) => setStep({ name: 'code', email })}
        >
          {link('Use a password instead', 'password')}
          <Button
            label="Terms and contact"
            variant="plain"
            onPress={() => navigation.navigate('ForumTerms')}
          />
        </CallForm>
      );
    case 'password':
      return (
        <CallForm
          key={step.name}
          {...common}
          intro={
            <Intro
              icon={KeyRound}
              title="Welcome back"
              message="Use the password that you set in your account."
            />
          }
          schema={api.signInWithPassword.input}
          fields={{ email: emailField, password: PASSWORD }}
          submitLabel="Sign in"
          onSubmit={auth.signInWithPassword}
        >
          {link('Forgot your password?', 'reset')}
          {link('Use a code instead', 'email')}
        </CallForm>
      );
    case 'reset':
      return (
        <CallForm
          key={step.name}
          {...common}
          intro={
            <Intro
              icon={KeyRound}
              title="Reset your password"
              message="Choose a new one, then confirm it with a code that we email to you."
            />
          }
          schema={api.signInWithPassword.input}
          fields={{ email: emailField, password: NEW_PASSWORD }}
          submitLabel="Send me a code"
          onSubmit={({ email }) => auth.sendCode({ email, purpose: 'reset-password' })}
          onDone={(values) => setStep({ name: 'code', ...values })}
        >
          {link('Start over', 'email')}
        </CallForm>
      );
    case 'code': {
      const { email, password } = step;
      return (
        <CodeForm
          sent={{ email, purpose: password ? 'reset-password' : 'sign-in' }}
          submitLabel="Sign in"
          failureTitle={CANNOT_SIGN_IN}
          onSubmit={(code) =>
            password
              ? auth.resetPassword({ email, code, password })
              : auth.signInWithCode({ email, code })
          }
          onBack={() => setStep({ name: 'email' })}
        />
      );
    }
  }
}
