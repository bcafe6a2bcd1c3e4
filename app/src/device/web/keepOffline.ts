/** Long enough for the first screen to load before the rest of the app is fetched behind it. */
const SETTLE_MS = 1000;

/**
 * Stores the app for use without a network, and asks the browser not to evict the pilot's data.
 * A browser may refuse either, as in a private window; the app then still works online.
 */
export function keepOffline(): void {
  window.addEventListener('load', () => {
    setTimeout(() => {
      if (!('serviceWorker' in navigator)) return;
      void Promise.allSettled([
        navigator.serviceWorker.register('/sw.js'),
        navigator.storage.persist(),
      ]);
    }, SETTLE_MS);
  });
}
