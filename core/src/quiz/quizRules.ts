export const CHOICES_PER_QUESTION = 4;
export const QUIZ_LENGTHS: readonly number[] = [5, 10, 20];
export const USUAL_QUIZ_LENGTH = 10;

/** A length from a link may be anything, or missing. */
export function toQuizLength(wanted: number | undefined): number {
  return QUIZ_LENGTHS.find((length) => length === wanted) ?? USUAL_QUIZ_LENGTH;
}
