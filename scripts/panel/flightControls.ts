import { centreOf } from '@checkride/core/drills';

import { KEY_FACE, label, plate, screw } from './hardware.ts';
import { boxOf, CENTRE_LINE } from './layout.ts';
import { material, shadow } from './materials.ts';
import {
  at,
  centred,
  circle,
  group,
  layers,
  path,
  rect,
  series,
  stroke,
  type Svg,
  text,
} from './svg.ts';

const PEDAL = 'M-15 -30H15Q19 -30 19.5 -25L21 -2L17 26H-17L-21 -2L-19.5 -25Q-19 -30 -15 -30Z';
const cutOut = (x: number, y: number, height: number): string =>
  `M${x + 3} ${y}h6q3 0 3 3v${height - 6}q0 3 -3 3h-6q-3 0 -3 -3v${6 - height}q0 -3 3 -3Z`;
const CUT_OUTS = [-14.5, 2.5].flatMap((x) => [cutOut(x, -25, 18), cutOut(x, 4, 15)]);

function pedal(): Svg {
  const frame = PEDAL + CUT_OUTS.join('');
  return layers(
    rect([-3, 24, 6, 18], material('grip')),
    shadow(3, path(frame, { fill: '#000', fillRule: 'evenodd' })),
    path(frame, stroke('#4b5059', 0.5, { fill: material('bezel'), fillRule: 'evenodd' })),
    text(0.2, 1.1, 'Cessna', 7, { ...KEY_FACE, fill: '#050506' }),
    text(0, 0.8, 'Cessna', 7, { ...KEY_FACE, fill: '#4e545e' }),
    rect([-18.5, 22, 37, 9, 3.5], stroke('#050506', 0.4, { fill: material('key') })),
    [-9, 9].map((x) => circle(x, 26, 1, material('chrome'))),
  );
}

const HEAD =
  'M-11 -14H11Q14 -14 15.5 -11.5L21.5 -2Q22.7 0 21.5 2L14.5 12.5Q13 15 10 15H-10Q-13 15 -14.5 12.5L-21.5 2Q-22.7 0 -21.5 -2L-15.5 -11.5Q-14 -14 -11 -14Z';
const GRIP =
  'M-15 8C-9 22 -13 34 -13.5 48C-14 58 -11 66 -13 72Q-19 82 -6 83H9Q21 82 17 74C11 66 13.5 58 13.5 48C13 34 9 22 15 8Z';

/** Bends forward from the foot of the grip, into the tube that runs under the panel. */
const ELBOW = 'M-22 46Q-15 70 -2 74';

/** Drawn about the trim switch on its head. */
function stick(): Svg {
  return layers(
    group(
      { transform: 'translate(-38 1) skewX(19.5)' },
      rect([-6.5, 0, 13, 47], material('tube')),
      rect([-6.5, 0, 13, 24], material('underPanel')),
    ),
    series(0, 7).map((n) =>
      at(-n * 0.3, 0, path(ELBOW, stroke(n === 0 ? '#15171a' : '#aab4c40e', 15.5 - n * 1.9))),
    ),
    [-2.5, 2.5].map((x) => circle(x - 20, 51 - x * 0.35, 0.8, material('chrome'))),
    shadow(3, path(GRIP, '#000')),
    path(GRIP, stroke('#ffffff1c', 0.3, { fill: material('grip') })),
    path('M0 15V82', stroke('#00000070', 0.3)),
    shadow(4, path(HEAD, '#000')),
    path(HEAD, stroke(material('key'), 3.4)),
    path(HEAD, stroke('#060708', 0.5, { fill: material('bezel') })),
    path(HEAD, material('grain')),
    rect(centred(11, 15.5, 1.2), '#040405'),
    rect(centred(9.4, 14, 1), material('key')),
    series(-5.6, 5.7, 1.4).map((y) => path(`M-4.3 ${y}h8.6`, stroke('#0a0b0d', 0.45))),
    label(0, -9.2, 'TRIM DN', 3.2),
    label(0, 12, 'TRIM UP', 3.2),
    screw(-16, 0, 2.2),
    screw(16, 0, 2.2),
  );
}

const pilotTrim = centreOf(boxOf('trim-switch'));
const SEATS = [pilotTrim.x, 2 * CENTRE_LINE - pilotTrim.x];

export function pedals(): Svg {
  const { y } = centreOf(boxOf('pedals'));
  return layers(SEATS.flatMap((x) => [at(x - 48, y, pedal()), at(x + 48, y, pedal())]));
}

export function sticks(): Svg {
  const controlLockBracket = at(
    12,
    149,
    plate(centred(17, 15, 2)),
    [-4.5, 4.5].map((x) => circle(x, -3.5, 1, material('chrome'))),
    circle(0, 3.5, 1.4, '#08090a'),
  );
  return layers(
    SEATS.map((x) => at(x, pilotTrim.y, stick())),
    controlLockBracket,
  );
}
