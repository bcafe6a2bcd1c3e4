import type { Rect } from '@checkride/core/drills';

import { pointer } from '../hardware.ts';
import {
  arc,
  at,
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
} from '../svg.ts';
import { type Band, CYAN, GREEN, RED, WHITE, WIDTH, YELLOW } from './screen.ts';

export const ENGINE_BAND_HEIGHT = 204;

interface Gauge {
  name: string;
  value: number;
  scale: [number, number];
  bands: Band[];
}

// The bands are those of POH 162PHUS-04 p. 2-7. No source shows how the gauges are laid out.
const RPM: Gauge = {
  name: 'RPM',
  value: 2350,
  scale: [0, 3500],
  bands: [
    [2000, 2750, GREEN],
    [2750, 3500, RED],
  ],
};
const CARB: Gauge = { name: 'CARB °F', value: 58, scale: [-20, 100], bands: [[5, 40, YELLOW]] };
const BARS: Gauge[] = [
  {
    name: 'OIL PSI',
    value: 46,
    scale: [0, 140],
    bands: [
      [0, 10, RED],
      [10, 30, YELLOW],
      [30, 60, GREEN],
      [60, 100, YELLOW],
      [100, 140, RED],
    ],
  },
  {
    name: 'OIL °F',
    value: 182,
    scale: [0, 265],
    bands: [
      [0, 75, YELLOW],
      [75, 220, GREEN],
      [220, 240, YELLOW],
      [240, 265, RED],
    ],
  },
  CARB,
  { name: 'AMPS', value: 2, scale: [-35, 35], bands: [[-35, 35, WHITE]] },
];

const BAR_LENGTH = 190;

const placeOf = (gauge: Gauge): [x: number, y: number] => [187, 26 + BARS.indexOf(gauge) * 48];

const shareOf = ({ scale: [low, high] }: Gauge, value: number): number =>
  (value - low) / (high - low);

function dial(gauge: Gauge): Svg {
  const angleOf = (value: number): number => -120 + 240 * shareOf(gauge, value);
  return layers(
    arc(72, -120, 120, stroke(WHITE, 2.4)),
    gauge.bands.map(([from, to, colour]) =>
      arc(65, angleOf(from), angleOf(to), stroke(colour, 11)),
    ),
    series(...gauge.scale, 500).map((value) =>
      turned(angleOf(value), path('M0 -72v15', stroke(WHITE, 2.2))),
    ),
    turned(angleOf(gauge.value), path('M0 -62L6 -42L3 0H-3L-6 -42Z', WHITE)),
    circle(0, 0, 7, '#69727f'),
    text(0, 40, gauge.name, 19),
    text(0, 76, gauge.value, 36),
  );
}

function bar(gauge: Gauge): Svg {
  const xOf = (value: number): number => BAR_LENGTH * shareOf(gauge, value);
  return layers(
    text(0, 0, gauge.name, 18, LEFT),
    text(BAR_LENGTH, 0, gauge.value, 22, RIGHT),
    rect([0, 13, BAR_LENGTH, 9], '#39414d'),
    gauge.bands.map(([from, to, colour]) => rect([xOf(from), 13, xOf(to) - xOf(from), 9], colour)),
    path(`M${xOf(gauge.value)} 19l-7 -14h14Z`, stroke('#07090d', 1.4, { fill: WHITE })),
  );
}

function trimIndicator(): Svg {
  return layers(
    text(0, 0, 'TRIM', 18),
    path('M-8 20H8M0 20V164M-8 164H8M-9 92H9', stroke(WHITE, 2.2)),
    text(13, 98, 'T/O', 16, LEFT),
    pointer(-12, 82, 9, 90, CYAN),
  );
}

/** Covers the CARB °F gauge with one that reads in its yellow band. */
export function coldCarburetor(): { area: Rect; picture: Svg } {
  const [x, y] = placeOf(CARB);
  const area = { x: x - 8, y: y - 20, width: BAR_LENGTH + 16, height: 46 };
  return {
    area,
    picture: layers(
      rect([area.x, area.y, area.width, area.height], '#07090d'),
      at(x, y, bar({ ...CARB, value: 28 })),
    ),
  };
}

export function engineBand(): Svg {
  return layers(
    rect([0, 0, WIDTH, ENGINE_BAND_HEIGHT], '#07090d'),
    path(
      `M172 0V${ENGINE_BAND_HEIGHT}M392 0V${ENGINE_BAND_HEIGHT}M0 ${ENGINE_BAND_HEIGHT}H${WIDTH}`,
      stroke('#7f93b5', 1.5),
    ),
    at(87, 102, dial(RPM)),
    BARS.map((gauge) => at(...placeOf(gauge), bar(gauge))),
    at(432, 26, trimIndicator()),
  );
}
