import { SECOND } from '@checkride/core/time';

/** How phones and browsers picture a clip. */
export const thumbnail = {
  /** Pixels along the longer side. */
  size: 640,
  quality: 0.7,
  /** A camera's first frames are dark, while it finds its exposure. */
  timeIn: (durationSec: number): number => Math.min(1, durationSec / 2),
  /** A decoder can fall silent on a damaged file, or while the app is in the background. */
  patience: 15 * SECOND,
};
