export { canResume, lastActiveAt } from './canResume.ts';
export { currentFix, groundTrack, timeEnRoute } from './instruments.ts';
export { progressOf, sampleFixes, type Progress } from './sampleFixes.ts';
export { gapsIn, splitAtGaps } from './splitAtGaps.ts';
export { trackFile, type TrackFormat } from './trackFiles.ts';
export type { Fix, TrackPoint } from './TrackPoint.ts';
export { DEFAULT_TRACK_NAME, nameTrack, trackNameSchema } from './trackName.ts';
