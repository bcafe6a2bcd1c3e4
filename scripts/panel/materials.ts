import { seededRandom } from '@checkride/core/random';

import { at, circle, element, group, series, type Svg } from './svg.ts';

/** Colours by their place in the gradient, in percent. The light comes from the upper left. */
type Stops = Record<number, string>;

const stops = (colours: Stops): Svg[] =>
  Object.entries(colours).map(([percent, stopColor]) =>
    element('stop', { offset: `${percent}%`, stopColor }),
  );

const linear =
  (x2: number, y2: number, colours: Stops) =>
  (id: string): Svg =>
    element('linearGradient', { id, x1: 0, y1: 0, x2, y2 }, stops(colours));

const domed =
  (colours: Stops) =>
  (id: string): Svg =>
    element('radialGradient', { id, cx: 0.38, cy: 0.28, r: 0.8 }, stops(colours));

/** The crinkle of the panel's paint. */
function grain(id: string): Svg {
  const size = 24;
  const random = seededRandom(162);
  const specks = series(1, 3200).map((n) =>
    circle(
      random() * size,
      random() * size,
      0.1 + random() * 0.09,
      n % 2 ? '#ffffff0a' : '#00000016',
    ),
  );
  return element(
    'pattern',
    { id, width: size, height: size, patternUnits: 'userSpaceOnUse' },
    specks,
  );
}

const MATERIALS = {
  grain,
  sky: linear(0, 1, { 0: '#5c9fd8', 70: '#b4d6ee', 100: '#e2edf1' }),
  land: linear(0, 1, { 0: '#93aea6', 100: '#55734f' }),
  panel: linear(0.15, 1, { 0: '#474d57', 45: '#393e47', 100: '#2c3038' }),
  plate: linear(0.3, 1, { 0: '#474d57', 100: '#353a43' }),
  strip: linear(0, 1, { 0: '#666b76', 12: '#555a65', 55: '#474b55', 100: '#363941' }),
  pedestal: linear(0, 1, { 0: '#292c32', 14: '#42464f', 100: '#24272c' }),
  post: linear(1, 0, { 0: '#34373e', 55: '#5a5e68', 100: '#24262b' }),
  footwell: linear(0, 1, { 0: '#030304', 45: '#111317', 100: '#22252a' }),
  underPanel: linear(0, 1, { 0: '#000000dd', 100: '#00000000' }),
  bezel: linear(0.4, 1, { 0: '#30343c', 40: '#22252b', 100: '#16181c' }),
  recess: linear(0, 1, { 0: '#050607', 90: '#16181c', 100: '#525965' }),
  key: linear(0, 1, { 0: '#4c525d', 18: '#343942', 100: '#202329' }),
  rocker: linear(0, 1, { 0: '#1b1d22', 40: '#383d46', 100: '#5d6572' }),
  rockerInShade: linear(0, 1, { 0: '#2b2f36', 55: '#15171a', 100: '#0b0c0e' }),
  redRocker: linear(0, 1, { 0: '#a3121c', 45: '#dc2430', 55: '#f65a62', 100: '#e62c38' }),
  redRockerInShade: linear(0, 1, { 0: '#cc202b', 48: '#b0151f', 56: '#730a12', 100: '#94101a' }),
  chrome: linear(1, 1, {
    0: '#ffffff',
    30: '#aab0b9',
    52: '#4c515a',
    72: '#d5d9df',
    100: '#6c727c',
  }),
  shaft: linear(1, 0, { 0: '#555a63', 30: '#ffffff', 60: '#9aa0aa', 100: '#33363c' }),
  tube: linear(1, 0, { 0: '#3e4651', 35: '#8a96a5', 100: '#2b313a' }),
  grip: linear(1, 0, { 0: '#121316', 28: '#4d525b', 50: '#23262b', 100: '#08090a' }),
  glass: linear(1, 0.7, { 0: '#ffffff1c', 42: '#ffffff05', 43: '#ffffff00' }),
  lcd: linear(0, 1, { 0: '#7fae2a', 50: '#a3d23c', 100: '#8cbd30' }),
  screenSky: linear(0, 1, { 0: '#1479ee', 60: '#35b4fa', 100: '#9fe4fb' }),
  screenHill: linear(0.2, 1, { 0: '#c58a56', 35: '#76502f', 75: '#35502c' }),
  screenLand: linear(0, 1, { 0: '#3f7a45', 25: '#22573a', 100: '#1b5240' }),
  blackKnob: domed({ 0: '#5b616c', 40: '#23262b', 100: '#060607' }),
  redKnob: domed({ 0: '#ff7078', 40: '#dc1f2d', 100: '#750811' }),
};

export const material = (name: keyof typeof MATERIALS): string => `url(#${name})`;

const BLURS = { tight: 0.5, soft: 1.4, wide: 4 };

export const blurred = (blur: keyof typeof BLURS, shape: Svg): Svg =>
  group({ filter: `url(#${blur})` }, shape);

/** The shadow that a black shape casts from a height above the panel. */
export function shadow(height: number, shape: Svg): Svg {
  return group(
    { opacity: 0.7 },
    at(height * 0.35, height, blurred(height < 1.2 ? 'tight' : 'soft', shape)),
  );
}

export function materialDefinitions(): Svg {
  const margin = { x: '-45%', y: '-45%', width: '190%', height: '190%' };
  return element(
    'defs',
    {},
    Object.entries(MATERIALS).map(([id, define]) => define(id)),
    Object.entries(BLURS).map(([id, stdDeviation]) =>
      element(
        'filter',
        { id, ...margin, colorInterpolationFilters: 'sRGB' },
        element('feGaussianBlur', { stdDeviation }),
      ),
    ),
  );
}
