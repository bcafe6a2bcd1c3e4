import { MINUTE } from '@checkride/core/time';
import { progressOf, sampleFixes } from '@checkride/core/track';
import { expect, onTestFinished, test, vi } from 'vitest';
import { simulatedFlight } from './simulatedFlight.ts';

test('reports each second until stopped, at speeds that agree with the ground covered', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const start = progressOf(Date.now(), []);
  const fixes = [];
  const gps = simulatedFlight();

  await gps.start({ onFixes: async (batch) => fixes.push(...batch) });
  vi.advanceTimersByTime(30 * MINUTE);
  await gps.stop();
  vi.advanceTimersByTime(MINUTE);

  const bySpeed = fixes.reduce((sum, { gsKt }) => sum + gsKt / 3600, 0);
  expect(fixes).toHaveLength(1800);
  expect(sampleFixes(start, fixes, Date.now()).progress.distanceNm).toBeCloseTo(bySpeed, 0);
});
