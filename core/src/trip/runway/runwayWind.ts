import { windOnRunway, type Wind } from '../../atmosphere/index.ts';
import { formatDirection, normalizeDegrees } from '../../geo/index.ts';
import type { DegreesTrue } from '../../units/index.ts';
import { capitalise, describeWind } from '../../weather/describeConditions.ts';
import { figure, roundDown, roundUp, type Line } from '../../worksheet/index.ts';

export interface RunwayWind {
  /** Negative for a tailwind. A gust adds to a tailwind, and never to a headwind. */
  headwindKt: number;
  /** In the gusts, if there are any. */
  crosswindKt: number;
  working: Line[];
}

export function windInWords({ windDir, windKt, gustKt = null }: Wind): string {
  return capitalise(describeWind({ windDir, windKt, gustKt, windRange: null }) ?? '');
}

export function describeHeadwind(headwindKt: number): string {
  return `${figure(Math.abs(headwindKt))} kt ${headwindKt < 0 ? 'tailwind' : 'headwind'}`;
}

/** The wind's components, each rounded against the pilot. */
export function runwayWind(wind: Wind, heading: DegreesTrue): RunwayWind {
  const split = windOnRunway(wind, heading);
  const headwindKt = roundDown(Math.min(split.headwindKt, split.gust?.headwindKt ?? Infinity), 1);
  const crosswindKt = roundUp(split.peakCrosswindKt, 1);
  const along = describeHeadwind(headwindKt);
  const across = `${figure(crosswindKt)} kt crosswind`;

  if (split.worstCase || wind.windDir === null) {
    const working = [{ label: 'A variable wind at its worst', text: `${along}, ${across}` }];
    return { headwindKt, crosswindKt, working };
  }

  const angle = `${figure(Math.abs(normalizeDegrees(wind.windDir - heading + 180) - 180))}°`;
  const peakKt = Math.max(wind.windKt, wind.gustKt ?? 0);
  const working = [
    {
      label: 'Wind angle, both true',
      text: `Wind ${formatDirection(wind.windDir)}, runway ${formatDirection(heading)}: ${angle}`,
    },
    {
      label: 'Along the runway',
      text: `${figure(headwindKt < 0 ? peakKt : wind.windKt)} × cos ${angle} = ${along}`,
    },
    { label: 'Across the runway', text: `${figure(peakKt)} × sin ${angle} = ${across}` },
  ];
  return { headwindKt, crosswindKt, working: peakKt === 0 ? [] : working };
}
