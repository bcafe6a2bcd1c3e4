import { pointer } from '../hardware.ts';
import {
  circle,
  layers,
  mirrored,
  path,
  polar,
  series,
  stroke,
  type Svg,
  text,
  turned,
} from '../svg.ts';
import { CYAN, MAGENTA, WHITE } from './screen.ts';

const RADIUS = 150;
const POINTS = ['N', '3', '6', 'E', '12', '15', 'S', '21', '24', 'W', '30', '33'];

export const airplaneSymbol = (): Svg =>
  mirrored(path('M-0.5 -21Q4 -21 4 -8L21 1V6L4 3L3 14L10 19V22L-0.5 20Z', WHITE));

export function compassRose(heading: number, bug: number): Svg {
  return layers(
    circle(0, 0, RADIUS, '#0a111ae8'),
    series(0, 355, 5).map((bearing) =>
      turned(
        bearing - heading,
        path(`M0 ${-RADIUS}v${bearing % 10 ? 11 : 20}`, stroke(WHITE, bearing % 30 ? 2 : 3.4)),
      ),
    ),
    POINTS.map((name, n) => {
      const [x, y] = polar(109, n * 30 - heading);
      return text(x, y + 9, name, 26);
    }),
    [-90, -45, 45, 90].map((angle) =>
      turned(angle, path(`M0 ${-RADIUS - 7}v-16`, stroke(WHITE, 3))),
    ),
    circle(0, 0, 85, stroke(WHITE, 2.4)),
    turned(bug - heading, path(`M-14 ${-RADIUS - 2}h8l6 7l6 -7h8v13h-28Z`, CYAN)),
    turned(
      11,
      path(
        'M-10 -90L0 -104L10 -90M0 -104v-14M-4 -96v11M4 -96v11M-5 85v16h10V85M0 101v16',
        stroke(CYAN, 2.4),
      ),
    ),
    turned(
      -5,
      path('M0 -26V-148', stroke(WHITE, 2, { strokeDasharray: '5 6' })),
      pointer(0, -RADIUS - 5, 8, 180, MAGENTA),
    ),
    path(`M0 ${-RADIUS - 3}l-11 -29h22Z`, WHITE),
    text(-44, -32, 'GPS', 19, { fill: MAGENTA }),
    airplaneSymbol(),
  );
}
