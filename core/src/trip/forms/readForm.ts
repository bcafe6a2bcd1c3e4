import { z } from 'zod';
import { formatNumber, readNumber } from '../../numbers/index.ts';

type FieldErrors<Draft> = Partial<Record<keyof Draft, string>>;

export type FormReading<Draft, Value> =
  | { ok: true; value: Value; errors?: undefined }
  | { ok: false; value?: undefined; errors: FieldErrors<Draft> };

interface NumberRule {
  min: number;
  max: number;
  unit: string;
  /** For an empty field. */
  ask: string;
  /** Names the likely slip behind a value that is out of range. */
  advise?: (value: number) => string | false;
}

/** A typed number that must be plausible. A plausible one may still break a limit. */
export function typedNumber(
  locale: string,
  { min, max, unit, ask, advise }: NumberRule,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const refuse = (message: string) => {
      context.addIssue(message);
      return z.NEVER;
    };
    const reading = readNumber(text, locale);
    if (reading.kind === 'empty') return refuse(ask);
    if (reading.kind === 'invalid') return refuse(reading.message);

    const { value } = reading;
    if (value >= min && value <= max) return value;
    if (value < 0 && min >= 0) return refuse('This cannot be negative.');
    return refuse(
      advise?.(value) ||
        `Enter ${formatNumber(min, locale)} to ${formatNumber(max, locale)} ${unit}.`,
    );
  });
}

/** The form's value, or the first message for each field that is wrong. */
export function readForm<Draft, Value>(
  schema: z.ZodType<Value>,
  draft: Draft,
): FormReading<Draft, Value> {
  // A form's schema is built for one reading, so compiling it would never pay back.
  const result = schema.safeParse(draft, { jitless: true });
  if (result.success) return { ok: true, value: result.data };

  const errors: FieldErrors<Draft> = {};
  for (const { path, message } of result.error.issues) errors[path[0] as keyof Draft] ??= message;
  return { ok: false, errors };
}
