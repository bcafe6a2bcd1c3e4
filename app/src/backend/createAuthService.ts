import type { Input, Result } from '@checkride/core/contract';

import type { AuthService } from '#ports/AuthService.ts';

import type { MemberConnection } from './connectMember.ts';

type SignIn = 'signInWithCode' | 'signInWithPassword' | 'resetPassword';
type Update = 'refresh' | 'updateProfile' | 'acceptTerms' | 'setPassword';

export function createAuthService({ keeper, call, backend }: MemberConnection): AuthService {
  async function signIn(name: SignIn, input: Input<SignIn>): Promise<Result<unknown>> {
    const result = await call(name, input);
    if (result.ok) await keeper.start({ ...result.value, email: input.email.trim().toLowerCase() });
    return result;
  }

  async function update(name: Update, input: Input<Update>): Promise<Result<unknown>> {
    await keeper.token();
    const before = keeper.current;
    const result = await call(name, input);
    const { current } = keeper;
    // A slow refresh must not undo a change that was saved while it was on its way.
    const isOutdated = name === 'refresh' ? current !== before : current?.token !== before?.token;
    if (result.ok && current && !isOutdated) {
      await keeper.start({ ...current, account: result.value });
    }
    return result;
  }

  async function deleteAccount(): Promise<Result<unknown>> {
    const result = await call('deleteAccount', {});
    if (result.ok) await keeper.end();
    return result;
  }

  return {
    getState: () => keeper.state,
    subscribe: (onChange) => keeper.subscribe(onChange),
    sendCode: (input) => call('sendCode', input),
    signInWithCode: (input) => keeper.whileChanging(signIn('signInWithCode', input)),
    signInWithPassword: (input) => keeper.whileChanging(signIn('signInWithPassword', input)),
    resetPassword: (input) => keeper.whileChanging(signIn('resetPassword', input)),
    refresh: () => update('refresh', {}),
    updateProfile: (input) => update('updateProfile', input),
    acceptTerms: () => update('acceptTerms', {}),
    setPassword: (input) => update('setPassword', input),
    deleteAccount: () => keeper.whileChanging(deleteAccount()),
    async signOut() {
      const token = await keeper.token();
      await keeper.end();
      await backend.call('signOut', {}, token);
    },
  };
}
