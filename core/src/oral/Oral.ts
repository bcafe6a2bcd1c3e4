import type { Airport } from '../airports/index.ts';
import { type BuiltInCard, type Certificate, type Standard } from '../content/index.ts';
import type { Procedure } from '../drills/index.ts';
import type { TripAircraft } from '../trip/aircraftSchemas.ts';
import type { Line, Table } from '../worksheet/index.ts';
import type { Equipment } from './equipmentSchema.ts';
import type { Checklist } from './examDay/checklistSchema.ts';

/** Everything that the examiner draws on. */
export interface OralMaterial {
  aircraft: TripAircraft;
  airports: readonly Airport[];
  cards: readonly BuiltInCard[];
  checklist: Checklist;
  equipment: readonly Equipment[];
  procedures: readonly Procedure[];
  standards: Record<Certificate, Standard>;
}

interface Asked {
  /** A card's or a procedure's id, or the name of a kind of computed question. */
  id: string;
  /** Its code in the applicant's standard. */
  task: string;
  prompt: string;
  sources: string[];
}

export interface RecallQuestion extends Asked {
  kind: 'recall';
  answer: string;
  why: string;
  /** A one-part answer is its own key point. */
  keyPoints: string[];
  isFollowUp: boolean;
}

/** A unit, and the figures in it that could be meant as an answer, however wrong. */
export interface Scale {
  unit: string;
  min: number;
  max: number;
}

export type Expected =
  | { kind: 'choice'; choices: string[]; right: number }
  | { kind: 'number'; scale: Scale; value: number; min: number; max: number };

export interface ComputedQuestion extends Asked {
  kind: 'computed';
  given: Line[];
  table?: Table;
  expected: Expected;
  working: Line[];
  /** Words by which a follow-up is found. */
  topic: string;
}

interface EmergencyQuestion extends Asked {
  kind: 'emergency';
  title: string;
}

export type Question = RecallQuestion | ComputedQuestion | EmergencyQuestion;

export interface Answer {
  correct: boolean;
  /** For the debrief: what was answered, or left out. */
  note: string;
}

export type OralLength = 'short' | 'full';

/** A whole oral as plain data, so that it resumes unchanged even after the content is updated. */
export interface Oral {
  certificate: Certificate;
  length: OralLength;
  /** Such as `KPAO to KMOD`. */
  route: string;
  briefing: Line[];
  questions: Question[];
  /** In the questions' order, so the first question without one is next. */
  answers: Answer[];
}
