import type { RunwayEnd } from '../airports/index.ts';
import { windOnRunway, type RunwayWind } from '../atmosphere/index.ts';
import type { ReportedWind } from './Conditions.ts';

export interface EndWind extends RunwayWind {
  end: RunwayEnd;
  /** No other end points more nearly into the wind. None does in a calm or variable wind. */
  favored: boolean;
  overDemonstrated: boolean;
}

/** The wind on each runway end, most nearly into the wind first. None if no wind is reported. */
export function runwayWinds(
  reported: ReportedWind,
  ends: readonly RunwayEnd[],
  demonstratedKt: number,
): EndWind[] {
  const { windDir, windKt } = reported;
  if (windKt === null) return [];
  const headwind = (end: RunwayEnd) =>
    windOnRunway({ windDir, windKt }, end.trueHeading).headwindKt;
  const best = Math.max(...ends.map(headwind));
  return [...ends]
    .sort((a, b) => headwind(b) - headwind(a))
    .map((end) => {
      const wind = windOnRunway({ ...reported, windKt }, end.trueHeading);
      return {
        ...wind,
        end,
        favored: Math.round(best) > 0 && headwind(end) === best,
        // In whole knots, as it is shown: "12 kt is over 12 kt" would read as a mistake.
        overDemonstrated: Math.round(wind.peakCrosswindKt) > demonstratedKt,
      };
    });
}

/** `8 kt, gusts 13`, of a component's size whichever way it points. */
export function formatComponent(wind: RunwayWind, component: 'headwindKt' | 'crosswindKt'): string {
  const whole = (knots: number) => Math.round(Math.abs(knots));
  const gust = whole(wind.gust?.[component] ?? 0);
  return `${whole(wind[component])} kt${gust > whole(wind[component]) ? `, gusts ${gust}` : ''}`;
}
