import type { Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

interface Point {
  x: number;
  y: number;
}

export interface Touchscreen {
  /** Two fingers either side of a point, going from one distance apart to another. */
  pinch: (about: Point, from: number, to: number) => Promise<void>;
  drag: (from: Point, to: Point) => Promise<void>;
  doubleTap: (at: Point) => Promise<void>;
}

const MOVES = 45;
const MOVE_MS = 1000 / 60;

/** Real multi-touch through Chromium's input pipeline, which Playwright's own touchscreen lacks. */
export async function touchscreen(page: Page): Promise<Touchscreen> {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[] = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });

  /** Like a hand, it does not wait for the page to keep up. */
  async function gesture(fingersAt: (share: number) => Point[]): Promise<void> {
    const sent = [send('touchStart', fingersAt(0))];
    for (let move = 1; move <= MOVES; move++) {
      await setTimeout(MOVE_MS);
      sent.push(send('touchMove', fingersAt(move / MOVES)));
    }
    await Promise.all([...sent, send('touchEnd')]);
  }

  const mix = (from: number, to: number, share: number): number => from + (to - from) * share;
  return {
    pinch: ({ x, y }, from, to) =>
      gesture((share) => [-0.5, 0.5].map((side) => ({ x: x + side * mix(from, to, share), y }))),
    drag: (from, to) =>
      gesture((share) => [{ x: mix(from.x, to.x, share), y: mix(from.y, to.y, share) }]),
    doubleTap: async (at) => {
      await Promise.all([
        send('touchStart', [at]),
        send('touchEnd'),
        send('touchStart', [at]),
        send('touchEnd'),
      ]);
    },
  };
}
