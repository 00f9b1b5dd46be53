import type { PickedFile } from './files';

/** The device functions that pick and convert photos. */
export interface ExhibitMedia {
  /** Resolves to null when the user cancels. Rejects with a `UserError` when photo access is denied. */
  pickPhoto: () => Promise<PickedFile | null>;
  /** Returns the image at `uri` as an upright, full-size JPEG. Rejects when the device cannot decode it. */
  convertToJpeg: (uri: string) => Promise<Uint8Array>;
  /** False where `convertToJpeg` turns transparent pixels black, which would hide black text. */
  canFlattenTransparency: boolean;
}
