// The one entry, through import(), to exifreader, which the packet and the binder both use.
import '../../utils/polyfills';
import { loadView } from 'exifreader';
import { createDataView } from '../../utils/bytes';

/** Returns the EXIF orientation, from 1 (upright) to 8. */
export function readJpegOrientation(bytes: Uint8Array): number {
  const tags = loadView(createDataView(bytes), { includeTags: { exif: ['Orientation'] } });
  return Number(tags.Orientation?.value ?? 1);
}
