import { z } from 'zod';

import { nothing, type Endpoint } from './Endpoint.ts';
import { certificate, code, displayName, email, password } from './fields.ts';
import { accountSchema } from './models.ts';

const signedIn = z.object({
  token: z.string().describe('Send as `Authorization: Bearer`'),
  account: accountSchema,
});

export const accountApi = {
  sendCode: {
    summary: 'Mail a one-time code. The answer is the same whether or not the address is known',
    method: 'POST',
    path: '/api/auth/codes',
    access: 'anyone',
    input: z.object({ email, purpose: z.enum(['sign-in', 'reset-password']) }),
    output: nothing,
  },
  signInWithCode: {
    summary: 'Sign in with a code, creating the account if there is none',
    method: 'POST',
    path: '/api/auth/sign-in/code',
    access: 'anyone',
    input: z.object({ email, code }),
    output: signedIn,
  },
  signInWithPassword: {
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/api/auth/sign-in/password',
    access: 'anyone',
    input: z.object({ email, password }),
    output: signedIn,
  },
  resetPassword: {
    summary: 'Replace the password with a code, end every session and start a new one',
    method: 'POST',
    path: '/api/auth/reset-password',
    access: 'anyone',
    input: z.object({ email, code, password }),
    output: signedIn,
  },
  signOut: {
    summary: 'End this session',
    method: 'DELETE',
    path: '/api/auth/session',
    access: 'member',
    input: nothing,
    output: nothing,
  },
  refresh: {
    summary: 'Read the account and extend the session',
    method: 'GET',
    path: '/api/account',
    access: 'member',
    input: nothing,
    output: accountSchema,
  },
  updateProfile: {
    summary: 'Set the display name and certificate',
    method: 'PUT',
    path: '/api/account/profile',
    access: 'member',
    input: z.object({ displayName, certificate }),
    output: accountSchema,
  },
  acceptTerms: {
    summary: 'Accept the forum terms',
    method: 'PUT',
    path: '/api/account/terms',
    access: 'member',
    input: nothing,
    output: accountSchema,
  },
  setPassword: {
    summary: 'Set a first password, within ten minutes of signing in',
    method: 'PUT',
    path: '/api/account/password',
    access: 'member',
    input: z.object({ password }),
    output: accountSchema,
  },
  deleteAccount: {
    summary: 'Delete the account and its posts, within ten minutes of signing in',
    method: 'DELETE',
    path: '/api/account',
    access: 'member',
    input: nothing,
    output: nothing,
  },
} as const satisfies Record<string, Endpoint>;
