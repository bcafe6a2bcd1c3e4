import { duplicateKey, MAX_CATEGORY_NAME_LENGTH } from '../ownCards/ownCardRules.ts';
import { InputError, type Work } from '../work/index.ts';
import { problemAt } from './addToSheet.ts';
import type { CardSheet, FoundCard, Problem } from './CardSheet.ts';
import { MAX_NEW_CATEGORIES } from './limits.ts';

export interface ImportChoices {
  /** For the cards that name no category, or for all of them without `keepCategories`. */
  category: string;
  keepCategories: boolean;
  swapSides: boolean;
}

/** What the student already has. Names and questions are keyed by `duplicateKey`. */
export interface Library {
  builtInNames: ReadonlySet<string>;
  categories: ReadonlyMap<string, { name: string; answers: ReadonlyMap<string, string> }>;
}

export interface ImportPlan {
  cards: Required<FoundCard>[];
  /** Cards that are there already, or that the sheet repeats. */
  duplicates: number;
  problems: Problem[];
}

const STEP = 500;

/** A name that an own category can have. It is the same each time, so a second import finds it. */
function usableName(wanted: string, { builtInNames }: Library): string {
  const letters = [...(builtInNames.has(duplicateKey(wanted)) ? `My ${wanted}` : wanted)];
  if (letters.length <= MAX_CATEGORY_NAME_LENGTH) return letters.join('');
  // Anki's subdecks differ at the end of their names.
  const half = MAX_CATEGORY_NAME_LENGTH / 2;
  return [...letters.slice(0, half - 1), '…', ...letters.slice(-half)].join('');
}

/** Works out what importing a sheet would add, which is both the preview and the thing to do. */
export function* planImport(
  sheet: CardSheet,
  choices: ImportChoices,
  library: Library,
): Work<ImportPlan> {
  const plan: ImportPlan = { cards: [], duplicates: 0, problems: [...sheet.problems] };
  const targets = new Map<string, { name: string; answers: Map<string, string> }>();

  function targetFor(named = '') {
    const name = usableName(
      choices.keepCategories && duplicateKey(named) ? named : choices.category,
      library,
    );
    const key = duplicateKey(name);
    const existing = library.categories.get(key);
    const target = targets.get(key) ?? {
      name: existing?.name ?? name,
      answers: new Map(existing?.answers),
    };
    if (targets.set(key, target).size > MAX_NEW_CATEGORIES) {
      throw new InputError(
        `This names more than ${MAX_NEW_CATEGORIES} categories. Remove the category column, or split the file.`,
      );
    }
    return target;
  }

  for (const [index, card] of sheet.cards.entries()) {
    if (index % STEP === 0) yield index / sheet.cards.length;
    const [question, answer] = choices.swapSides
      ? [card.answer, card.question]
      : [card.question, card.answer];
    const { name, answers } = targetFor(card.category);
    const key = duplicateKey(question);
    const known = answers.get(key);

    if (known === undefined) {
      answers.set(key, answer);
      plan.cards.push({ line: card.line, question, answer, category: name });
    } else if (duplicateKey(known) === duplicateKey(answer)) {
      plan.duplicates++;
    } else {
      plan.problems.push(
        problemAt(card.line, `${name} has this question with another answer`, question),
      );
    }
  }
  plan.problems.sort((a, b) => a.line - b.line);
  return plan;
}
