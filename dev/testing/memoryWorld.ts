import { LIMITS } from '@checkride/core/contract';

import { createMemorySecretStore } from '../standins/createMemorySecretStore.ts';
import { createMemoryBackend } from '../standins/forum/createMemoryBackend.ts';
import { createMemoryForumServices } from '../standins/forum/createMemoryForumServices.ts';

let count = 0;
export const newId = () => `id-${++count}`;

export async function ok(call) {
  const result = await call;
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.problem)}`);
  return result.value;
}

export async function refusal(call) {
  const result = await call;
  if (result.ok) throw new Error(`Accepted: ${JSON.stringify(result.value)}`);
  return result.problem;
}

/** Runs with the real time, and can jump ahead of it. */
export function createTestClock() {
  let offset = 0;
  return { now: () => Date.now() + offset, skip: (milliseconds) => (offset += milliseconds) };
}

/** Adds the steps that most tests begin with to a backend's `device`, `codeFor` and `clock`. */
export function withMembers(world) {
  const { endWait = () => world.clock.skip(LIMITS.postIntervalMs) } = world;

  async function signIn(email, device = world.device()) {
    await ok(device.auth.sendCode({ email, purpose: 'sign-in' }));
    await ok(device.auth.signInWithCode({ email, code: world.codeFor(email) }));
    return { ...device, email, id: device.auth.getState().session.account.id };
  }

  /** A member who may post. `start` and `say` skip past the wait between posts. */
  async function join(displayName = 'Amelia', email = `${newId()}@example.test`) {
    const member = await signIn(email);
    await ok(member.auth.updateProfile({ displayName, certificate: 'student' }));
    await ok(member.auth.acceptTerms());
    const send = async (call, input) => {
      await endWait(member);
      return ok(call({ clientId: newId(), ...input }));
    };
    return {
      ...member,
      start: async (title = 'A thread', text = 'Its text', board = 'questions') =>
        (await send(member.forum.createThread, { board, title, text })).thread,
      say: async (thread, text = 'A reply') =>
        (await send(member.forum.reply, { threadId: thread.id, text })).message,
    };
  }

  async function joinAsModerator() {
    const moderator = await join('Moderator', `moderator@${newId()}.test`);
    await world.appoint?.(moderator.email);
    await ok(moderator.auth.refresh());
    return moderator;
  }

  return { ...world, signIn, join, joinAsModerator };
}

/** The in-memory stand-ins. */
export function memoryWorld() {
  const clock = createTestClock();
  const codes = new Map();
  const backend = createMemoryBackend(clock, (email, code) => codes.set(email, code));
  return withMembers({
    clock,
    backend,
    close: () => {},
    codeFor: (email) => codes.get(email),
    device: (secrets = createMemorySecretStore()) => ({
      ...createMemoryForumServices(backend, secrets),
      secrets,
    }),
  });
}
