import { z } from 'zod';
import { ValidationError } from '../../utils/errors';

const MAX_TRIAL_DAY = 999;

/** Reads a text field as an integer from `min` to `max`. A blank field reads as null. */
export function createIntegerField(min: number, max: number, message: string) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max),
      message,
    )
    .transform((text) => (text === '' ? null : Number(text)));
}

export const trialDayField = createIntegerField(1, MAX_TRIAL_DAY, `Trial day must be 1–${MAX_TRIAL_DAY}.`);

/** Throws a `ValidationError` with one message for each invalid field. */
export function parseFields<Output>(schema: z.ZodType<Output>, values: unknown): Output {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  throw new ValidationError(
    Object.fromEntries(result.error.issues.map(({ path, message }) => [path.join('.'), message])),
  );
}
