import { appliesTo, type BuiltInCard } from '../content/index.ts';
import { words } from '../study/words.ts';
import type { Oral, Question, RecallQuestion } from './Oral.ts';
import { recallQuestion } from './questions/recallQuestion.ts';

/** Decks keep a topic's cards together, so the next card counts for a little more than a rare word. */
const NEIGHBOR_SCORE = 6;

function topicOf(question: Question): string {
  switch (question.kind) {
    case 'recall':
      return [question.prompt, question.answer, ...question.sources].join(' ');
    case 'computed':
      return question.topic;
    case 'emergency':
      return question.title;
  }
}

/** The card that shares the most with a topic, where a word counts for more the rarer it is. */
function closestTo(
  topic: string,
  cards: BuiltInCard[],
  headStart: (card: BuiltInCard) => number,
): BuiltInCard | undefined {
  const rated = cards.map((card) => ({
    card,
    words: new Set(words(`${card.question} ${card.answer} ${card.source}`)),
    score: headStart(card),
  }));
  for (const word of new Set(words(topic))) {
    const sharing = rated.filter((entry) => entry.words.has(word));
    for (const entry of sharing) entry.score += Math.log(cards.length / sharing.length);
  }
  return rated.sort((a, b) => b.score - a.score)[0]?.card;
}

/** The unasked card nearest to a missed question, from its own task while that has any left. */
export function followUpTo(
  missed: Question,
  { certificate, questions }: Oral,
  cards: readonly BuiltInCard[],
): RecallQuestion | null {
  const used = new Set(questions.map(({ id }) => id));
  const unasked = cards.filter((card) => appliesTo(card, certificate) && !used.has(card.id));
  const sameTask = unasked.filter((card) => card.tasks[certificate] === missed.task);
  const place = cards.findIndex(({ id }) => id === missed.id);
  const nearness = (card: BuiltInCard) =>
    place < 0 ? 0 : NEIGHBOR_SCORE / Math.abs(cards.indexOf(card) - place);
  const card = closestTo(topicOf(missed), sameTask.length > 0 ? sameTask : unasked, nearness);
  return card ? { ...recallQuestion(card, certificate), isFollowUp: true } : null;
}
