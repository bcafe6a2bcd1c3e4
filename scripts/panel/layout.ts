import panel from '@checkride/content/aircraft/cessna-162/panel/regions.json' with { type: 'json' };
import { boxAround, centreOf, type Part, type Rect, regionsOf } from '@checkride/core/drills';

import { at, type Svg } from './svg.ts';

/** The PFD's bezel is 100 units wide, and its upper left corner is the origin. */
export const BOUNDS: Rect = panel.bounds;

/** The middle of the cabin, where the pedestal is. */
export const CENTRE_LINE = centreOf(BOUNDS).x;

/** Items are placed by their tap regions, so the drawing and the regions cannot drift apart. */
export function boxOf(regionId: string): Rect {
  const region = regionsOf(panel).find(({ id }) => id === regionId);
  if (!region) throw new Error(`regions.json has no region "${regionId}"`);
  return region.box;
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
  return boxAround({ x: x + dx, y: y + dy }, { width, height });
}
