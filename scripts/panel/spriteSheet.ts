import type { SpriteSheet } from '@checkride/core/drills';

import type { DrawnPart } from './layout.ts';
import { at, type Svg } from './svg.ts';

/** Keeps a neighbour from bleeding in when a phone scales the sheet. */
const GUTTER = 2;

/** Lays the parts' pictures side by side. */
export function spriteSheet(drawn: DrawnPart[]): { sheet: SpriteSheet; picture: Svg } {
  let width = 0;
  let height = 0;
  let pictures = '';
  const parts = drawn.map(({ picture, ...part }) => {
    if (picture === null) return { ...part, spriteX: null };
    const spriteX = width;
    pictures += at(spriteX + part.box.width / 2, part.box.height / 2, picture);
    width += Math.ceil(part.box.width) + GUTTER;
    height = Math.max(height, Math.ceil(part.box.height));
    return { ...part, spriteX };
  });
  return { sheet: { bounds: { x: 0, y: 0, width, height }, parts }, picture: pictures };
}
