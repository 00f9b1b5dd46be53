import type { CaseCaption, CourtExhibit } from './courtCase';
import type { StoredFile } from './storedFile';

/** "ABC000120-T" has the prefix "ABC", the first number 120, 6 digits and the suffix "-T". */
export interface BatesSequence {
  prefix: string;
  firstNumber: number;
  digitCount: number;
  suffix: string;
}

/** The choice on the Binder screen. It keeps the selection and the witness while another kind is chosen. */
export interface BinderScope {
  kind: 'all' | 'selection' | 'witness';
  selectedIds: string[];
  /** Exhibit numbers that are typed and not yet added to `selectedIds`. */
  rangeText: string;
  witnessId: string | null;
}

export interface BinderSettings {
  /** Null selects every exhibit. */
  exhibitIds: readonly string[] | null;
  /** The witness named on the cover. */
  witnessId: string | null;
  output: 'binder' | 'separateFiles';
  batesSequence: BatesSequence | null;
}

export const DEFAULT_BINDER_SETTINGS: BinderSettings = {
  exhibitIds: null,
  witnessId: null,
  output: 'binder',
  batesSequence: null,
};

export interface Binder {
  caption: CaseCaption;
  title: string;
  exhibits: CourtExhibit[];
  batesSequence: BatesSequence | null;
}

export interface JurySetSettings {
  /** The user's decision to leave the withheld exhibits out. Without it, an admitted one stops the export. */
  omitsWithheld: boolean;
  addsStickers: boolean;
}

/** Resolves to null when the file is missing or differs from the one that was attached. */
export type ReadExhibitFile = (
  file: StoredFile,
  reportProgress: () => Promise<void>,
) => Promise<Uint8Array | null>;
