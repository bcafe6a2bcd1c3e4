/** Data on its way from the store or a port. */
export type Loadable<T> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; error: unknown; retry: () => void }
  | { status: 'ready'; data: T };
