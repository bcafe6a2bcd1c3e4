import type { Rect } from '@checkride/core/drills';

import {
  INK,
  KEY_FACE,
  label,
  lettering,
  pointer,
  pushKey,
  raised,
  rotaryKnob,
} from './hardware.ts';
import { atCornerOf, boxOf } from './layout.ts';
import { blurred, material } from './materials.ts';
import {
  at,
  type Box,
  circle,
  layers,
  LEFT,
  path,
  rect,
  RIGHT,
  series,
  stroke,
  type Svg,
  text,
  turned,
} from './svg.ts';

/** Five-by-seven characters, a row to each number and a dot to each bit. */
const DOT_MATRIX: Record<string, number[]> = {
  '0': [14, 17, 19, 21, 25, 17, 14],
  '1': [4, 12, 4, 4, 4, 4, 14],
  '2': [14, 17, 1, 2, 4, 8, 31],
  '6': [6, 8, 16, 30, 17, 17, 14],
  '9': [14, 17, 17, 15, 1, 2, 12],
  '.': [0, 0, 0, 0, 0, 12, 12],
  s: [0, 0, 15, 16, 14, 1, 30],
};

function dotMatrix(characters: string): Svg {
  const pitch = 0.52;
  const dots = [...characters].flatMap((character, place) =>
    (DOT_MATRIX[character] ?? []).flatMap((bits, row) =>
      series(0, 4)
        .filter((column) => bits & (16 >> column))
        .map((column) => circle((place * 7 + column) * pitch, row * pitch, 0.24, '#ff9440')),
    ),
  );
  return blurred('tight', layers(dots)) + layers(dots);
}

const FREQUENCIES: Box = [6, 4.4, 66, 5.8];
const TRANSPONDER_DISPLAY: Box = [28.5, 4.2, 49, 9.4, 0.4];

const smallPrint = (x: number, y: number, words: string, anchor = LEFT): Svg =>
  label(x, y, words, 1.6, { ...KEY_FACE, ...anchor });
const brand = (x: number, y: number): Svg => text(x, y, 'GARMIN', 2, { ...KEY_FACE, ...LEFT });

function radio(): Svg {
  return atCornerOf(
    'radio',
    raised([0, 0, 103, 22, 1], material('bezel'), 1.4),
    rect([1.5, 1.2, 100, 11.4, 1.2], stroke('#5a616c', 0.25, { fill: '#000' })),
    brand(3, 3.8),
    smallPrint(100, 3.8, 'SL 40', RIGHT),
    smallPrint(3, 11.8, 'PULL SQUELCH'),
    at(8, 5.7, dotMatrix('122.90   s126.02')),
    smallPrint(1.6, 15, 'VOL'),
    smallPrint(1.6, 20.8, 'OFF'),
    lettering(path('M3.2 16.4q0 2 1.8 2.6', stroke(INK, 0.2)), pointer(3.2, 16.1, 0.6)),
    rotaryKnob(9.4, 17.3, 3.1),
    rect([14.5, 14.2, 43.5, 6, 3], '#0b0c0e'),
    pushKey(20.5, 17.2, [9, 4.2]),
    lettering(
      path('M18 17.2h5', stroke(INK, 0.35)),
      pointer(17.8, 17.2, 0.8, -90),
      pointer(23.2, 17.2, 0.8, 90),
    ),
    ['EC', 'MON', 'RCL', 'MEM'].map((name, n) =>
      pushKey(31 + n * 7.2, 17.2, [5.8, 4.2], name, 1.95),
    ),
    circle(60, 17.2, 1, '#030304'),
    rect([62.5, 14.2, 28, 6, 3], '#121418'),
    series(0, 3).map((n) =>
      rect([64.3 + n * 6.4, 15.2, 5.2, 4, 1], stroke('#3a3f48', 0.2, { fill: '#1c1f24' })),
    ),
    rotaryKnob(97, 16.2, 5),
    rotaryKnob(97, 16.8, 3),
  );
}

function transponder(): Svg {
  const segments = { fill: '#1b2a0c', fontFamily: 'Inter', fontWeight: 700 };
  return atCornerOf(
    'transponder',
    raised([0, 0, 103, 26, 1.4], material('bezel'), 1.4),
    brand(2.5, 3.2),
    smallPrint(101, 2.7, 'GTX 327', RIGHT),
    pushKey(6, 7.2, [7, 4], 'IDENT', 1.85),
    pushKey(6, 13.6, [7, 4], 'VFR', 1.85),
    pushKey(17.8, 5.2, [6.4, 3.2], 'ON', 1.85),
    at(13.1, 12.9, turned(60, pushKey(0, 0, [6.2, 3.1], 'STBY', 1.8))),
    at(22.5, 12.9, turned(-60, pushKey(0, 0, [6.2, 3.1], 'OFF', 1.8))),
    circle(17.8, 10.4, 2.7, stroke('#060708', 0.45, { fill: material('key') })),
    label(17.8, 11.05, 'ALT', 1.85, KEY_FACE),
    rect([26.4, 2.4, 55, 14.4, 1], material('recess')),
    rect(TRANSPONDER_DISPLAY, material('lcd')),
    text(29.5, 10, 'ALT', 2.9, { ...segments, ...LEFT }),
    text(47.5, 11.6, '1200', 7.4, segments),
    text(76.5, 7.6, 'PRESSURE ALT', 2.25, { ...segments, ...RIGHT }),
    text(72.6, 12, '1328', 3.7, { ...segments, ...RIGHT }),
    text(76.2, 12, 'FT', 2.2, { ...segments, ...RIGHT }),
    pushKey(87.6, 7.2, [7, 4], 'FUNC', 1.85),
    pushKey(96.8, 7.2, [7, 4], 'CRSR', 1.85),
    pushKey(87.6, 13.6, [7, 4.6], 'START\nSTOP', 1.65),
    pushKey(96.8, 13.6, [7, 4], 'CLR', 1.85),
    [6, 15.4, 24.8, 34.2, 43.6, 55, 64.2, 73.4, 87.6, 96.8].map((x, digit) =>
      pushKey(x, 21.6, [6.2, 4], String(digit), 2.8),
    ),
    circle(49.3, 21.6, 1, '#030304'),
    circle(80.4, 21.6, 1.5, material('tube')),
  );
}

export function radioStack(): Svg {
  return layers(rect([108.6, 75.6, 105.8, 52.8, 1], '#0b0c0e'), transponder(), radio());
}

/** What goes dark without avionics power. */
export function radioDisplays(): Rect[] {
  const within = (regionId: string, [x, y, width, height]: Box): Rect => {
    const corner = boxOf(regionId);
    return { x: corner.x + x, y: corner.y + y, width, height };
  };
  return [within('radio', FREQUENCIES), within('transponder', TRANSPONDER_DISPLAY)];
}
