import { LIMITS } from '@checkride/core/contract';

import type { FieldSpec } from '../parts/FormField.tsx';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'go' } as const;

export const EMAIL: FieldSpec = {
  input: { ...AS_TYPED, label: 'Email address', inputMode: 'email', autoComplete: 'email' },
};

export const CODE: FieldSpec = {
  input: {
    ...AS_TYPED,
    label: 'Code',
    hint: `It has ${LIMITS.codeLength} digits and works for ${LIMITS.codeMinutes} minutes.`,
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    autoFocus: true,
    mono: true,
  },
};

export const PASSWORD: FieldSpec = {
  input: {
    ...AS_TYPED,
    label: 'Password',
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
};

export const NEW_PASSWORD: FieldSpec = {
  input: {
    ...PASSWORD.input,
    label: 'New password',
    hint: `At least ${LIMITS.password.min} characters.`,
    autoComplete: 'new-password',
  },
};

export const CANNOT_SIGN_IN = "Can't sign in — retry";
