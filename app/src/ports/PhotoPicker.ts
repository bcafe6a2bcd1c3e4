export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  /** A temporary file, for `Files.keep`. */
  uri: string;
  width: number;
  height: number;
  /** Some phones do not say. */
  sizeBytes: number | null;
}

type PickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'canceled' | 'denied' | 'unreadable' };

export interface PhotoPicker {
  pick: (source: PhotoSource) => Promise<PickResult>;
}
