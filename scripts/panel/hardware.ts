import { material, shadow } from './materials.ts';
import {
  at,
  type Box,
  centred,
  circle,
  group,
  layers,
  path,
  rect,
  ROUND_ENDS,
  series,
  stroke,
  type Style,
  type Svg,
  text,
  turned,
} from './svg.ts';

export const INK = '#e9edf2';

/** The wider face of Garmin's keys. */
export const KEY_FACE = { fontFamily: 'Inter', fontWeight: 700 };

/** Marks what Find the control hides. */
export const lettering = (...children: (Svg | Svg[])[]): Svg =>
  group({ class: 'lettering' }, ...children);

/** Words printed on the panel, a line for each `\n`. */
export function label(x: number, y: number, words: string, size = 2.8, style: Style = {}): Svg {
  return lettering(
    words
      .split('\n')
      .map((line, row) => text(x, y + row * size * 1.12, line, size, { fill: INK, ...style })),
  );
}

export function screw(x: number, y: number, radius = 3.2): Svg {
  const slot = radius * 0.36;
  const cross = `M${-slot} 0H${slot}M0 ${-slot}V${slot}`;
  // No two screws come to rest at the same angle.
  const angle = (x * 37 + y * 11) % 90;
  return at(
    x,
    y,
    shadow(0.6, circle(0, 0, radius, '#000')),
    circle(0, 0, radius, stroke('#ffffff22', 0.18, { fill: '#1d2026' })),
    circle(0, 0, radius * 0.7, stroke('#050506', 0.2, { fill: material('blackKnob') })),
    at(0.1, 0.16, turned(angle, path(cross, stroke('#7d8592', radius * 0.15, ROUND_ENDS)))),
    turned(angle, path(cross, stroke('#020203', radius * 0.18, ROUND_ENDS))),
  );
}

/** A face that stands proud of the panel, with light on its upper edge. */
export function raised(box: Box, fill: string, height = 0.8): Svg {
  return layers(
    shadow(height, rect(box, '#000')),
    rect(box, stroke('#08090b', 0.5)),
    at(-0.1, -0.22, rect(box, '#6d7582')),
    rect(box, fill),
  );
}

export const plate = (box: Box): Svg =>
  raised(box, material('plate')) + rect(box, material('grain'));

export function pushKey(
  x: number,
  y: number,
  [width, height]: [number, number],
  words = '',
  size = 2.3,
): Svg {
  const lines = words.split('\n').length;
  return at(
    x,
    y,
    rect(centred(width + 0.9, height + 0.9, 1.5), '#060708'),
    raised(centred(width, height, 1.1), material('key'), 0.5),
    label(0, size * (0.36 - 0.56 * (lines - 1)), words, size, KEY_FACE),
  );
}

export function knurling(inner: number, outer: number, count: number, colour: string): Svg {
  return layers(
    series(1, count).map((n) =>
      turned(
        (n * 360) / count,
        path(`M0 ${inner}V${outer}`, stroke(colour, outer * (2.2 / count))),
      ),
    ),
  );
}

export function rotaryKnob(x: number, y: number, radius: number): Svg {
  return at(
    x,
    y,
    shadow(1.5, circle(0, 0, radius + 0.3, '#000')),
    circle(0, 0, radius, '#0b0c0e'),
    knurling(radius * 0.8, radius, 22, '#3d424b'),
    circle(0, 0, radius * 0.8, stroke('#ffffff26', 0.15, { fill: material('blackKnob') })),
  );
}

/** A small triangle pointing up, or turned clockwise from there. */
export const pointer = (x: number, y: number, size: number, degrees = 0, fill = INK): Svg =>
  at(x, y, turned(degrees, path(`M0 ${-size * 0.6}L${size} ${size * 0.6}H${-size}Z`, fill)));
