export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Finer detail than this is lost in the width of the line. */
const VISIBLE_STEP = 1.5;
/** A bend this slight, in radians, is as invisible within a stretch this short. */
const SLIGHT_BEND = { angle: 0.05, within: 24 };

const apart = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);
const heading = (a: Point, b: Point) => Math.atan2(b.y - a.y, b.x - a.x);

/** Keeps both ends, and each point between that matters, given the last one kept and the next. */
function thin(
  points: readonly Point[],
  matters: (last: Point, point: Point, next: Point) => boolean,
): Point[] {
  const kept: Point[] = [];
  points.forEach((point, index) => {
    const last = kept.at(-1);
    const next = points[index + 1];
    if (!last || !next || matters(last, point, next)) kept.push(point);
  });
  return kept;
}

/** An SVG path without the points that would not show, which are most of a long track's. */
export function linePath(points: readonly Point[]): string {
  const spaced = thin(points, (last, point) => apart(last, point) >= VISIBLE_STEP);
  const kept = thin(
    spaced,
    (last, point, next) =>
      apart(last, next) > SLIGHT_BEND.within ||
      Math.abs(heading(last, point) - heading(point, next)) > SLIGHT_BEND.angle,
  );
  const pairs = kept.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  // A line of no length still draws its round cap, so a lone point shows as a dot.
  return pairs.length === 0 ? '' : `M${pairs.join('L')}${pairs.length === 1 ? 'h0' : ''}`;
}

/** Keeps each item, in order, unless its label would overlap that of one already kept. */
export function withoutOverlaps<Item extends Point>(items: readonly Item[], label: Size): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    const overlaps = ({ x, y }: Point) =>
      Math.abs(x - item.x) < label.width && Math.abs(y - item.y) < label.height;
    if (!kept.some(overlaps)) kept.push(item);
  }
  return kept;
}
