import {
  INK,
  KEY_FACE,
  label,
  lettering,
  pointer,
  pushKey,
  raised,
  rotaryKnob,
} from '../hardware.ts';
import { atCornerOf } from '../layout.ts';
import { material } from '../materials.ts';
import {
  arc,
  at,
  circle,
  clipped,
  group,
  layers,
  path,
  polar,
  rect,
  series,
  stroke,
  type Svg,
  text,
} from '../svg.ts';
import { HEIGHT, PIXEL, SCREEN, WIDTH } from './screen.ts';

const KEYS: [y: number, name: string][] = [
  [58.5, 'ENT'],
  [69.3, 'CLR'],
  [80, 'MENU'],
  [90.5, 'FPL'],
  [100.7, 'D'],
  [111, 'NRST'],
];

function keyColumn(): Svg {
  return at(
    89.6,
    0,
    rect([-7.6, 11.5, 1.5, 18.5, 0.6], '#030304'),
    pushKey(0, 20.8, [7, 16.4], 'RNG'),
    pointer(0, 16, 1.4),
    pointer(0, 25.6, 1.4, 180),
    at(
      0,
      42,
      rotaryKnob(0, 0, 4.6),
      series(0, 270, 90).map((angle) => pointer(...polar(6.5, angle), 1.15, angle)),
      arc(7, -48, -13, stroke(INK, 0.5)),
      arc(7, 13, 48, stroke(INK, 0.5)),
      pointer(...polar(7, -51), 0.9, -141),
      pointer(...polar(7, 51), 0.9, 141),
      label(0, 9.7, 'PUSH\nCRSR', 2.1, KEY_FACE),
    ),
    KEYS.map(([y, name]) => pushKey(0, y, [9.4, 4.8], name)),
    lettering(
      path('M-2.2 100.7h4', stroke(INK, 0.3)),
      pointer(2.1, 100.7, 0.7, 90),
      path('M0 61.8v1.2M0 72.6v1.2', stroke(INK, 0.35)),
    ),
    label(0, 65, 'MARK', 1.8, KEY_FACE),
    label(0, 75.8, 'HOME', 1.8, KEY_FACE),
  );
}

/** The strip of labels for the five softkeys. A label in brackets is dimmed. */
export function softkeyLabels(labels: string[]): Svg {
  const width = WIDTH / labels.length;
  return layers(
    labels.map((name, n) =>
      at(
        n * width,
        HEIGHT - 23,
        rect([0, 0, width, 24], stroke('#7f93b5', 1.2, { fill: '#1b2947' })),
        text(
          width / 2,
          18,
          name.replace(/[()]/g, ''),
          18,
          name.startsWith('(') ? { fill: '#46587c' } : {},
        ),
      ),
    ),
  );
}

/** A GDU 370 or 375 with a page on its screen. */
export function display(regionId: string, page: Svg): Svg {
  const { x, y, width, height } = SCREEN;
  return atCornerOf(
    regionId,
    raised([0, 0, 100, 128, 3.5], material('bezel'), 2),
    rect([0, 0, 100, 128, 3.5], material('grain')),
    rect([1.2, 1.2, 97.6, 125.6, 2.8], stroke('#ffffff10', 0.5)),
    path(
      'M11 6H29C35 6 36 8 43.5 8S52 6 58 6H76Q80 6 80 10V113Q80 117 76 117H11Q7 117 7 113V10Q7 6 11 6Z',
      stroke('#4a515c', 0.35, { fill: material('recess') }),
    ),
    rect([x - 2.6, y - 2, width + 5.2, height + 5.4, 0.8], '#020203'),
    text(43.5, 5.5, 'GARMIN', 3.1, { ...KEY_FACE, letterSpacing: 0.15 }),
    [4, 96].flatMap((holeX) =>
      [4.4, 123.6].map(
        (holeY) =>
          circle(holeX, holeY, 1.5, stroke('#454b55', 0.25, { fill: '#030304' })) +
          circle(holeX, holeY, 0.6, stroke('#555c68', 0.25)),
      ),
    ),
    keyColumn(),
    series(0, 4).map((n) =>
      at(x + (width * (n + 0.5)) / 5, 122, pushKey(0, 0, [8.8, 4.6]), pointer(0, 0, 1.3)),
    ),
    group(
      { transform: `translate(${x} ${y}) scale(${PIXEL})`, fontWeight: 700 },
      clipped(`${regionId}-screen`, rect([0, 0, WIDTH, HEIGHT], '#000'), page),
    ),
    rect([x - 2.6, y - 2, width + 5.2, height + 5.4, 0.8], material('glass')),
  );
}
