import { pointer } from '../hardware.ts';
import { blurred, material } from '../materials.ts';
import {
  arc,
  at,
  circle,
  layers,
  LEFT,
  mirrored,
  path,
  rect,
  RIGHT,
  series,
  stroke,
  type Svg,
  text,
  turned,
} from '../svg.ts';
import { airspeedTape } from './airspeedTape.ts';
import { softkeyLabels } from './bezel.ts';
import { compassRose } from './compassRose.ts';
import { CYAN, dataBox, GREEN, MAGENTA, small, WHITE, WIDTH, YELLOW } from './screen.ts';

// The moment in figure 17-15 of the Airplane Flying Handbook.
const KNOTS = 90;
const HEADING = 38;
const HEADING_BUG = 249;

const CENTRE = { x: WIDTH / 2, y: 232 };
const outlined = (fill: string) => stroke('#07090d', 1.5, { fill });

function syntheticVision(): Svg {
  return layers(
    rect([0, 0, WIDTH, 260], material('screenSky')),
    path('M0 188Q70 184 150 206T300 236T480 250V330H0Z', material('screenHill')),
    path('M0 236Q110 226 220 252T480 252V760H0Z', material('screenLand')),
    blurred(
      'wide',
      layers(
        path(
          'M90 284Q210 280 370 332Q220 312 90 326ZM0 430Q160 392 330 424Q150 424 0 470ZM300 470Q400 440 480 470V520Q400 480 300 470Z',
          '#0c2c2066',
        ),
        path('M100 258Q200 256 330 290Q200 272 100 274Z', '#8fb45a66'),
      ),
    ),
    path('M0 618L110 560M0 618L190 735', stroke('#0b1c18', 2)),
    path(`M0 248H${WIDTH}`, stroke(WHITE, 2.2)),
  );
}

function attitude(): Svg {
  return at(
    CENTRE.x,
    CENTRE.y,
    arc(146, -60, 60, stroke(WHITE, 2.4)),
    mirrored(
      [10, 20, 30, 45, 60].map((bank) =>
        turned(bank, path(`M0 -146v${bank % 30 ? -11 : -20}`, stroke(WHITE, 2.4))),
      ),
    ),
    path('M0 -147l-8 -15h16ZM0 -144l-9 19h18Z', WHITE),
    path('M-12 -92h24M-21 -56h42M-12 -20h24M-12 52h24M-21 88h42', stroke(WHITE, 2)),
    [-34, 34].flatMap((x) => [text(x, -49, 5, 19), text(x, 94, 5, 19)]),
    mirrored(
      path('M20 0l7 -5H70V5H27Z', outlined(YELLOW)),
      path('M108 0l7 -5H136V5H115Z', outlined(YELLOW)),
    ),
    circle(0, 0, 5, outlined(YELLOW)),
    at(
      -52,
      50,
      circle(0, 0, 12, stroke(GREEN, 2.6)),
      path('M12 0h12M-12 0h-12M0 -12v-10', stroke(GREEN, 2.6)),
    ),
    rect([-86, 96, 172, 26], '#08121acc'),
    circle(-2, 109, 11, WHITE),
    path('M-16 96v26M16 96v26', stroke(WHITE, 2.6)),
  );
}

function headingTape(): Svg {
  const xOf = (bearing: number): number => CENTRE.x + (bearing - HEADING) * 5;
  const threeDigits = (bearing: number): string =>
    String(((bearing + 359) % 360) + 1).padStart(3, '0');
  return layers(
    rect([0, 32, WIDTH, 37], '#2a5cb0'),
    rect([CENTRE.x - 64, 33, 64, 10], MAGENTA),
    path(`M${CENTRE.x - 90} 32v12M${CENTRE.x + 90} 32v12M0 32H${WIDTH}`, stroke(WHITE, 1.8)),
    series(-10, 86).map((bearing) =>
      path(`M${xOf(bearing)} 69v${bearing % 5 ? -3 : -7}`, stroke(WHITE, 1.2)),
    ),
    series(-10, 80, 10).map((bearing) => text(xOf(bearing), 59, threeDigits(bearing), 17)),
    path(`M${CENTRE.x - 25} 34h50v27h-18l-7 7l-7 -7h-18Z`, stroke(WHITE, 1.5, { fill: '#07090d' })),
    text(CENTRE.x, 57, threeDigits(HEADING), 27),
  );
}

