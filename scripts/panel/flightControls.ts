import { centreOf } from '@checkride/core/drills';

import { KEY_FACE, label, plate, screw } from './hardware.ts';
import { boxOf, CENTRE_LINE } from './layout.ts';
import { material, shadow } from './materials.ts';
import { at, centred, circle, layers, path, rect, series, stroke, type Svg, text } from './svg.ts';

const PEDAL = 'M-15 -30H15Q19 -30 19.5 -25L21 -2L17 26H-17L-21 -2L-19.5 -25Q-19 -30 -15 -30Z';
const CUT_OUTS = [-1, 1].map((side) => {
  const [inner, outer] = [2.5 * side, 15 * side];
  return `M${inner} -22q0 -3 ${3 * side} -3H${outer - 3 * side}q${3 * side} 0 ${3 * side} 3V-10q0 3 ${-3 * side} 3H${inner + 3 * side}q${-3 * side} 0 ${-3 * side} -3ZM${inner} 7q0 -3 ${3 * side} -3H${outer - 3 * side}q${3 * side} 0 ${2.6 * side} 3l${-1.2 * side} 9q${-0.4 * side} 3 ${-3 * side} 3H${inner + 3 * side}q${-3 * side} 0 ${-3 * side} -3Z`;
});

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
  'M-14 8C-10 24 -13.5 38 -13 52C-12.5 62 -12 66 -17 73Q-20 81 -10 82.5H10Q20 81 17 73C12 66 12.5 62 13 52C13.5 38 10 24 14 8Z';

/** Drawn about the trim switch on its head. */
function stick(): Svg {
  return layers(
    path('M-36 2H-24L2 62L-11 72Z', material('tube')),
    path('M-21.5 46L-7 39.5L6 68L-11 76Z', material('grip')),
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
