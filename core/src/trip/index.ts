export type { TripAircraft } from './aircraftSchemas.ts';
export type { RunwayDraft, TripDraft } from './forms/drafts.ts';
export { fillFromAirport, fillFromMetar, fillFromRunway } from './forms/fillRunway.ts';
export { typedArms } from './forms/readLoading.ts';
export { ENVELOPE_CHART_SIZE, envelopeChart } from './loading/envelopeChart.ts';
export type { Load } from './loading/weighLoad.ts';
export type { Operation } from './runway/RunwayConditions.ts';
export { tripPage } from './tripPage.ts';
export {
  TRANSCRIPTION_NOTICE,
  workLoading,
  workNavLog,
  workRunway,
  type Trip,
} from './workTrip.ts';
