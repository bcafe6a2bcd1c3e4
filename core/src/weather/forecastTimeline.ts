import { applyChange, type Conditions } from './Conditions.ts';
import { isPrevailing, type Taf, type TafPeriod, type TimeSpan } from './decodeTaf.ts';
import { worstCategory, type FlightCategory } from './flightCategory.ts';

export interface TimelineSpan extends TimeSpan {
  category: FlightCategory | null;
}

/** Its `category` is the worst of a passing change, and the outcome of a lasting one. */
export interface TimelineEntry extends TimelineSpan {
  period: TafPeriod;
  /** TEMPO or PROB: it comes and goes over the prevailing weather. */
  passing: boolean;
  /** The entry's time, split wherever its category can change. */
  spans: TimelineSpan[];
}

interface Stretch extends TimeSpan {
  /** While a BECMG change is under way, the old weather is as likely as the new. */
  possible: Conditions[];
}

/** What each period of a forecast means for the flight category, hour by hour. */
export function forecastTimeline({ valid, periods, incomplete }: Taf): TimelineEntry[] {
  if (!valid) return [];
  const stretches = periods.filter(isPrevailing).flatMap((period, index, prevailing): Stretch[] => {
    const settled = Math.min(period.becomingBy ?? period.from, period.to);
    return [
      { from: period.from, to: settled, possible: [period, prevailing[index - 1] ?? period] },
      { from: settled, to: period.to, possible: [period] },
    ];
  });

  return periods.flatMap((period): TimelineEntry[] => {
    const passing = !isPrevailing(period);
    const time = overlap(period, valid);
    const spans = stretches
      .map(({ possible, ...stretch }) => {
        const outcomes = possible.map((base) => (passing ? applyChange(base, period) : base));
        const categories = outcomes.map((outcome) => outcome.flightCategory);
        // A change that could not be placed might fall in any hour.
        const category = worstCategory(incomplete ? [...categories, null] : categories);
        return { ...overlap(stretch, time), category };
      })
      .filter((span) => span.from < span.to);
    const category = worstCategory(spans.slice(passing ? 0 : -1).map((span) => span.category));
    return spans.length > 0 ? [{ ...time, period, passing, spans, category }] : [];
  });
}

function overlap(a: TimeSpan, b: TimeSpan): TimeSpan {
  return { from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) };
}
