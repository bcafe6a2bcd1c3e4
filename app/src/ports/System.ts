export interface System {
  /** A BCP 47 tag such as `en-US`, which decides how typed numbers are read. */
  locale: string;
  /**
   * A copy of the theme setting that can be read before the store opens. A phone needs none,
   * since its splash screen covers that moment.
   */
  launchTheme?: { get: () => string | null; set: (choice: string) => void };
  /** Opens the app's page in the phone's settings. A browser has no such link. */
  openSettings: (() => Promise<void>) | null;
}
