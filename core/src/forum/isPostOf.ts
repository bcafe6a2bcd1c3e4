import type { Post } from '../contract/index.ts';

const letters = (text: string): string => text.replace(/[\s\u202A-\u202E\u2066-\u2069]/g, '');

/**
 * Whether a post says what the draft says. It does not when an earlier try got through unnoticed
 * and the draft was edited before the retry.
 */
export function isPostOf(
  { thread, message }: Post,
  draft: { title: string; text: string },
): boolean {
  if (message.status !== 'visible') return false;
  const title = message.id === thread.id ? (thread.title ?? '') : '';
  return message.text === draft.text.trim() && letters(title) === letters(draft.title);
}
