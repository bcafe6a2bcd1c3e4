import { clamp } from '../numbers/index.ts';
import type { Rect } from './panelSchema.ts';

export type Point = Pick<Rect, 'x' | 'y'>;
export type Size = Pick<Rect, 'width' | 'height'>;

export function centreOf({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function boxAround({ x, y }: Point, { width, height }: Size): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Zero inside the rectangle. */
export function distanceTo(rect: Rect, { x, y }: Point): number {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );
}

export function enclosing(rects: readonly Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}

/** The largest scale at which the content fits the frame. */
export function scaleToFit(content: Size, frame: Size): number {
  return Math.min(frame.width / content.width, frame.height / content.height);
}

/**
 * What a frame shows when it is filled with the subject: the subject widened to the frame's shape,
 * and slid to stay within the bounds where it can.
 */
export function viewOf(subject: Rect, frame: Size, bounds: Rect): Rect {
  const scale = scaleToFit(subject, frame);
  const [width, height] = [frame.width / scale, frame.height / scale];
  const centre = centreOf(subject);
  const slide = (start: number, least: number, slack: number): number =>
    slack < 0 ? least + slack / 2 : clamp(start, least, least + slack);
  return {
    x: slide(centre.x - width / 2, bounds.x, bounds.width - width),
    y: slide(centre.y - height / 2, bounds.y, bounds.height - height),
    width,
    height,
  };
}

/**
 * What a touch means: the item under it, or else the nearest within reach. Of nested items, such as
 * a tape on a display, the smallest wins.
 */
export function itemAt<T>(
  items: readonly T[],
  boxesOf: (item: T) => Rect[],
  point: Point,
  reach: number,
): T | undefined {
  return items
    .flatMap((item) =>
      boxesOf(item).map((box) => ({
        item,
        distance: distanceTo(box, point),
        area: box.width * box.height,
      })),
    )
    .filter(({ distance }) => distance <= reach)
    .sort((a, b) => a.distance - b.distance || a.area - b.area)[0]?.item;
}
