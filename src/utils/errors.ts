/** An expected failure whose message is written for the user and shown unchanged. */
export class UserError extends Error {}

/** Messages keyed by form field path, such as `title` or `custodyEntries.0.date`. */
export type FieldErrors = Record<string, string>;

export class ValidationError extends UserError {
  readonly fieldErrors: FieldErrors;

  constructor(fieldErrors: FieldErrors) {
    super(Object.values(fieldErrors).join(' '));
    this.fieldErrors = fieldErrors;
  }
}

/** Thrown by `ReportProgress` after the user presses Cancel. Code that catches errors must rethrow it. */
export class CancelledError extends Error {}

/** A `catch` handler that turns any failure but Cancel into null. */
export function rethrowIfCancelled(error: unknown): null {
  if (error instanceof CancelledError) throw error;
  return null;
}

export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
}

/** Returns the message of a `UserError`, and `fallbackMessage` for any other failure. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserError ? error.message : fallbackMessage;
}
