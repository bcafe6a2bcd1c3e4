import panel from '@checkride/content/aircraft/cessna-162/panel/regions.json' with { type: 'json' };
import { centreOf, type Part, type Rect } from '@checkride/core/drills';

import { at, type Svg } from './svg.ts';

/** The PFD's bezel is 100 units wide, and its upper left corner is the origin. */
export const BOUNDS: Rect = panel.bounds;

/** The middle of the cabin, where the pedestal is. */
export const CENTRE_LINE = centreOf(BOUNDS).x;

/** Items are placed by their tap regions, so the drawing and the regions cannot drift apart. */
export function boxOf(regionId: string): Rect {
  const region = panel.groups.flatMap(({ regions }) =>
    regions.filter(({ id }) => id === regionId).map(({ box }) => box),
  )[0];
  if (!region) throw new Error(`regions.json has no region "${regionId}"`);
  return region;
}

export function atCentreOf(regionId: string, ...children: (Svg | Svg[])[]): Svg {
  const { x, y } = centreOf(boxOf(regionId));
  return at(x, y, ...children);
}

export function atCornerOf(regionId: string, ...children: (Svg | Svg[])[]): Svg {
  const { x, y } = boxOf(regionId);
  return at(x, y, ...children);
}

/** A part with its picture, which is drawn about the centre of its box. Null is plain black. */
export interface DrawnPart extends Omit<Part, 'spriteX'> {
  picture: Svg | null;
}

/** A box of a given size, centred at an offset from the centre of a region. */
export function boxNear(
  regionId: string,
  [dx, dy]: [number, number],
  [width, height]: [number, number],
): Rect {
  const { x, y } = centreOf(boxOf(regionId));
  return { x: x + dx - width / 2, y: y + dy - height / 2, width, height };
}
