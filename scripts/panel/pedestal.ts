import { label, rotaryKnob, screw } from './hardware.ts';
import { atCentreOf, CENTRE_LINE } from './layout.ts';
import { material } from './materials.ts';
import { at, circle, layers, mirrored, path, stroke, type Svg } from './svg.ts';

const OUTLINE = 'M-34 168H34L30 212Q20 240 18 300H-18Q-20 240 -30 212Z';

const jack = (x: number, y: number, radius: number): Svg =>
  circle(x, y, radius, stroke('#00000088', 0.3, { fill: material('chrome') })) +
  circle(x, y, radius * 0.55, '#030304');

export function pedestal(): Svg {
  return layers(
    at(
      CENTRE_LINE,
      0,
      path(OUTLINE, stroke('#0b0c0e', 6)),
      path(OUTLINE, stroke('#5c626d', 0.6, { fill: material('pedestal') })),
      path(OUTLINE, material('grain')),
      mirrored(screw(29, 178.5, 1.7), screw(13, 294, 1.7)),
    ),
    atCentreOf(
      'headset-jacks',
      [-7, 7].flatMap((x) => [jack(x, -4.5, 2.9), jack(x, 4.5, 2.5)]),
    ),
    atCentreOf(
      'power-outlet',
      label(0, -7.5, '12V'),
      circle(0, 0, 5.8, material('chrome')),
      rotaryKnob(0, 0, 5),
      jack(0, 10, 1.4),
    ),
  );
}
