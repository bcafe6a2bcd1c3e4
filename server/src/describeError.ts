/** An error and its causes in one sentence, for a command to print. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A refused connection to a name with several addresses has a code but no message.
  const message = error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause ? `${message}: ${describeError(error.cause)}` : message;
}