function altitudeTape(): Svg {
  const climbRates: [string, number][] = [
    ['.5', 48],
    ['1', 94],
    ['2', 122],
  ];
  return at(
    356,
    CENTRE.y,
    rect([0, -132, 123, 264], stroke(WHITE, 1.5, { fill: '#10204070' })),
    series(-120, 120, 12).map((y) => path(`M0 ${y}h${y % 60 ? 7 : 14}`, stroke(WHITE, 1.8))),
    [17, 16, 14, 13].map((hundreds) =>
      text(20, (15 - hundreds) * 60 + 8, `1${small(`${hundreds % 10}00`, 21)}`, 26, LEFT),
    ),
    path('M2 0l9 -8v-10H58v-14H92V32H58V18H11V8Z', stroke(WHITE, 1.5, { fill: '#07090d' })),
    text(58, 11, 15, 32, RIGHT),
    text(75, 9, '00', 26),
    text(75, -15, 20, 20),
    text(75, 29, 80, 20),
    path('M102 -122V122', stroke(WHITE, 1.5)),
    series(-94, 94.1, 9.4).map((y) => path(`M98 ${y}h4`, stroke(WHITE, 1.2))),
    climbRates.flatMap(([rate, offset]) =>
      [-offset, offset].map(
        (y) => path(`M95 ${y}h9`, stroke(WHITE, 1.8)) + text(113, y + 6, rate, 17),
      ),
    ),
    pointer(110, 4, 11, -90),
    dataBox([0, -159, 123, 27]),
    path('M5 -154h9v4l-4 4l4 4v4h-9Z', YELLOW),
    text(104, -137, `3${small('500', 20)}${small('FT')}`, 25, { ...RIGHT, fill: YELLOW }),
    dataBox([0, 132, 123, 27]),
    text(62, 153, `30.11${small('IN')}`, 22, { fill: CYAN }),
  );
}

function dataBar(): Svg {
  const fields: [string, string][] = [
    ['WPT', '_ _ _ _ _'],
    ['DTK', '_ _ _°M'],
    ['DST', '_ _._NM'],
    ['ETE', '_ _:_ _'],
  ];
  return layers(
    rect([0, 0, WIDTH, 32], '#07090d'),
    fields.map(
      ([name, value], n) =>
        text(6 + n * 122, 24, name, 19, LEFT) +
        text(48 + n * 122, 23, value, 18, { ...LEFT, fill: MAGENTA }),
    ),
  );
}

function navigationBoxes(): Svg {
  return layers(
    dataBox([36, 414, 96, 28], CYAN),
    text(42, 435, 'HDG', 18, LEFT),
    text(128, 436, `${HEADING_BUG}°`, 23, { ...RIGHT, fill: CYAN }),
    dataBox([346, 414, 96, 28]),
    text(352, 435, 'CRS', 18, LEFT),
    text(437, 433, '_ _ _°', 19, { ...RIGHT, fill: MAGENTA }),
    dataBox([10, 472, 80, 29]),
    path('M28 477l-7 16', stroke(WHITE, 2.2)),
    pointer(20.5, 493, 5.5, 204),
    text(85, 494, `23${small('KT')}`, 20, RIGHT),
    dataBox([412, 648, 62, 21], YELLOW),
    text(443, 665, 'MSG', 18, { fill: YELLOW }),
    at(
      CENTRE.x,
      674,
      mirrored(
        path('M239 0H160L124 37H239Z', stroke(WHITE, 1.5, { fill: '#07090d' })),
        rect([112, 38, 128, 20], '#07090d'),
      ),
    ),
    text(6, 690, 'NO DATA', 16, { ...LEFT, fill: CYAN }),
    text(6, 707, 'GPS', 16, LEFT),
    text(474, 690, 'KSZP', 16, { ...RIGHT, fill: CYAN }),
    text(474, 707, `3.8${small('NM', 12)}`, 17, RIGHT),
    path('M96 701H72l7 -5m-7 5l7 5M378 701h6m0 -3h12v-3l8 6l-8 6v-3h-12Z', stroke(CYAN, 1.8)),
    text(64, 727, 'OAT\u2003 62°F', 17),
    text(474, 727, `LCL 12:50:36${small('PM', 12)}`, 17, RIGHT),
  );
}

export function flightPage(): Svg {
  return layers(
    syntheticVision(),
    attitude(),
    headingTape(),
    dataBar(),
    airspeedTape(KNOTS),
    altitudeTape(),
    at(CENTRE.x, 577, compassRose(HEADING, HEADING_BUG)),
    navigationBoxes(),
    softkeyLabels(['HDG', '(CRS)', '(CDI SRC)', 'BARO', 'ALT']),
  );
}
