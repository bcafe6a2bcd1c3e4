import { z } from 'zod';

import { MAX_MINUTES, type StudyPlan } from '../goal/index.ts';
import { readNumber } from '../numbers/index.ts';
import { daysBetween } from '../time/index.ts';

const MIN_MINUTES = 5;
const MAX_YEARS_AHEAD = 5;

type TypedPlan = Omit<StudyPlan, 'minutesPerDay'> & { minutesPerDay: string };

/** The rules of the study plan's form. They are apart from `goal`, which loads at launch. */
export function goalFormSchema(today: string, locale: string): z.ZodType<StudyPlan, TypedPlan> {
  return z.object({
    certificate: z.enum(['sport', 'private']).nullable(),
    examDate: examDateField(today),
    minutesPerDay: minutesField(locale),
    reminderTime: z.iso.time().nullable(),
  });
}

function examDateField(today: string): z.ZodType<string | null, string | null> {
  return z.iso
    .date({ error: 'That is not a date.', abort: true })
    .refine((day) => day >= today, 'That date has passed. Choose a later one, or clear it.')
    .refine(
      (day) => daysBetween(today, day) <= MAX_YEARS_AHEAD * 366,
      `That is over ${MAX_YEARS_AHEAD} years away. Check the year.`,
    )
    .nullable();
}

/** Reads the minutes a day as typed. An empty field gives null. */
function minutesField(locale: string): z.ZodType<number | null, string> {
  const error = `Enter a whole number from ${MIN_MINUTES} to ${MAX_MINUTES}.`;
  return z
    .string()
    .transform((text) => {
      const reading = readNumber(text, locale);
      if (reading.kind === 'empty') return null;
      return reading.kind === 'number' ? reading.value : NaN;
    })
    .pipe(z.int(error).min(MIN_MINUTES, error).max(MAX_MINUTES, error).nullable());
}
