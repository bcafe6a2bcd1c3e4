import { describe, expect, it } from 'vitest';
import type { ZodType } from 'zod';
import { cardTextSchema, categoryNameSchema, cardFormSchema } from './ownCardRules.ts';

const problems = (schema: ZodType, value: unknown) =>
  schema.safeParse(value).error?.issues.map(({ path, message }) => [...path, message]) ?? [];

describe('a category name', () => {
  const schema = categoryNameSchema(['Fuel Systems', 'Météo']);

  it('is trimmed, and may have 1 to 40 characters', () => {
    expect(schema.parse(' A ')).toBe('A');
    expect(schema.parse(` ${'x'.repeat(40)} `)).toHaveLength(40);
    expect(problems(schema, 'x'.repeat(41))).toEqual([['Use 40 characters or fewer.']]);
  });

  it.each(['', '   ', '\u200b'])('cannot be blank: %j', (name) => {
    expect(problems(schema, name)).toEqual([['Enter a name.']]);
  });

  it.each(['fuel systems', ' FUEL  Systems ', 'ME\u0301TÉO'])('cannot be taken: %j', (name) => {
    expect(problems(schema, name)).toEqual([['A category with this name already exists.']]);
  });
});

describe('a card', () => {
  it('needs both sides, each of at most 1,000 characters', () => {
    expect(problems(cardTextSchema, { question: ' \n', answer: 'x'.repeat(1001) })).toEqual([
      ['question', 'Enter a question.'],
      ['answer', 'Use 1,000 characters or fewer.'],
    ]);
    expect(problems(cardTextSchema, { question: 'x'.repeat(1000), answer: '0' })).toEqual([]);
  });

  it('keeps line breaks and symbols', () => {
    expect(cardTextSchema.parse({ question: ' A\nB ', answer: '<3 SM' })).toEqual({
      question: 'A\nB',
      answer: '<3 SM',
    });
  });

  it('cannot repeat a question of its category', () => {
    expect(
      problems(cardFormSchema(['What is VX?']), { question: 'what is  vx?', answer: '57' }),
    ).toEqual([['question', 'This category already has a card with this question.']]);
  });

  it('may keep its question when it is edited', () => {
    const schema = cardFormSchema(['What is VX?'], 'What is VX?');
    expect(problems(schema, { question: 'What is Vx?', answer: '57' })).toEqual([]);
  });
});
