import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { confined, inView, pointUnder, zoomedAbout } from './camera.ts';

const stage = {
  bounds: { x: -100, y: -50, width: 600, height: 300 },
  frame: { width: 400, height: 200 },
  fit: 2 / 3,
};
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const cameras = fc
  .record({ x: between(-900, 900), y: between(-900, 900), zoom: between(0, 20) })
  .map((camera) => confined(stage, camera));

test('the camera stays between 1× and 6×, and on the picture', async () => {
  await fc.assert(
    fc.property(cameras, (camera) => {
      const { x, y, width, height } = inView(stage, camera);
      expect(camera.zoom).toBeGreaterThanOrEqual(1);
      expect(camera.zoom).toBeLessThanOrEqual(6);
      expect(Math.min(x + 100, y + 50, 500 - x - width, 250 - y - height)).toBeGreaterThan(-1e-9);
    }),
  );
});

test('zooming in keeps the same spot under the fingers', async () => {
  const touches = fc.record({ x: between(0, 400), y: between(0, 200) });
  await fc.assert(
    fc.property(cameras, touches, between(1, 10), (camera, touch, factor) => {
      const before = pointUnder(stage, camera, touch);
      const after = pointUnder(stage, zoomedAbout(stage, camera, touch, factor), touch);
      expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(1e-9);
    }),
  );
});
