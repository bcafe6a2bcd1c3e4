import { array, assert, nat, property } from 'fast-check';
import { expect, test } from 'vitest';

import { readBoxes } from './boxes.ts';
import { createIndexer } from './createIndexer.ts';

const word = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function box(type, ...parts) {
  const body = Buffer.concat(parts.map((part) => (typeof part === 'number' ? word(part) : part)));
  return Buffer.concat([word(8 + body.length), Buffer.from(type), body]);
}

const trak = (id, timescale, kind) =>
  box(
    'trak',
    box('tkhd', 0, 0, 0, id),
    box('mdia', box('mdhd', 0, 0, 0, timescale), box('minf', box(kind))),
  );
const header = Buffer.concat([
  box('ftyp'),
  box('moov', trak(1, 48_000, 'smhd'), trak(2, 600, 'vmhd')),
]);

/** Two frames that last 600 ticks together. */
function fragment(start, { track = 2, flags = 0x20000 } = {}) {
  const run = box('trun', 0x301, 2, 0, 250, 4, 350, 4);
  const traf = box('traf', box('tfhd', flags, track), box('tfdt', 1 << 24, 0, start), run);
  return Buffer.concat([box('moof', traf), box('mdat', start, start)]);
}

function store(chunks) {
  const index = createIndexer();
  let file = Buffer.alloc(0);
  for (const chunk of chunks) {
    for (const { at, bytes } of index(chunk, file.length)) {
      file = Buffer.concat([file], Math.max(file.length, at + bytes.length));
      file.set(bytes, at);
    }
  }
  return file;
}

const boxesOf = (file) => readBoxes(new DataView(file.buffer, file.byteOffset, file.length));

test('the index gives the size and length of every fragment so far', () => {
  const soundOnly = fragment(0, { track: 1 });
  const boxes = boxesOf(store([Buffer.concat([header, fragment(0)]), fragment(600), soundOnly]));
  expect(boxes.map(({ type }) => type).join()).toBe(
    'ftyp,moov,free,sidx,moof,mdat,moof,mdat,moof,mdat',
  );

  const { body } = boxes[3];
  const words = Array.from({ length: body.byteLength / 4 }, (_, nth) => body.getUint32(4 * nth));
  const entries = [600, 600, 0].flatMap((ticks) => [soundOnly.length, ticks, 0x80000000]);
  expect(words).toEqual([0, 2, 600, 0, 0, 3, ...entries]);
});

test('however the stream is cut, the file holds all of it, with a whole index or none', async () => {
  const stream = Buffer.concat([header, fragment(0), fragment(600), fragment(1200)]);
  await assert(
    property(array(nat(stream.length / 4), { maxLength: 3 }), (quarters) => {
      const cuts = [0, header.length + fragment(0).length, ...quarters.map((nth) => 4 * nth)];
      cuts.sort((a, b) => a - b);
      const boxes = boxesOf(store(cuts.map((cut, nth) => stream.subarray(cut, cuts[nth + 1]))));

      const kept = boxes.filter(({ type }) => type !== 'sidx' && type !== 'free');
      expect(Buffer.concat(kept.map(({ bytes }) => bytes))).toEqual(stream);
      expect([3, undefined]).toContain(
        boxes.find(({ type }) => type === 'sidx')?.body.getUint16(22),
      );
    }),
  );
});

test.each([
  ['WebM', [Buffer.from('1a', 'hex'), Buffer.from('45dfa39f4286810142f78101', 'hex')]],
  ['an MP4 whose fragments cannot be moved', [header, fragment(0, { flags: 1 })]],
])('%s is stored untouched', (_name, chunks) => {
  expect(store(chunks)).toEqual(Buffer.concat(chunks));
});
