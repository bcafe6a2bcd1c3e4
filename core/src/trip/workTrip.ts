import { figure, type Finding, type Line, type Worksheet } from '../worksheet/index.ts';
import type { TripAircraft } from './aircraftSchemas.ts';
import type { AirplaneDraft, LoadDraft, RunwayDraft, TripDraft } from './forms/drafts.ts';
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

const SAMPLE_WEATHER = 'Sample, not real weather';

function airplaneLines({ sample, tailNumber }: AirplaneDraft): Line[] {
  const text = sample ? 'The handbook’s sample airplane, not a real one' : tailNumber.trim();
  return text ? [{ label: 'Airplane', text }] : [];
}

/** The landing weight is wrong if it assumes another flight than the log's. */
function differencesFromLog(trip: Trip, { burnGal }: Load): Finding[] {
  const loggedGal = workNavLog(trip).value?.burnGal ?? burnGal;
  const text = `Trip fuel is ${figure(burnGal)} gal here, but ${figure(loggedGal)} in the navigation log`;
  return loggedGal === burnGal ? [] : [{ standing: 'caution', text }];
}

export function workLoading(
  trip: Trip,
): FormReading<AirplaneDraft & LoadDraft, { sheet: Worksheet; load: Load }> {
  const { aircraft, draft, locale } = trip;
  const reading = readLoading(aircraft, draft, locale);
  if (!reading.ok) return reading;

  const load = reading.value;
  const sheet = loadingWorksheet(aircraft, load);
  const given = [...airplaneLines(draft.airplane), ...sheet.given];
  const findings = [...sheet.findings, ...differencesFromLog(trip, load)];
  return { ok: true, value: { sheet: { ...sheet, given, findings }, load } };
}

function originLines({ airportCode, runwayIdent, metar }: RunwayDraft): Line[] {
  const origin = metar?.atField ? 'Filled from' : 'Filled from the nearest station';
  return [
    airportCode !== null && {
      label: 'Airport',
      text: runwayIdent ? `${airportCode}, runway ${runwayIdent}` : airportCode,
    },
    metar !== null && { label: metar.sample ? SAMPLE_WEATHER : origin, text: metar.raw },
  ].filter((line) => line !== false);
}

function onSampleWeather({ standing, text }: Finding): Finding {
  return {
    standing: standing === 'good' ? 'caution' : standing,
    text: `${text}. ${SAMPLE_WEATHER}`,
  };
}

export function workRunway(
  { aircraft, draft, locale }: Trip,
  operation: Operation,
): FormReading<RunwayDraft, { sheet: Worksheet }> {
  const form = draft[operation];
  const reading = readRunway(form, locale);
  if (!reading.ok) return reading;

  const sheet = runwayWorksheet(aircraft, operation, reading.value);
  const given = [...originLines(form), ...sheet.given];
  const verdict = form.metar?.sample ? onSampleWeather(sheet.verdict) : sheet.verdict;
  return { ok: true, value: { sheet: { ...sheet, given, verdict } } };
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
