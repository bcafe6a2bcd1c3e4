import { onTestFinished, vi } from 'vitest';

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 20 });

/** Subscribes for the rest of the test, and resolves once the socket is live. */
export async function follow({ forum }) {
  const events = [];
  onTestFinished(forum.subscribe((event) => events.push(event)));
  await vi.waitUntil(() => events.some(({ type }) => type === 'connected'), { timeout: 30_000 });
  const messages = () => events.flatMap((event) => event.post?.message ?? []);
  return { events, messages, texts: () => messages().map((message) => message.text) };
}
