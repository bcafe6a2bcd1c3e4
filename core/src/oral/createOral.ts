import {
  appliesTo,
  type BuiltInCard,
  type Certificate,
  type StandardTask,
} from '../content/index.ts';
import { shuffle, type Random } from '../random/index.ts';
import type { Oral, OralLength, OralMaterial, Question } from './Oral.ts';
import { computedQuestions } from './questions/computedQuestions.ts';
import { recallQuestion } from './questions/recallQuestion.ts';
import { between } from './scenario/between.ts';
import { briefingFor } from './scenario/briefingFor.ts';
import { drawScenario } from './scenario/drawScenario.ts';

const SHORT_ORAL_COMPUTED = 3;
/** Cards asked of a task in a full oral. Area I, Preflight Preparation, is most of any oral. */
const FULL_ORAL_CARDS = { areaOne: 4, otherGround: 2, flight: 1 };

interface OralRequest {
  certificate: Certificate;
  length: OralLength;
  /** The day of the imagined flight, as `YYYY-MM-DD`. */
  day: string;
  /** Newest first. Their questions are the last to be asked again. */
  earlier: readonly Oral[];
}

const isAreaOne = ({ code }: StandardTask) => /^(PA\.)?I\./.test(code);

function cardsWanted(
  task: StandardTask,
  length: OralLength,
  available: number,
  computed: number,
): number {
  if (length === 'short') return isAreaOne(task) && computed === 0 ? 1 : 0;
  if (!task.ground) return FULL_ORAL_CARDS.flight;
  const wanted = isAreaOne(task) ? FULL_ORAL_CARDS.areaOne : FULL_ORAL_CARDS.otherGround;
  // A small task keeps some cards back for follow-ups and for the next oral.
  return Math.min(wanted, Math.ceil(available / 3));
}

/** Chooses at random among the items that have gone unasked for longest. */
function freshPicker(earlier: readonly Oral[], random: Random) {
  const oralsAgo = new Map<string, number>();
  earlier.forEach(({ questions, answers }, ago) => {
    for (const { id } of questions.slice(0, answers.length))
      if (!oralsAgo.has(id)) oralsAgo.set(id, ago);
  });
  const age = (id: string) => oralsAgo.get(id) ?? earlier.length;
  return <Item extends { id: string }>(items: readonly Item[], count: number) =>
    shuffle(items, random)
      .sort((a, b) => age(b.id) - age(a.id))
      .slice(0, count);
}

/** A new trip, and questions that walk the standard's tasks in order, with one emergency among them. */
export function createOral(
  material: OralMaterial,
  { certificate, length, day, earlier }: OralRequest,
  random: Random,
): Oral {
  const pickFresh = freshPicker(earlier, random);
  const scenario = drawScenario(material, day, random);

  const possible = computedQuestions({ ...material, scenario, certificate, random });
  const chosen = length === 'short' ? pickFresh(possible, SHORT_ORAL_COMPUTED) : possible;

  const { tasks } = material.standards[certificate];
  const cardsByTask = new Map(tasks.map(({ code }): [string, BuiltInCard[]] => [code, []]));
  for (const card of material.cards) {
    if (appliesTo(card, certificate)) cardsByTask.get(card.tasks[certificate])?.push(card);
  }

  const questions = tasks.flatMap((task): Question[] => {
    const computed = possible.filter(
      (question) => question.task === task.code && chosen.includes(question),
    );
    const cards = cardsByTask.get(task.code) ?? [];
    const asked = pickFresh(cards, cardsWanted(task, length, cards.length, computed.length));
    return [...asked.map((card) => recallQuestion(card, certificate)), ...computed];
  });

  const emergency = pickFresh(material.procedures, 1).map(
    ({ id, title, situation, source, tasks: codes }): Question => ({
      kind: 'emergency',
      id,
      title,
      task: codes[certificate],
      prompt: situation,
      sources: [source],
    }),
  );
  const third = Math.ceil(questions.length / 3);
  questions.splice(between(third, questions.length - third, random), 0, ...emergency);

  const route = `${scenario.route.from.code} to ${scenario.route.to.code}`;
  return {
    certificate,
    length,
    route,
    briefing: briefingFor(scenario, certificate),
    questions,
    answers: [],
  };
}
