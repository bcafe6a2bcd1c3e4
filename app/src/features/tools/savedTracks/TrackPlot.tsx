import { countOf } from '@checkride/core/numbers';
import { fitMap } from '@checkride/core/plot';
import { formatElapsed } from '@checkride/core/time';
import { gapsIn, splitAtGaps, type TrackPoint } from '@checkride/core/track';
import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { useAirports } from '#ui/airports/useAirports.ts';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useTheme } from '#ui/theme/useTheme.ts';
import { MAP_MARGIN, MapPlot } from '../plot/MapPlot.tsx';
import { usePlotWidth } from '../plot/PlotCanvas.tsx';
import { PlotLine } from '../plot/PlotLine.tsx';

/** Airports are looked for at the track's ends and at this many places along it. */
const PLACES = 20;
const MARKER = 7;

export function TrackPlot({ points }: { points: readonly TrackPoint[] }): ReactNode {
  const { colors } = useTheme();
  const airports = useAirports().data;
  const width = usePlotWidth();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const size = { width, height: Math.min(0.9 * width, 440) };
  const frame = fitMap(points, size, MAP_MARGIN);
  const [start, end] = [frame.project(first), frame.project(last)];
  const gaps = gapsIn(points);
  const timeLost = gaps.reduce((sum, [before, after]) => sum + after.t - before.t, 0);

  const stride = Math.ceil(points.length / PLACES);
  const places = [first, last, ...points.filter((_, index) => index % stride === 0)];
  const nearby = places
    .flatMap((place) => airports?.nearest(place, { count: 2 }) ?? [])
    .sort((a, b) => a.distanceNm - b.distanceNm)
    .map(({ airport }) => airport);

  return (
    <Stack gap="xs">
      <MapPlot label="Plot of the track" size={size} frame={frame} airports={nearby}>
        <PlotLine runs={splitAtGaps(points).map((run) => run.map(frame.project))} />
        <PlotLine runs={gaps.map((gap) => gap.map(frame.project))} dashed />
        <Rect
          x={end.x - MARKER}
          y={end.y - MARKER}
          width={2 * MARKER}
          height={2 * MARKER}
          fill={colors.danger}
        />
        <Circle cx={start.x} cy={start.y} r={MARKER} fill={colors.success} stroke={colors.card} />
      </MapPlot>
      <Text variant="caption" tone="muted">
        Starts at the dot, ends at the square.
      </Text>
      {gaps.length > 0 && (
        <Text variant="caption" tone="caution">
          No GPS for {formatElapsed(timeLost)}, in {countOf(gaps.length, 'gap')}. A gap is dashed
          and counts as a straight line.
        </Text>
      )}
    </Stack>
  );
}
