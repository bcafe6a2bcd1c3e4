/** A fragment of SVG markup. */
export type Svg = string;

/** SVG attributes, with camel case for the hyphenated ones: `strokeWidth`. */
export type Style = Record<string, string | number>;

type Children = (Svg | Svg[])[];

const CAMEL_CASE_IN_SVG = new Set(['viewBox', 'stdDeviation', 'patternUnits']);

export function element(name: string, style: Style, ...children: Children): Svg {
  const attributes = Object.entries(style).map(([key, value]) => {
    const hyphenated = key.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
    return ` ${CAMEL_CASE_IN_SVG.has(key) ? key : hyphenated}="${value}"`;
  });
  return `<${name}${attributes.join('')}>${children.flat().join('')}</${name}>`;
}

/** A bare string is a fill. */
type Paint = Style | string;
const styled = (paint: Paint): Style => (typeof paint === 'string' ? { fill: paint } : paint);

export const group = (style: Style, ...children: Children): Svg => element('g', style, ...children);

export const layers = (...children: Children): Svg => children.flat().join('');

export const at = (x: number, y: number, ...children: Children): Svg =>
  group({ transform: `translate(${x} ${y})` }, ...children);

export const turned = (degrees: number, ...children: Children): Svg =>
  group({ transform: `rotate(${degrees})` }, ...children);

/** The children, and their reflection about x = 0. */
export const mirrored = (...children: Children): Svg =>
  layers(...children, group({ transform: 'scale(-1 1)' }, ...children));

export const path = (d: string, paint: Paint): Svg => element('path', { d, ...styled(paint) });

export const circle = (cx: number, cy: number, r: number, paint: Paint): Svg =>
  element('circle', { cx, cy, r, ...styled(paint) });

export type Box = [x: number, y: number, width: number, height: number, radius?: number];

export const rect = ([x, y, width, height, rx = 0]: Box, paint: Paint): Svg =>
  element('rect', { x, y, width, height, rx, ...styled(paint) });

export const centred = (width: number, height: number, radius = 0): Box => [
  -width / 2,
  -height / 2,
  width,
  height,
  radius,
];

export const stroke = (colour: string, strokeWidth: number, style: Style = {}): Style => ({
  fill: 'none',
  stroke: colour,
  strokeWidth,
  strokeLinejoin: 'round',
  ...style,
});

export const ROUND_ENDS = { strokeLinecap: 'round' };
export const LEFT = { textAnchor: 'start' };
export const RIGHT = { textAnchor: 'end' };

/** Centred on x, with its baseline at y. */
export const text = (
  x: number,
  y: number,
  words: Svg | number,
  fontSize: number,
  style: Style = {},
): Svg =>
  element(
    'text',
    { x, y, fontSize, textAnchor: 'middle', fill: '#f4f6f8', ...style },
    String(words),
  );

export function clipped(id: string, outline: Svg, ...children: Children): Svg {
  return element('clipPath', { id }, outline) + group({ clipPath: `url(#${id})` }, ...children);
}

/** The numbers from `first` to `last`, both included. */
export function series(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}

/** The point at a radius and a clockwise angle from straight up. */
export function polar(radius: number, degrees: number): [number, number] {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

export function arc(radius: number, from: number, to: number, style: Style): Svg {
  const large = to - from > 180 ? 1 : 0;
  return path(
    `M${polar(radius, from).join()}A${radius} ${radius} 0 ${large} 1 ${polar(radius, to).join()}`,
    style,
  );
}
