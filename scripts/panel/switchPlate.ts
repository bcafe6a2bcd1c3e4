import { INK, label, lettering, plate, raised, rotaryKnob, screw } from './hardware.ts';
import { atCentreOf, boxNear, type DrawnPart } from './layout.ts';
import { material, shadow } from './materials.ts';
import {
  at,
  centred,
  circle,
  group,
  layers,
  path,
  polar,
  rect,
  ROUND_ENDS,
  series,
  stroke,
  type Svg,
  text,
  turned,
} from './svg.ts';

const ROCKER_Y = 2;

const ROCKERS = {
  'avn-master': 'AVN\nMASTER',
  'strobe-lights': '\nSTROBE',
  'nav-lights': '\nNAV',
  'landing-light': '\nLDG',
};

const BREAKERS: [region: string, name: string, amps: string][] = [
  ['start-alt', '\nSTART/ALT', '7½'],
  ['strobe', '\nSTROBE', '5'],
  ['nav', '\nNAV', '5'],
  ['ldg', '\nLDG', '7½'],
  ['cab-pwr', 'CAB\nPWR', '7½'],
  ['trim-ap', '\nTRIM/AP', '5'],
  ['com', '\nCOM', '5'],
  ['xpdr', '\nXPDR', '5'],
  ['adahrs', '\nADAHRS', '5'],
  ['pfd-mfd', '\nPFD/MFD', '5'],
  ['sec-pwr', 'SEC\nPWR', '5'],
];

function lightsBracket(x: number, y: number): Svg {
  return at(
    x,
    y,
    label(0, 0.9, 'LIGHTS', 2.6),
    lettering(path('M-4.6 0H-18v2M4.6 0H18v2', stroke(INK, 0.28))),
  );
}

const breakerName = (name: string): Svg => label(0, -7, name, 2.55);

function breaker([region, name, amps]: (typeof BREAKERS)[number], index: number): Svg {
  const nut = `M${series(0, 300, 60)
    .map((angle) => polar(4.9, angle + index * 17).join())
    .join('L')}Z`;
  return atCentreOf(
    `${region}-breaker`,
    breakerName(name),
    at(
      0,
      2.2,
      shadow(0.6, path(nut, '#000')),
      path(nut, stroke('#59606b', 0.2, { fill: '#1b1d22' })),
      circle(0, 0, 3.9, stroke('#454b55', 0.3, { fill: '#0b0c0e' })),
      shadow(1.1, circle(0, 0.6, 3.2, '#000')),
      circle(0, 0.6, 3.2, material('blackKnob')),
      circle(0, 0.7, 2.6, stroke('#ffffff2a', 0.15, { fill: '#181a1f' })),
      text(0, 1.9, amps, 3.4),
    ),
  );
}

function mainBreakerReset(): Svg {
  return atCentreOf(
    'main-cb-reset',
    breakerName('MAIN CB\nRESET'),
    circle(0, 1.4, 3, material('chrome')),
    shadow(1, circle(0, 2, 2.6, '#000')),
    circle(0, 2, 2.6, '#050506'),
    path('M-1.7 1.4a1.9 1.9 0 0 1 1.7 -1.3', stroke('#ffffffcc', 0.45, ROUND_ENDS)),
  );
}

function masterFrame(): Svg {
  return atCentreOf(
    'master',
    label(-3.1, -12.4, 'ALT'),
    label(3.1, -12.4, 'BAT'),
    label(-9.6, -4.8, 'M\nA\nS\nT\nE\nR'),
    [-3.1, 3.1].map((x) => label(x, 17.2, 'OFF', 2.6)),
    at(
      0,
      ROCKER_Y,
      raised(centred(15, 24.6, 1.4), material('chrome')),
      rect(centred(13.8, 23.4, 1), '#3a3f48'),
      rect(centred(12.2, 20.6, 0.6), '#050506'),
    ),
  );
}

function rockerFrame([region, name]: [string, string]): Svg {
  return atCentreOf(
    region,
    label(0, -13, name, 2.7),
    label(0, 15.4, 'OFF', 2.6),
    at(
      0,
      ROCKER_Y,
      raised(centred(10.4, 20, 2), material('bezel'), 1),
      rect(centred(7.4, 16, 1), '#040405'),
    ),
  );
}

function dimmer(): Svg {
  return atCentreOf(
    'panel-lights',
    label(0, -11, 'PANEL\nLIGHTS', 2.7),
    path('M-6.2 -1.5A7.4 7.4 0 0 1 6.3 -2.6L4.7 -1.2A6.8 6.8 0 0 0 -6.2 -1.5Z', INK),
    rotaryKnob(0, 3, 4.7),
    at(0, 3, turned(150, path('M0 -1V-4.4', stroke(INK, 0.6)))),
  );
}

export function switchPlate(): Svg {
  return layers(
    plate([110, 0, 102, 74, 3]),
    [114, 208].flatMap((x) => [screw(x, 4, 2.8), screw(x, 70, 2.8)]),
    masterFrame(),
    Object.entries(ROCKERS).map(rockerFrame),
    lightsBracket(171.5, 5),
    dimmer(),
    lightsBracket(155, 37.2),
    mainBreakerReset(),
    BREAKERS.map(breaker),
  );
}

const upsideDown = (picture: Svg): Svg => group({ transform: 'scale(1 -1)' }, picture);

/** Drawn ON: pressed in at the top, with its lower edge standing out. */
function rocker(face: string, edge: string): Svg {
  return (
    rect([-3.2, 4, 6.4, 3.7, 0.8], edge) +
    rect([-3.2, -7.5, 6.4, 14, 0.8], stroke('#ffffff22', 0.15, { fill: face }))
  );
}

function masterHalf(face: string, edge: string): Svg {
  return layers(
    rect([-2.8, 5, 5.6, 4.8, 0.7], edge),
    rect([-2.8, -9.6, 5.6, 17.4, 0.6], face),
    series(-8.5, 6.9, 0.9).map((y) => path(`M-2.6 ${y}h5.2`, stroke('#4a000640', 0.25))),
  );
}

export function rockerParts(): DrawnPart[] {
  const on = masterHalf(material('redRocker'), '#8d0d16');
  const off = upsideDown(masterHalf(material('redRockerInShade'), '#ff7b82'));
  const alt = { control: 'master', box: boxNear('master', [-3, ROCKER_Y], [6, 20]) };
  const bat = { control: 'master', box: boxNear('master', [3, ROCKER_Y], [6, 20]) };
  return [
    { ...alt, picture: on, poses: { on: {} } },
    { ...alt, picture: off, poses: { 'alt-off': {}, off: {} } },
    { ...bat, picture: on, poses: { on: {}, 'alt-off': {} } },
    { ...bat, picture: off, poses: { off: {} } },
    ...Object.keys(ROCKERS).flatMap((control): DrawnPart[] => {
      const box = boxNear(control, [0, ROCKER_Y], [8, 16]);
      return [
        { control, box, picture: rocker(material('rocker'), '#c4c9cf'), poses: { on: {} } },
        {
          control,
          box,
          picture: upsideDown(rocker(material('rockerInShade'), '#454b55')),
          poses: { off: {} },
        },
      ];
    }),
  ];
}
