import { toBinaryString } from '../../utils/bytes';

export type ImageFormat = 'jpg' | 'png' | 'gif' | 'webp' | 'heic';

/** The formats that the app can display, named by their usual file extension. */
export type FileFormat = 'pdf' | ImageFormat;

/** PDF readers accept a header anywhere in this many leading bytes. */
const HEADER_LENGTH = 1024;

const SIGNATURES: [FileFormat, RegExp][] = [
  ['pdf', /^%PDF-/],
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['heic', /^[^]{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/],
];

/** Returns the format of the content, or null for one that the app cannot display. */
export function detectFileFormat(bytes: Uint8Array, extension: string): FileFormat | null {
  const header = toBinaryString(bytes.subarray(0, HEADER_LENGTH));
  const match = SIGNATURES.find(([, signature]) => signature.test(header));
  if (match) return match[0];
  // A zip or an email can also hold "%PDF-" near its start, so a late header needs the extension too.
  return extension === 'pdf' && header.includes('%PDF-') ? 'pdf' : null;
}
