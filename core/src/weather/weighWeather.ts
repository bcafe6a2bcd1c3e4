import { formatZulu, HOUR } from '../time/index.ts';
import type { Conditions } from './Conditions.ts';
import { capitalise, describeCeiling, describeVisibility } from './describeConditions.ts';
import { worstCategory } from './flightCategory.ts';
import type { TimelineEntry } from './forecastTimeline.ts';
import { formatComponent, type EndWind } from './runwayWinds.ts';

// The facts behind an examiner's "Would you go?". The decision stays the pilot's.

export interface Finding {
  text: string;
  /** It speaks against a VFR flight, or is not known. */
  concern: boolean;
}

export const LOOK_AHEAD_HOURS = 6;

/** These can come with a VFR ceiling and visibility. */
const HAZARD = /thunderstorm|freezing|ice pellets|hail|funnel|tornado|squall|volcanic|snow/;

/** `maxWindKt` is the most in which the airplane's maker recommends operating it. */
function hazardsIn({ weather, windKt, gustKt }: Conditions, maxWindKt: number): string[] {
  const peakKt = gustKt ?? windKt ?? 0;
  return (weather ?? [])
    .filter((one) => HAZARD.test(one))
    .concat(
      peakKt > maxWindKt ? `wind to ${peakKt} kt (over the recommended ${maxWindKt} kt)` : [],
    );
}

export function weighConditions(conditions: Conditions, maxWindKt: number): Finding {
  const { flightCategory, ceilingFt, sky } = conditions;
  const hazards = hazardsIn(conditions, maxWindKt);
  const facts = [
    sky === 'reported' && ceilingFt === null
      ? 'no ceiling'
      : `ceiling ${describeCeiling(conditions) ?? 'not reported'}`,
    `visibility ${describeVisibility(conditions) ?? 'not reported'}`,
    ...hazards,
  ];
  return {
    text: `${flightCategory ?? 'Category unknown'}: ${facts.join(', ')}.`,
    concern: flightCategory !== 'VFR' || hazards.length > 0,
  };
}

/** The worst that the next hours may bring, TEMPO and PROB included. */
export function weighForecast(
  timeline: readonly TimelineEntry[],
  now: number,
  maxWindKt: number,
): Finding {
  const horizon = now + LOOK_AHEAD_HOURS * HOUR;
  const ahead = timeline
    .flatMap(({ spans, passing, period }) => spans.map((span) => ({ ...span, passing, period })))
    .filter(({ from, to }) => to > now && from < horizon)
    .sort((a, b) => a.from - b.from);
  if (ahead.length === 0) return { text: 'No forecast covers this time.', concern: true };

  const when = (span: (typeof ahead)[number]) =>
    `${span.passing ? 'possible ' : ''}${span.from > now ? `from ${formatZulu(span.from)}` : 'now'}`;
  const category = worstCategory(ahead.map((span) => span.category));
  const worst = ahead.find((span) => span.category === category && category !== 'VFR');
  const hazards = new Map<string, string>();
  for (const span of ahead) {
    const named = hazardsIn(span.period, maxWindKt).join(' and ');
    if (named && !hazards.has(named)) hazards.set(named, `${named} ${when(span)}`);
  }
  const endsAt = Math.max(...ahead.map((span) => span.to));
  const facts = [
    worst ? `${category ?? 'Category unknown'} ${when(worst)}` : 'VFR',
    ...hazards.values(),
    ...(endsAt < horizon ? [`the forecast ends at ${formatZulu(endsAt)}`] : []),
  ];
  return {
    text: facts.map((fact) => `${capitalise(fact)}.`).join('\n'),
    concern: category !== 'VFR' || facts.length > 1,
  };
}

export function weighCrosswind(winds: readonly EndWind[], demonstratedKt: number): Finding {
  const [best] = winds;
  if (!best) return { text: 'Not known: it takes a wind and a runway heading.', concern: true };
  const { end, overDemonstrated, worstCase, headwindKt, peakCrosswindKt } = best;
  if (headwindKt === 0 && peakCrosswindKt === 0) return { text: 'None: calm.', concern: false };
  const amount = `${worstCase ? 'Up to ' : ''}${formatComponent(best, 'crosswindKt')}`;
  const runway = worstCase && !best.favored ? '' : ` on runway ${end.ident}`;
  return {
    text: `${amount}${runway}: ${overDemonstrated ? 'over' : 'within'} the ${demonstratedKt} kt demonstrated.`,
    concern: overDemonstrated,
  };
}
