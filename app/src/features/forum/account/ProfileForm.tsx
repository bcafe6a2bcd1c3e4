import { api, CERTIFICATES, LIMITS, type Account } from '@checkride/core/contract';
import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';

import { CERTIFICATE_NAMES } from '../labels.ts';
import { CallForm } from '../parts/CallForm.tsx';
import type { FieldSpec } from '../parts/FormField.tsx';

const { min, max } = LIMITS.displayName;

const DISPLAY_NAME: FieldSpec = {
  input: {
    label: 'Display name',
    hint: `${min} to ${max} characters. Nobody sees your email address.`,
    autoCapitalize: 'words',
    autoComplete: 'nickname',
    autoCorrect: false,
  },
};

const CERTIFICATE: FieldSpec = {
  input: { label: 'Certificate', hint: 'Shown beside your name as self-declared.' },
  choices: CERTIFICATES.map((value) => ({ value, label: CERTIFICATE_NAMES[value] })),
};

interface Props {
  profile?: Account['profile'];
  intro?: ReactNode;
  submitLabel: string;
  onChange?: () => void;
  onDone?: () => void;
  children?: ReactNode;
}

export function ProfileForm({ profile, ...props }: Props): ReactNode {
  const { auth } = usePorts();
  return (
    <CallForm
      {...props}
      schema={api.updateProfile.input}
      fields={{
        displayName: { ...DISPLAY_NAME, initial: profile?.displayName },
        certificate: { ...CERTIFICATE, initial: profile?.certificate },
      }}
      failureTitle="Your profile was not saved"
      onSubmit={auth.updateProfile}
    />
  );
}
