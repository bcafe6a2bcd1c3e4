import type { Pose } from '@checkride/core/drills';

import { knurling, label } from './hardware.ts';
import { atCentreOf, boxNear, type DrawnPart } from './layout.ts';
import { material, shadow } from './materials.ts';
import {
  at,
  centred,
  circle,
  layers,
  path,
  rect,
  series,
  stroke,
  type Svg,
  turned,
} from './svg.ts';

/** Spun aluminium: rings, and two bright sectors opposite each other. */
function cap(radius: number): Svg {
  const sector = `M0 0L${-radius * 0.3} ${-radius * 0.93}Q0 ${-radius * 1.03} ${radius * 0.3} ${-radius * 0.93}Z`;
  return layers(
    circle(0, 0, radius, stroke('#00000099', 0.3, { fill: '#9aa1ab' })),
    [-52, -46, -40, -34, -28]
      .flatMap((angle) => [angle, angle + 180])
      .map((angle) => turned(angle, path(sector, '#ffffff48'))),
    series(0.2, 0.95, 0.15).map((share) => circle(0, 0, radius * share, stroke('#00000018', 0.08))),
    circle(0, 0, radius - 0.25, stroke('#ffffff90', 0.18)),
  );
}

function roundKnob(radius: number, colour: 'blackKnob' | 'redKnob', flutes = 0): Svg {
  return layers(
    shadow(2, circle(0, 0, radius, '#000')),
    circle(0, -1.1, radius * 0.94, colour === 'redKnob' ? '#8d0d16' : '#0c0d0f'),
    circle(0, 0, radius, stroke('#ffffff30', 0.18, { fill: material(colour) })),
    knurling(radius * 0.8, radius, flutes, '#00000055'),
    cap(radius * 0.52),
  );
}

const squareKnob = (): Svg =>
  layers(
    shadow(2, rect(centred(11, 11, 2.6), '#000')),
    rect([-5.2, -6.6, 10.4, 10, 2.6], '#0c0d0f'),
    rect(centred(11, 11, 2.6), stroke('#ffffff30', 0.18, { fill: material('blackKnob') })),
    cap(3.5),
  );

const teeHandle = (): Svg =>
  layers(
    shadow(2, rect(centred(23, 7, 3.2), '#000')),
    rect(centred(23, 6.4, 3.2), stroke('#ffffff30', 0.18, { fill: material('blackKnob') })),
    cap(1.4),
    label(-6, 1.05, 'PARK', 3),
    label(6.2, 1.05, 'BRAKE', 3),
  );

interface Knob {
  control: string;
  legend: string;
  /** How far below the centre of its region the shaft leaves the panel. */
  baseY: number;
  collar: number;
  picture: Svg;
  /** How far the knob stands out in each position. Seen from above, out is down. */
  travel: Record<string, number>;
}

const KNOBS: Knob[] = [
  {
    control: 'primer',
    legend: '\nFUEL PRIMER',
    baseY: 1,
    collar: 4.2,
    picture: roundKnob(3.8, 'blackKnob'),
    travel: { locked: 2, out: 9 },
  },
  {
    control: 'parking-brake',
    legend: '',
    baseY: -2,
    collar: 3.6,
    picture: teeHandle(),
    travel: { released: 2.5, set: 11 },
  },
  {
    control: 'fuel-shutoff',
    legend: 'FUEL SHUTOFF\nPULL OFF',
    baseY: -2,
    collar: 3.8,
    picture: roundKnob(5, 'redKnob'),
    travel: { on: 3, off: 12 },
  },
  {
    control: 'carb-heat',
    legend: 'CARB HEAT\nPULL ON',
    baseY: -3.5,
    collar: 4.6,
    picture: squareKnob(),
    travel: { off: 4, on: 16 },
  },
  {
    control: 'throttle',
    legend: 'THROTTLE\nPUSH OPEN',
    baseY: -3.5,
    collar: 7,
    picture: roundKnob(7.6, 'blackKnob'),
    travel: { full: 4, cruise: 7.5, '1800-rpm': 11, '1000-rpm': 14.5, idle: 17.5 },
  },
  {
    control: 'mixture',
    legend: 'MIXTURE\nPULL LEAN',
    baseY: -3.5,
    collar: 6,
    picture: roundKnob(7.4, 'redKnob', 12),
    travel: { rich: 4.5, lean: 10, cutoff: 17.5 },
  },
  {
    control: 'cabin-heat',
    legend: 'CABIN HEAT\nPULL ON',
    baseY: -3.5,
    collar: 4.2,
    picture: roundKnob(4.8, 'blackKnob'),
    travel: { off: 3.5, on: 16 },
  },
];

/** The legends and collars, which stay where they are. */
export function knobMounts(): Svg {
  return layers(
    KNOBS.map(({ control, legend, baseY, collar }) =>
      atCentreOf(
        control,
        at(
          0,
          baseY,
          label(0, -11.2, legend),
          shadow(0.8, circle(0, 0, collar, '#000')),
          circle(0, 0, collar, material('chrome')),
          knurling(collar * 0.86, collar, 40, '#22252aaa'),
          turned(
            180,
            circle(0, 0, collar * 0.7, stroke('#00000066', 0.2, { fill: material('chrome') })),
          ),
          circle(0, 0, 1.9, '#15171a'),
        ),
      ),
    ),
  );
}

const SHAFT_LENGTH = 18;

export function knobParts(): DrawnPart[] {
  return KNOBS.flatMap(({ control, baseY, picture, travel }) => {
    const poses = (pose: (out: number) => Pose): Record<string, Pose> =>
      Object.fromEntries(Object.entries(travel).map(([position, out]) => [position, pose(out)]));
    return [
      {
        control,
        // Centred on the collar, so that stretching it keeps its root in place.
        box: boxNear(control, [0, baseY], [4, SHAFT_LENGTH * 2]),
        picture: rect([-1.4, -0.8, 2.8, SHAFT_LENGTH, 1], material('shaft')),
        poses: poses((out) => ({ scaleY: out / SHAFT_LENGTH })),
      },
      {
        control,
        box: boxNear(control, [0, baseY], [32, 28]),
        picture,
        poses: poses((out) => ({ y: out, scaleX: 1 + out / 200, scaleY: 1 + out / 200 })),
      },
    ];
  });
}
