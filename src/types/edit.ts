import type { CaseData } from './caseData';

/** The impure inputs of an edit, supplied by the store so that rules stay pure. */
export interface EditContext {
  /** ISO timestamp. */
  now: string;
  /** The local calendar date, `yyyy-MM-dd`. */
  today: string;
  createId: () => string;
}

/** Returns the next case, or throws a `ValidationError` or `UserError`. */
export type EditRule = (caseData: CaseData, context: EditContext) => CaseData;
