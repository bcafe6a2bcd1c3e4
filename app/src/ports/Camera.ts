export interface Camera {
  /** The file name extension of this device's recordings. */
  extension: string;
}
