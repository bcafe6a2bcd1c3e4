import { formatCount } from '../numbers/index.ts';
import { duplicateKey, MAX_CARD_TEXT_LENGTH } from '../ownCards/ownCardRules.ts';
import type { CardSheet, FoundCard, Problem } from './CardSheet.ts';

const EXCERPT_LENGTH = 60;

/** A problem that quotes the start of its row, so that the user can find it. */
export function problemAt(line: number, reason: string, text: string): Problem {
  const excerpt = text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
  return {
    line,
    reason: excerpt ? `${reason}: “${excerpt}${text.length > EXCERPT_LENGTH ? '…' : ''}”` : reason,
  };
}

function faultOf(side: 'question' | 'answer', text: string): string | undefined {
  if (duplicateKey(text) === '') return `No ${side}`;
  // A character takes at most two code units, so only a text in between needs counting.
  const length =
    text.length > 2 * MAX_CARD_TEXT_LENGTH || text.length <= MAX_CARD_TEXT_LENGTH
      ? text.length
      : [...text].length;
  return length > MAX_CARD_TEXT_LENGTH
    ? `The ${side} is over ${formatCount(MAX_CARD_TEXT_LENGTH)} characters`
    : undefined;
}

/** Files a row under the sheet's cards or, if it cannot be one, under its problems. */
export function addToSheet(sheet: CardSheet, row: FoundCard): void {
  const { line } = row;
  const [question, answer, category] = [
    row.question.trim(),
    row.answer.trim(),
    row.category?.trim(),
  ];
  const fault = faultOf('question', question) ?? faultOf('answer', answer);
  if (fault) sheet.problems.push(problemAt(line, fault, question || answer));
  else sheet.cards.push({ line, question, answer, ...(category && { category }) });
}

export function noteUnused(sheet: CardSheet, name: string): void {
  if (!sheet.unused.includes(name)) sheet.unused.push(name);
}
