import type { BuiltInCard, Certificate } from '../../content/index.ts';
import type { RecallQuestion } from '../Oral.ts';

export function recallQuestion(card: BuiltInCard, certificate: Certificate): RecallQuestion {
  const { id, question, answer, why, source, keyPoints = [answer] } = card;
  return {
    kind: 'recall',
    id,
    task: card.tasks[certificate],
    prompt: question,
    answer,
    why,
    keyPoints,
    sources: [source],
    isFollowUp: false,
  };
}
