export interface StoredFile {
  path: string;
  sizeBytes: number;
  modifiedAt: number;
}

export interface OpenFile {
  /** What an image or a video player can load. */
  uri: string;
  release: () => void;
}

/**
 * The app's own media files. A path is `folder/name`, relative to the app's storage, because an
 * update can move that storage.
 */
export interface Files {
  list: (folder: string) => Promise<StoredFile[]>;
  /** Takes a temporary file, such as a picked photo, into lasting storage. */
  keep: (temporaryUri: string, path: string) => Promise<void>;
  open: (path: string) => Promise<OpenFile>;
  /** Removing a file that is already gone is not an error. */
  remove: (path: string) => Promise<void>;
  freeBytes: () => Promise<number>;
}
