/** Long enough for the menu to have drawn itself and read its counts, on a slow phone too. */
const SETTLE_MS = 1000;

/** For an effect whose work must not compete with the menu. Gives the effect's clean-up. */
export function onceSettled(work: (signal: AbortSignal) => Promise<void>): () => void {
  const stopping = new AbortController();
  // The screens that depend on the same work show its failure; the menu carries on without.
  const timer = setTimeout(() => void work(stopping.signal).catch(console.warn), SETTLE_MS);
  return () => {
    clearTimeout(timer);
    stopping.abort();
  };
}
