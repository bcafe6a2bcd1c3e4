import type { Airport } from '@checkride/core/airports';
import { travel } from '@checkride/core/geo';
import { fitMap } from '@checkride/core/plot';
import type { Leg } from '@checkride/core/route';
import type { ReactNode } from 'react';
import { MAP_MARGIN, MapPlot } from '../plot/MapPlot.tsx';
import { usePlotWidth } from '../plot/PlotCanvas.tsx';
import { PlotLine } from '../plot/PlotLine.tsx';

/** Enough to show the curve of a leg across an ocean. */
const STEPS = 24;

export function RoutePlot({ legs }: { legs: readonly Leg<Airport>[] }): ReactNode {
  const size = { width: usePlotWidth(), height: 240 };
  const paths = legs.map(({ from, trueCourse, distanceNm }) =>
    Array.from({ length: STEPS + 1 }, (_, step) =>
      travel(from, trueCourse, (distanceNm * step) / STEPS),
    ),
  );
  const frame = fitMap(paths.flat(), size, MAP_MARGIN);
  const airports = legs.flatMap(({ from, to }) => [from, to]);
  return (
    <MapPlot label="Plot of the route" size={size} frame={frame} airports={airports}>
      <PlotLine runs={paths.map((path) => path.map(frame.project))} />
    </MapPlot>
  );
}
