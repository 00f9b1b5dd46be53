import type { PickedFile } from './files';

/** The device functions that bring photos in. */
export interface ExhibitMedia {
  /** Resolves to null when the user cancels. Rejects with a `UserError` when photo access is denied. */
  pickPhoto: () => Promise<PickedFile | null>;
}
