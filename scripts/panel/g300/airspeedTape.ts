import { pointer } from '../hardware.ts';
import {
  clipped,
  layers,
  LEFT,
  path,
  rect,
  RIGHT,
  series,
  stroke,
  type Svg,
  text,
} from '../svg.ts';
import { type Band, CYAN, dataBox, GREEN, MAGENTA, RED, small, WHITE, YELLOW } from './screen.ts';

// In KIAS, from POH 162PHUS-04 p. 2-5. The red line is drawn at VNE (p. 2-4).
const BANDS: Band[] = [
  [0, 37, RED],
  [41, 124, GREEN],
  [124, 148, YELLOW],
  [148, 200, RED],
];
const FLAP_BAND: Band = [37, 70, WHITE];
const FLAP_LIMITS = [85, 100];
const CLIMB_SPEEDS = { X: 57, Y: 62 };

/** The tape with its two boxes, in the display's pixels. */
export const TAPE = { x: 0, y: 72, width: 104, height: 320 };

const MIDDLE = TAPE.y + TAPE.height / 2;
const PIXELS_PER_KNOT = 3.6;

export function airspeedTape(knots: number): Svg {
  const yOf = (speed: number): number => MIDDLE - (speed - knots) * PIXELS_PER_KNOT;
  const band = ([from, to, colour]: Band, width: number): Svg =>
    rect([76, yOf(to), width, yOf(from) - yOf(to)], colour);
  return layers(
    clipped(
      `tape-${knots}`,
      rect([0, 100, TAPE.width, 264], '#000'),
      // Opaque, so that a drill can lay another speed's tape over it.
      rect([0, 100, TAPE.width, 264], '#22302f'),
      path('M0 100H104V196Q50 186 0 188Z', '#2a62ae'),
      BANDS.map((each) => band(each, 10)),
      band(FLAP_BAND, 5),
      series(20, 160, 5).map((speed) =>
        path(`M${speed % 10 ? 73 : 66} ${yOf(speed)}H86`, stroke(WHITE, 1.8)),
      ),
      series(20, 160, 10).map((speed) => text(60, yOf(speed) + 9, speed, 26, RIGHT)),
      FLAP_LIMITS.map((speed) => pointer(93, yOf(speed), 7, -90)),
      Object.entries(CLIMB_SPEEDS).map(
        ([name, speed]) =>
          path(`M85 ${yOf(speed)}l6 -8h13v16h-13Z`, '#07090d') +
          text(97, yOf(speed) + 5.5, name, 15, { fill: CYAN }),
      ),
    ),
    rect([1, 100, TAPE.width - 2, 264], stroke(WHITE, 1.5)),
    path(`M4 ${MIDDLE - 20}H68v12l9 8l-9 8v12H4Z`, stroke(WHITE, 1.5, { fill: '#07090d' })),
    text(63, MIDDLE + 12.5, knots, 36, RIGHT),
    dataBox([1, 73, TAPE.width - 2, 27]),
    text(6, 93, 'GS', 17, LEFT),
    text(98, 94, `${knots - 16}${small('KT')}`, 22, { ...RIGHT, fill: MAGENTA }),
    dataBox([1, 364, TAPE.width - 2, 27]),
    text(6, 384, 'TAS', 17, LEFT),
    text(98, 385, `${knots + 2}${small('KT')}`, 22, RIGHT),
  );
}
