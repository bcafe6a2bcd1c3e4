import type { Certificate } from '../../content/index.ts';
import type { ComputedQuestion } from '../Oral.ts';
import { askInoperative, askInspection } from './airworthinessQuestions.ts';
import { askLegalWeather } from './askLegalWeather.ts';
import { askFuelNeeded, askLoading, askMostFuel } from './loadingQuestions.ts';
import type { Examination, Posed } from './posing.ts';
import { askCrosswind, askDensityAltitude, askRunway, askTakeoff } from './runwayQuestions.ts';

const AIRWORTHINESS = { sport: 'I.B', private: 'PA.I.B' };
const PLANNING = { sport: 'I.D', private: 'PA.I.D' };
const AIRSPACE = { sport: 'I.E', private: 'PA.I.E' };
const PERFORMANCE = { sport: 'I.J', private: 'PA.I.F' };

interface Kind {
  id: string;
  tasks: Record<Certificate, string>;
  /** Null where the scenario gives the question no single answer. */
  ask: (examination: Examination) => Posed | null;
}

/** In the order of asking, so that no question gives away the answer to a later one. */
const KINDS: Kind[] = [
  { id: 'inspection', tasks: AIRWORTHINESS, ask: askInspection },
  { id: 'inoperative', tasks: AIRWORTHINESS, ask: askInoperative },
  { id: 'fuelNeeded', tasks: PLANNING, ask: askFuelNeeded },
  { id: 'legalWeather', tasks: AIRSPACE, ask: askLegalWeather },
  { id: 'loading', tasks: PERFORMANCE, ask: askLoading },
  { id: 'mostFuel', tasks: PERFORMANCE, ask: askMostFuel },
  { id: 'densityAltitude', tasks: PERFORMANCE, ask: askDensityAltitude },
  { id: 'takeoff', tasks: PERFORMANCE, ask: askTakeoff },
  { id: 'runway', tasks: PERFORMANCE, ask: askRunway },
  { id: 'crosswind', tasks: PERFORMANCE, ask: askCrosswind },
];

export function computedQuestions(examination: Examination): ComputedQuestion[] {
  return KINDS.flatMap(({ id, tasks, ask }) => {
    const posed = ask(examination);
    return posed ? { kind: 'computed', id, task: tasks[examination.certificate], ...posed } : [];
  });
}
