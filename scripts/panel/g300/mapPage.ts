import { seededRandom } from '@checkride/core/random';

import {
  arc,
  at,
  circle,
  layers,
  LEFT,
  path,
  polar,
  rect,
  series,
  stroke,
  type Svg,
  text,
  turned,
} from '../svg.ts';
import { softkeyLabels } from './bezel.ts';
import { airplaneSymbol } from './compassRose.ts';
import { ENGINE_BAND_HEIGHT, engineBand } from './engineBand.ts';
import { CYAN, dataBox, HEIGHT, small, WHITE, WIDTH } from './screen.ts';

const ELEVATION_TINTS = ['#4f7f42', '#72904a', '#9c9c55', '#b08f50', '#9a6f40', '#7d5533'];

/** Nested contours, each wobbling with the same few waves so that they never cross. */
function hill(x: number, y: number, radius: number): Svg {
  const random = seededRandom(x + y);
  const waves = [2, 3, 5, 8, 13, 23].map((count) => ({ count, phase: random() * 2 * Math.PI }));
  return at(
    x,
    y,
    ELEVATION_TINTS.map((tint, level) => {
      const outline = series(0, 358, 2).map((angle) => {
        const wobble = waves.reduce(
          (sum, { count, phase }) =>
            sum + Math.sin((count * angle * Math.PI) / 180 + phase + level * 0.3) * (0.3 / count),
          1,
        );
        return polar(radius * (1 - level * 0.16) * wobble, angle).join();
      });
      return path(`M${outline.join('L')}Z`, tint);
    }),
  );
}

const airport = (x: number, y: number, runway: number): Svg =>
  at(
    x,
    y,
    circle(0, 0, 11, stroke('#07090d', 1.5, { fill: '#b83aa8' })),
    turned(runway, rect([-2, -9, 4, 18], WHITE)),
  );

/** An invented landscape under the engine gauges. */
export function mapPage(): Svg {
  return layers(
    rect([0, 0, WIDTH, HEIGHT], '#356b3d'),
    hill(40, 300, 170),
    hill(470, 380, 150),
    hill(450, 690, 90),
    path('M0 600Q50 590 80 640T170 700L190 760H0Z', '#1c4f9c'),
    path('M330 200Q300 300 318 370T230 500T90 650', stroke('#3f86d8', 3.5)),
    path('M0 540Q120 560 200 640T330 760M200 640Q330 560 350 460T390 200', stroke('#1b1f24', 2.4)),
    circle(262, 310, 52, stroke('#5aa9ff', 2.6, { strokeDasharray: '9 6' })),
    path('M240 556V390', stroke(CYAN, 2, { strokeDasharray: '7 6' })),
    airport(262, 310, 40),
    airport(120, 520, 100),
    at(
      240,
      580,
      arc(190, -62, 62, stroke(WHITE, 2)),
      series(-58, 62, 10).map((angle) => turned(angle, path('M0 -190v11', stroke(WHITE, 2)))),
      ['N', '3', '6', 'E'].map((name, n) => turned(n * 30 - 38, text(0, -157, name, 22))),
      airplaneSymbol(),
    ),
    dataBox([384, ENGINE_BAND_HEIGHT + 8, 88, 24]),
    text(428, ENGINE_BAND_HEIGHT + 26, 'TRACK UP', 17),
    dataBox([410, 674, 62, 24]),
    text(441, 693, `5${small('NM')}`, 20, { fill: CYAN }),
    rect([0, 706, WIDTH, 26], '#07090d'),
    text(10, 725, 'MAP', 18, { ...LEFT, fill: CYAN }),
    text(66, 725, 'TERRAIN\u2003INFO\u2003ENG', 18, LEFT),
    engineBand(),
    softkeyLabels(['', '', '', '', '']),
  );
}
