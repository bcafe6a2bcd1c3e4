import type { Line, Worksheet } from '../worksheet/index.ts';
import type { TripAircraft } from './aircraftSchemas.ts';
import type { RunwayDraft, TripDraft } from './forms/drafts.ts';
import type { FormReading } from './forms/readForm.ts';
import { readLoading } from './forms/readLoading.ts';
import { readNavLog, type NavLogForm } from './forms/readNavLog.ts';
import { readRunway } from './forms/readRunway.ts';
import { loadingWorksheet } from './loading/loadingWorksheet.ts';
import type { Load } from './loading/weighLoad.ts';
import { navLogWorksheet } from './navlog/navLogWorksheet.ts';
import { planFlight, type CourseLeg } from './navlog/planFlight.ts';
import type { Operation } from './runway/RunwayConditions.ts';
import { runwayWorksheet } from './runway/runwayWorksheet.ts';

// Each part of the trip, from its form as typed to a worksheet or a message for each bad field.

export interface Trip {
  aircraft: TripAircraft;
  draft: TripDraft;
  /** Of the chosen route, if there is one. */
  legs: CourseLeg[];
  locale: string;
}

export const TRANSCRIPTION_NOTICE =
  'The standard arms and the performance tables are a third party’s transcription of the handbook. Check them against your airplane’s own before you fly.';

const withGiven = (lines: Line[], sheet: Worksheet) => ({
  ...sheet,
  given: [...lines, ...sheet.given],
});

export function workLoading({
  aircraft,
  draft,
  locale,
}: Trip): FormReading<TripDraft['airplane'] & TripDraft['load'], { sheet: Worksheet; load: Load }> {
  const reading = readLoading(aircraft, draft, locale);
  if (!reading.ok) return reading;

  const { sample, tailNumber } = draft.airplane;
  const name = sample ? 'The handbook’s sample airplane, not a real one' : tailNumber.trim();
  const sheet = withGiven(
    name ? [{ label: 'Airplane', text: name }] : [],
    loadingWorksheet(aircraft, reading.value),
  );
  return { ok: true, value: { sheet, load: reading.value } };
}

function originOf({ airportCode, runwayIdent, metar }: RunwayDraft): Line[] {
  return [
    airportCode !== null && {
      label: 'Airport',
      text: runwayIdent ? `${airportCode}, runway ${runwayIdent}` : airportCode,
    },
    metar !== null && {
      label: metar.sample ? 'Sample, not real weather' : 'Filled from',
      text: metar.raw,
    },
  ].filter((line) => line !== false);
}

export function workRunway(
  { aircraft, draft, locale }: Trip,
  operation: Operation,
): FormReading<RunwayDraft, { sheet: Worksheet }> {
  const reading = readRunway(draft[operation], locale);
  if (!reading.ok) return reading;

  const sheet = withGiven(
    originOf(draft[operation]),
    runwayWorksheet(aircraft, operation, reading.value),
  );
  const label = draft[operation].metar?.sample ? '. Sample, not real weather' : '';
  return {
    ok: true,
    value: { sheet: { ...sheet, verdict: { ...sheet.verdict, text: sheet.verdict.text + label } } },
  };
}

export function workNavLog({
  aircraft,
  draft,
  legs,
  locale,
}: Trip): FormReading<NavLogForm, { sheet: Worksheet; burnGal: number | null }> {
  const reading = readNavLog(
    aircraft,
    { ...draft.navLog, fuelGal: draft.load.fuelGal, legs },
    locale,
  );
  if (!reading.ok) return reading;

  const plan = planFlight(aircraft, reading.value);
  const sheet = navLogWorksheet(aircraft, reading.value, plan);
  return { ok: true, value: { sheet, burnGal: plan.kind === 'plan' ? plan.burnGal : null } };
}
