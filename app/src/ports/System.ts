export interface System {
  /** A BCP 47 tag such as `en-US`, which decides how typed numbers are read. */
  locale: string;
  /** Opens the app's page in the phone's settings. A browser has no such link. */
  openSettings: (() => Promise<void>) | null;
}
