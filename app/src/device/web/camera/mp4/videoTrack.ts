import { bodyOf, findBoxes, type Box } from './boxes.ts';

export interface VideoTrack {
  id: number;
  /** Ticks in a second. */
  timescale: number;
}

/** These boxes begin with a version byte and three bytes of flags. Version 1 has 64-bit times. */
const isWide = (body: DataView): boolean => body.getUint8(0) === 1;
const hasFlag = (body: DataView, flag: number): boolean => (body.getUint32(0) & flag) !== 0;
const afterDates = (body: DataView): number => body.getUint32(isWide(body) ? 20 : 12);

const BASE_IS_MOOF = 0x20000;
const SAMPLE_DURATION = 0x100;
/** Each of these flags adds four bytes to a `trun`: to its head, or to each of its samples. */
const RUN_FIELDS = { head: [0x1, 0x4], sample: [SAMPLE_DURATION, 0x200, 0x400, 0x800] };

export function findVideoTrack(moov: Box): VideoTrack | undefined {
  const trak = findBoxes(moov, 'trak').find(
    (candidate) => findBoxes(candidate, 'mdia', 'minf', 'vmhd').length > 0,
  );
  return (
    trak && {
      id: afterDates(bodyOf(trak, 'tkhd')),
      timescale: afterDates(bodyOf(trak, 'mdia', 'mdhd')),
    }
  );
}

/** Whether a fragment finds its data from its own place, and so can be moved within the file. */
export function isMovable(moof: Box): boolean {
  return findBoxes(moof, 'traf', 'tfhd').every(({ body }) => hasFlag(body, BASE_IS_MOOF));
}

/** The tick at which a fragment's last frame ends, or null if it holds only sound. */
export function endOfFragment(moof: Box, track: VideoTrack): number | null {
  const traf = findBoxes(moof, 'traf').find((box) => bodyOf(box, 'tfhd').getUint32(4) === track.id);
  if (!traf) return null;

  const start = bodyOf(traf, 'tfdt');
  let end = isWide(start) ? Number(start.getBigUint64(4)) : start.getUint32(4);
  for (const { body: run } of findBoxes(traf, 'trun')) {
    if (!hasFlag(run, SAMPLE_DURATION)) throw new RangeError('The frames state no durations');
    const sizeOf = (flags: number[]): number => 4 * flags.filter((f) => hasFlag(run, f)).length;
    const [first, stride] = [8 + sizeOf(RUN_FIELDS.head), sizeOf(RUN_FIELDS.sample)];
    for (let frame = 0; frame < run.getUint32(4); frame++) {
      end += run.getUint32(first + frame * stride);
    }
  }
  return end;
}
