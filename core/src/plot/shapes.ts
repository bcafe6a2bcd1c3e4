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

/** An SVG path through the points, without those too close to the one before to be seen. */
export function linePath(points: readonly Point[]): string {
  const kept: Point[] = [];
  points.forEach((point, index) => {
    const last = kept.at(-1);
    const isEnd = !last || index === points.length - 1;
    if (isEnd || Math.hypot(point.x - last.x, point.y - last.y) >= VISIBLE_STEP) kept.push(point);
  });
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
