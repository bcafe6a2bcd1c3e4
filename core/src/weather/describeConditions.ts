import { formatDirection } from '../geo/index.ts';
import { formatNumber } from '../numbers/index.ts';
import type { Conditions, ReportedSky, ReportedVisibility, ReportedWind } from './Conditions.ts';

// Each of these gives null for an element that the report does not hold.

/** `270° true at 12 kt, gusts 20` */
export function describeWind({ windDir, windKt, gustKt }: ReportedWind): string | null {
  if (windKt === null) return null;
  if (windKt === 0 && gustKt === null) return 'calm';
  const direction = windDir === null ? 'variable' : `${formatDirection(windDir)} true`;
  return `${direction} at ${windKt} kt${gustKt === null ? '' : `, gusts ${gustKt}`}`;
}

/** `1 1/2 SM` */
export function describeVisibility({ visSm, visQualifier }: ReportedVisibility): string | null {
  if (visSm === null) return visQualifier === 'garbled' ? 'unreadable' : null;
  if (visQualifier === 'more') return `more than ${formatMiles(Math.floor(visSm) || visSm)} SM`;
  return `${visQualifier === 'less' ? 'less than ' : ''}${formatMiles(visSm)} SM`;
}

/** `1,400 ft AGL` */
export function describeCeiling({ sky, ceilingFt }: ReportedSky): string | null {
  if (sky === 'missing') return null;
  if (sky === 'high') return 'above 3,000 ft AGL';
  if (ceilingFt === null) return sky === 'unclear' ? 'height unknown' : 'none';
  return `${formatFeet(ceilingFt)} AGL${sky === 'unclear' ? ' or lower' : ''}`;
}

/** All that a forecast period states, as one phrase for each element. */
export function describeConditions(conditions: Conditions): string[] {
  const labelled = (label: string, text: string | null) =>
    text === null ? [] : `${label} ${text}`;
  return [
    labelled('Wind', describeWind(conditions)),
    labelled('Visibility', describeVisibility(conditions)),
    labelled('Ceiling', describeCeiling(conditions)),
    conditions.weather?.length ? capitalise(conditions.weather.join(', ')) : [],
  ]
    .flat()
    .map((phrase) => (phrase === 'Ceiling none' ? 'No ceiling' : phrase));
}

/** Reports are in English wherever they are read, so their numbers are too. */
export function formatFeet(feet: number): string {
  return `${formatNumber(feet, 'en-US', { decimals: 0 })} ft`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Metric figures are rounded down, so that 2.98 miles never shows as the 3 of a better category. */
function formatMiles(miles: number): string {
  const denominator = [1, 2, 4, 8, 16].find((parts) => Number.isInteger(miles * parts));
  if (!denominator) {
    const steps = miles < 1 ? 100 : 10;
    return String(Math.floor(miles * steps) / steps);
  }
  if (denominator === 1) return String(miles);
  return `${Math.floor(miles) || ''} ${(miles % 1) * denominator}/${denominator}`.trim();
}
