import {
  assertFresh,
  LIMITS,
  Refusal,
  type AccountCall,
  type Handlers,
  type Input,
  type Output,
} from '@checkride/core/contract';

import { assertPolite } from './assertPolite.ts';
import type { Member, MemberSession, Memory } from './Memory.ts';
import { erase } from './memoryModeration.ts';
import { toAccount } from './views.ts';

export type SendCode = (email: string, code: string) => void;

const digits = (length: number): string =>
  Array.from({ length }, () => Math.floor(Math.random() * 10)).join('');

export function memoryAccounts(
  memory: Memory,
  mail: SendCode,
): Handlers<AccountCall, MemberSession> {
  const codes = new Map<string, { code: string; expiresAt: number; attempts: number }>();
  const findMember = (email: string): Member | undefined =>
    [...memory.members].find((member) => member.email === email);

  function spendCode(purpose: Input<'sendCode'>['purpose'], email: string, code: string): void {
    const key = `${purpose}:${email}`;
    const sent = codes.get(key);
    const isLive = sent && sent.attempts++ < LIMITS.codeAttempts && memory.now() < sent.expiresAt;
    if (!isLive || sent.code !== code) throw new Refusal('wrong-code', { field: 'code' });
    codes.delete(key);
  }

  function signUp(email: string): Member {
    const member: Member = {
      id: digits(16),
      email,
      password: null,
      profile: null,
      hasAcceptedTerms: false,
      isModerator: email.startsWith('moderator@'),
      isBanned: false,
      lastPostedAt: null,
      blocked: new Set(),
      reportTimes: [],
    };
    memory.members.add(member);
    return member;
  }

  function signIn(member: Member): Output<'signInWithCode'> {
    const token = digits(32);
    memory.sessions.add({ token, member, signedInAt: memory.now() });
    return { token, account: toAccount(member) };
  }

  function signOutEverywhere(member: Member): void {
    for (const session of memory.sessions) {
      if (session.member === member) memory.sessions.delete(session);
    }
    memory.announce(member);
  }

  return {
    sendCode({ email, purpose }) {
      if (purpose === 'reset-password' && !findMember(email)) return {};
      const code = digits(LIMITS.codeLength);
      const expiresAt = memory.now() + LIMITS.codeMinutes * 60_000;
      codes.set(`${purpose}:${email}`, { code, expiresAt, attempts: 0 });
      mail(email, code);
      return {};
    },
    signInWithCode({ email, code }) {
      spendCode('sign-in', email, code);
      return signIn(findMember(email) ?? signUp(email));
    },
    signInWithPassword({ email, password }) {
      const member = findMember(email);
      if (member?.password !== password) throw new Refusal('wrong-password', { field: 'password' });
      return signIn(member);
    },
    resetPassword({ email, code, password }) {
      spendCode('reset-password', email, code);
      const member = findMember(email);
      if (!member) throw new Refusal('wrong-code', { field: 'code' });
      member.password = password;
      signOutEverywhere(member);
      return signIn(member);
    },
    signOut(_input, session) {
      memory.sessions.delete(session);
      memory.announce(session.member);
      return {};
    },
    refresh: (_input, { member }) => toAccount(member),
    updateProfile(profile, { member }) {
      if (member.isBanned) throw new Refusal('banned');
      assertPolite({ displayName: profile.displayName });
      member.profile = profile;
      memory.announce(member);
      return toAccount(member);
    },
    acceptTerms(_input, { member }) {
      member.hasAcceptedTerms = true;
      return toAccount(member);
    },
    setPassword({ password }, { member, signedInAt }) {
      assertFresh(signedInAt, memory.now());
      if (member.password !== null) throw new Refusal('stale-session');
      member.password = password;
      return toAccount(member);
    },
    deleteAccount(_input, { member, signedInAt }) {
      assertFresh(signedInAt, memory.now());
      memory.members.delete(member);
      signOutEverywhere(member);
      for (const message of memory.messages) {
        message.reports.delete(member);
        if (message.author === member) erase(memory, message, 'deleted');
      }
      return {};
    },
  };
}
