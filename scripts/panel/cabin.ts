import { plate, screw } from './hardware.ts';
import { BOUNDS, CENTRE_LINE } from './layout.ts';
import { blurred, material } from './materials.ts';
import {
  at,
  circle,
  clipped,
  layers,
  mirrored,
  path,
  rect,
  ROUND_ENDS,
  series,
  stroke,
  type Svg,
} from './svg.ts';

const BROW =
  'M-96 80Q-79 80 -77 66L-68 2Q-66 -14 -48 -16.5Q150 -35 344 -17Q361 -15 365 0L380 55Q383 65 394 65.5L540 72';
const FACE = `${BROW}V138H-96Z`;
const STRIP = 'M-96 137H540V156H318C292 156 292 173 268 173H173C149 173 149 156 123 156H-96Z';

const PANEL_SCREWS: [number, number][] = [
  [56, -13],
  [161, -14],
  [268, -13],
  [-64, 40],
  [-76, 130],
  [-5, 132],
  [97, 132.5],
  [215, 132.5],
  [325, 132],
  [364, 28],
  [378, 130],
  [396, 130],
  [396, 78],
  [512, 82],
  [512, 130],
];

export function viewOutside(): Svg {
  return layers(
    rect([BOUNDS.x, BOUNDS.y, BOUNDS.width, 78], material('sky')),
    blurred(
      'wide',
      path(
        'M392 -18q14 -13 30 -5q16 -10 30 1q22 -3 30 7q-50 6 -90 -3ZM440 6q20 -8 40 -2q18 -3 30 5q-40 3 -70 -3Z',
        '#ffffffb0',
      ),
    ),
    path('M-96 20q20 -7 50 -1L360 22q30 -9 52 -3t44 -3t84 5V40H-96Z', '#a6bfcc'),
    path('M-96 26H360q50 -3 90 0t90 -1V100H-96Z', material('land')),
  );
}

function wiring(): Svg {
  const wires: [string, string, number][] = [
    ['M150 156C147 200 160 240 156 300', '#6f7175', 3],
    ['M154 156C153 205 163 235 161 300', '#4b4d52', 2],
    ['M146 156C144 210 154 250 151 300', '#76682c', 0.9],
    ['M156 196Q176 214 196 204', '#050506', 1.6],
    ['M134 156C133 200 138 250 130 300', '#3d4046', 0.8],
    ['M158 262Q178 250 202 274', '#5c2a26', 1.4],
    ['M288 160C292 210 276 240 282 300', '#34373c', 2.2],
    ['M296 158C300 200 270 222 244 216', '#060607', 1.6],
  ];
  return layers(
    wires.map(([d, colour, width]) => path(d, stroke(colour, width, { opacity: 0.75 }))),
    series(0, 3).map((n) => rect([146 + n * 1.9, 186 + n * 25, 10.5, 1.2, 0.5], '#0a0a0b')),
  );
}

export function footwells(): Svg {
  return layers(
    rect([BOUNDS.x, 150, BOUNDS.width, 150], material('footwell')),
    at(
      CENTRE_LINE,
      0,
      mirrored(
        path('M0 282H270L316 300H0Z', '#2a2d32'),
        path('M270 150V282L316 300V150Z', '#00000055'),
        path('M0 282H270V156M92 156V282M0 204H270', stroke('#ffffff0c', 0.7)),
        series(172, 276, 8).map(
          (y) => circle(266, y, 0.7, '#ffffff1c') + circle(96, y, 0.7, '#ffffff14'),
        ),
        series(30, 270, 10).map((x) => circle(x, 286, 0.7, '#ffffff1c')),
      ),
    ),
    wiring(),
  );
}

export function panelFace(): Svg {
  return layers(
    path(FACE, material('panel')),
    path(FACE, material('grain')),
    // Stacked strokes make the glareshield's shadow.
    clipped(
      'face',
      path(FACE, '#000'),
      series(4, 26, 1).map((width) => at(0, 1.5, path(BROW, stroke('#0000000d', width)))),
    ),
    path('M387 64V137', stroke('#101216', 0.6)),
    path('M387.5 64V137', stroke('#ffffff18', 0.3)),
    at(0, -2, path(BROW, stroke('#111317', 8))),
    at(0, -3.2, path(BROW, stroke('#22262d', 4.6))),
    at(0, -4, path(BROW, stroke('#363c46', 2.2))),
    at(0, -4.4, path(BROW, stroke('#5d6775', 0.6, ROUND_ENDS))),
    at(0, 1.2, path(STRIP, '#16181c')),
    path(STRIP, material('strip')),
    path(STRIP, material('grain')),
    path('M-96 137H540', stroke('#0d0e11', 0.6)),
    PANEL_SCREWS.map(([x, y]) => screw(x, y)),
    plate([-55, 6, 44, 73, 4]),
    [11, 74].flatMap((y) => [screw(-37, y, 2.5), screw(-16, y, 2.5)]),
  );
}

export function doorPosts(): Svg {
  const post = 'M-316 -50H-297L-305 80V300H-316Z';
  return at(
    CENTRE_LINE,
    0,
    mirrored(
      at(1, 0, path(post, '#00000070')),
      path(post, material('post')),
      path(post, material('grain')),
      series(100, 290, 19).map((y) => circle(-310, y, 0.8, '#1c1e22')),
    ),
  );
}
