import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { aircraftDecks } from '../app/src/catalog/aircraftDecks.ts';
import { loadBuiltInDecks, loadOralDecks } from '../app/src/catalog/builtInDecks.ts';
import { oralDecks } from '../app/src/catalog/oralDecks.ts';
import { standards } from '../app/src/catalog/standards.ts';
import { standardsSchema } from '../core/src/content/standardsSchema.ts';
import { CHOICES_PER_QUESTION } from '../core/src/quiz/quizRules.ts';
import { writeQuestions } from '../core/src/quiz/writeQuestions.ts';
import { seededRandom } from '../core/src/random/index.ts';

const CERTIFICATES = ['sport', 'private'] as const;
const CARDS_PER_GROUND_TASK = 10;

/** A year, or a document number that names one edition. */
const EDITION_OR_DATE = /\b(19|20)\d\d\)|FAA-[HS]-(\d+|ACS)-\d+|PHUS-\d\d|early edition/;

const oralCards = oralDecks.flatMap((deck) => deck.cards);
const allCards = [...aircraftDecks.flatMap((deck) => deck.cards), ...oralCards];

const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

describe('the standards', () => {
  it('fit their schema', () => {
    expect(standardsSchema.safeParse(standards).error?.issues).toBeUndefined();
  });

  describe.each(CERTIFICATES)('for a %s pilot', (certificate) => {
    const { tasks } = standards[certificate];
    const codes = tasks.map(({ code }) => code);

    it('list each task once', () => {
      expect(codes).toEqual([...new Set(codes)]);
    });

    it('hold every task that a card names', () => {
      const strays = allCards.filter((card) => !codes.includes(card.tasks?.[certificate] ?? ''));
      expect(idsOf(strays)).toEqual([]);
    });

    it(`have at least ${CARDS_PER_GROUND_TASK} cards for each ground task`, async () => {
      const cards = (await loadBuiltInDecks(certificate)).flatMap((deck) => deck.cards);
      const countFor = (code: string) =>
        cards.filter((card) => card.tasks?.[certificate] === code).length;
      const thin = tasks.filter(
        (task) => task.ground && countFor(task.code) < CARDS_PER_GROUND_TASK,
      );
      expect(thin).toEqual([]);
    });
  });
});

describe('the built-in cards', () => {
  it.each(CERTIFICATES)('number at least 450 for a %s pilot', async (certificate) => {
    const decks = await loadBuiltInDecks(certificate);
    expect(decks.flatMap((deck) => deck.cards).length).toBeGreaterThanOrEqual(450);
  });

  it('never repeat a question', () => {
    const questions = allCards.map(({ question }) => question.toLowerCase().replaceAll(/\W/g, ''));
    expect(questions.filter((question, index) => questions.indexOf(question) < index)).toEqual([]);
  });
});

describe('the oral exam decks', () => {
  it('are all in the catalog', () => {
    const files = globSync(['oral/*.json', 'aircraft/*/oral/*.json'], { cwd: import.meta.dirname });
    const onDisk = files.map((file) =>
      JSON.parse(readFileSync(join(import.meta.dirname, file), 'utf8')),
    );
    expect(idsOf(oralDecks).toSorted()).toEqual(idsOf(onDisk).toSorted());
  });

  it('give an edition or a date for every document that they cite', () => {
    const undated = oralCards.filter(({ source }) =>
      source.split('; ').some((citation) => !EDITION_OR_DATE.test(citation)),
    );
    expect(idsOf(undated)).toEqual([]);
  });

  it.each(CERTIFICATES)(
    'ask about a %s pilot only on cards for that certificate',
    (certificate) => {
      const leaked = oralCards.filter(
        ({ question, answer, appliesTo }) =>
          appliesTo !== certificate &&
          `${question} ${answer}`.toLowerCase().includes(`${certificate} pilot`),
      );
      expect(idsOf(leaked)).toEqual([]);
    },
  );

  it.each([...CERTIFICATES, null])(
    'fill every quiz question from its own family, with the certificate %s',
    async (certificate) => {
      for (const { cards } of await loadOralDecks(certificate)) {
        for (const { card, choices } of writeQuestions(cards, cards, seededRandom(1))) {
          const ofFamily = choices.filter((choice) =>
            cards.some(({ answer, family }) => answer === choice && family === card.family),
          );
          expect(ofFamily, card.id).toHaveLength(CHOICES_PER_QUESTION);
        }
      }
    },
  );
});
