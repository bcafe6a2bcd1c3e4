import { INK, knurling, label, lettering } from './hardware.ts';
import { atCentreOf, boxNear, type DrawnPart } from './layout.ts';
import { material, shadow } from './materials.ts';
import { at, circle, layers, path, rect, stroke, type Svg, turned } from './svg.ts';

const BARREL_Y = 3;
const DETENTS = { off: -62, right: -30, left: 0, both: 30, start: 62 };

export function magnetoSwitch(): Svg {
  return atCentreOf(
    'magnetos',
    at(
      0,
      BARREL_Y,
      label(0, -14.6, 'MAGNETOS'),
      label(-6.2, -11.2, 'R'),
      label(0, -11.2, 'L'),
      label(6.6, -11.2, 'BOTH'),
      label(-11.6, -5.4, 'O\nF\nF'),
      label(11.8, -5.4, 'S\nT\nA\nR\nT'),
      lettering(
        path('M-7.4 -15.6H-10v2.6M7.4 -15.6H10.6v2', stroke(INK, 0.28)),
        Object.values(DETENTS).map((angle) =>
          turned(angle, path('M0 -8.5V-10.7', stroke(INK, 0.32))),
        ),
      ),
      shadow(1.5, circle(0, 0, 8.4, '#000')),
      circle(0, 0, 8.3, material('chrome')),
      knurling(7, 8.3, 56, '#22252acc'),
      turned(180, circle(0, 0, 6.8, material('chrome'))),
      circle(0, 0, 5.9, '#aeb4bd'),
      circle(0, 0, 4.7, stroke('#1c1e22', 0.5, { fill: material('chrome') })),
    ),
  );
}

export function magnetoKey(): DrawnPart {
  return {
    control: 'magnetos',
    box: boxNear('magnetos', [0, BARREL_Y], [10, 22]),
    poses: Object.fromEntries(
      Object.entries(DETENTS).map(([position, turn]) => [position, { turn }]),
    ),
    picture: layers(
      shadow(1, rect([-1.9, -7.8, 3.8, 16, 1.7], '#000')),
      rect([-1.7, -8, 3.4, 16, 1.6], stroke('#000', 0.2, { fill: material('grip') })),
      rect([-0.35, -7.2, 0.7, 3.6, 0.35], INK),
    ),
  };
}
