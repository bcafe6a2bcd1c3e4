export interface Network {
  isOnline: () => boolean;
  /** Calls back when `isOnline` may have changed, until the returned function is called. */
  subscribe: (onChange: () => void) => () => void;
}
