import { z } from 'zod';

import { formatCount } from '../numbers/index.ts';

export const MAX_CARD_TEXT_LENGTH = 1000;
export const MAX_CATEGORY_NAME_LENGTH = 40;

/** Two names or questions with the same key differ only in case, spacing or Unicode form. */
export function duplicateKey(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => duplicateKey(text) !== '', { error: whenEmpty, abort: true })
    .max(maxLength, `Use ${formatCount(maxLength)} characters or fewer.`);
}

export const cardTextSchema = z.object({
  question: requiredText(MAX_CARD_TEXT_LENGTH, 'Enter a question.'),
  answer: requiredText(MAX_CARD_TEXT_LENGTH, 'Enter an answer.'),
});

export type CardText = z.infer<typeof cardTextSchema>;

/** `takenNames` are those of every other category, the built-in ones included. */
export function categoryNameSchema(takenNames: readonly string[]): z.ZodString {
  const taken = new Set(takenNames.map(duplicateKey));
  return requiredText(MAX_CATEGORY_NAME_LENGTH, 'Enter a name.').refine(
    (name) => !taken.has(duplicateKey(name)),
    'A category with this name already exists.',
  );
}

/** A typed card may not repeat one of its category's `questions`, but an edited one may keep its own. */
export function cardFormSchema(
  questions: readonly string[],
  ownQuestion = '',
): typeof cardTextSchema {
  const taken = new Set(questions.map(duplicateKey));
  taken.delete(duplicateKey(ownQuestion));
  return cardTextSchema.extend({
    question: cardTextSchema.shape.question.refine(
      (question) => !taken.has(duplicateKey(question)),
      'This category already has a card with this question.',
    ),
  });
}
