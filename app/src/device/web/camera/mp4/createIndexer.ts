import { readBoxes, writeHeader, HEADER_BYTES, type Box } from './boxes.ts';
import { endOfFragment, findVideoTrack, isMovable, type VideoTrack } from './videoTrack.ts';

interface Write {
  at: number;
  bytes: Uint8Array;
}

interface Fragment {
  at: number;
  /** In the video track's ticks. */
  end: number;
}

/** Over five hours, at a fragment a second. */
const MAX_FRAGMENTS = 20_000;
const SIDX = { headBytes: 32, entryBytes: 12, startsWithKeyFrame: 0x80000000 };
/** A `free` box for what is not yet used, then the index: Chromium ignores one followed by a gap. */
const ROOM = SIDX.headBytes + MAX_FRAGMENTS * SIDX.entryBytes + HEADER_BYTES;

/**
 * Chromium reads the whole of a streamed MP4 before it plays any, unless a `sidx` box at the front
 * lists the fragments. This turns each chunk for a file of size `at` into the writes that append it
 * and keep such an index current. A stream that it cannot index, such as WebM, is appended as is.
 */
export function createIndexer(): (chunk: Uint8Array, at: number) => Write[] {
  const fragments: Fragment[] = [];
  let track: VideoTrack | undefined;
  let indexAt: number | undefined;
  let givenUp = false;

  /** Notes a box, and gives its place in the file. */
  function place(box: Box, at: number): number {
    if (box.type === 'moov') track = findVideoTrack(box);
    if (box.type !== 'moof') return at;
    if (!track || !isMovable(box) || fragments.length === MAX_FRAGMENTS) {
      throw new RangeError('This fragment cannot be indexed');
    }
    const previous = fragments.at(-1);
    const fragment = {
      at: previous ? at : at + ROOM,
      end: Math.max(endOfFragment(box, track) ?? 0, previous?.end ?? 0),
    };
    fragments.push(fragment);
    return fragment.at;
  }

  function index(chunk: Uint8Array, at: number): Write[] {
    let size = at;
    const writes = readBoxes(new DataView(chunk.buffer, chunk.byteOffset, chunk.length)).map(
      (box) => {
        const write = { at: place(box, size), bytes: box.bytes };
        size = write.at + box.bytes.length;
        return write;
      },
    );
    if (!track || !fragments[0]) return writes;
    indexAt = fragments[0].at - ROOM;
    // Last, since a player copes with an index that falls short, but not with one that runs ahead.
    return [...writes, { at: indexAt, bytes: drawIndex(track, fragments, size) }];
  }

  return (chunk, at) => {
    const appended = { at, bytes: chunk };
    if (givenUp) return [appended];
    try {
      return index(chunk, at);
    } catch {
      givenUp = true;
      return indexAt === undefined ? [appended] : [{ at: indexAt, bytes: roomFor(0) }, appended];
    }
  };
}

function roomFor(indexBytes: number): Uint8Array {
  const room = new Uint8Array(ROOM);
  writeHeader(room.subarray(0, ROOM - indexBytes), 'free');
  return room;
}

function drawIndex(track: VideoTrack, fragments: Fragment[], fileSize: number): Uint8Array {
  const indexBytes = SIDX.headBytes + fragments.length * SIDX.entryBytes;
  const room = roomFor(indexBytes);
  const view = new DataView(room.buffer, ROOM - indexBytes);
  writeHeader(room.subarray(-indexBytes), 'sidx');
  view.setUint32(12, track.id);
  view.setUint32(16, track.timescale);
  view.setUint16(30, fragments.length);
  for (const [nth, { at, end }] of fragments.entries()) {
    const entry = SIDX.headBytes + nth * SIDX.entryBytes;
    view.setUint32(entry, (fragments[nth + 1]?.at ?? fileSize) - at);
    view.setUint32(entry + 4, end - (fragments[nth - 1]?.end ?? 0));
    view.setUint32(entry + 8, SIDX.startsWithKeyFrame);
  }
  return room;
}
