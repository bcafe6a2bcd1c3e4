/** The first line of an error's message: enough to report a fault, short enough to show. */
export function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.trim().split('\n', 1).join('');
}
