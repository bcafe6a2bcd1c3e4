interface OpenFile {
  /** What an image or a video player can load. */
  uri: string;
  release: () => void;
}

/**
 * The app's own media files. A path is `folder/name`, relative to the app's storage, because an
 * update can move that storage.
 */
export interface Files {
  /** The paths of a folder's files. */
  list: (folder: string) => Promise<string[]>;
  stat: (path: string) => Promise<{ sizeBytes: number; modifiedAt: number }>;
  /** Takes a temporary file, such as a picked photo, into lasting storage. */
  keep: (temporaryUri: string, path: string) => Promise<void>;
  open: (path: string) => Promise<OpenFile>;
  /** Offers a file through the share sheet or, in a browser without one, as a download. */
  share: (path: string, title: string) => Promise<void>;
  /** Removing a file that is already gone is not an error. */
  remove: (path: string) => Promise<void>;
  /** Whether this much is free. Browsers will answer that, but not say how much is. */
  hasRoomFor: (bytes: number) => Promise<boolean>;
}
