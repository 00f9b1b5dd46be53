import { toSafeFileName } from '../../utils/fileNames';

/** Keeps the longest name, in a script of 3 bytes a character, within the usual limit of 255 bytes. */
const FILE_NAME_PART_LENGTH = 38;

/** "Smith v. Acme - Chronology - Attorney Work Product.pdf" */
export function formatExportFileName(
  caseName: string,
  title: string,
  legends: readonly string[],
  extension: string,
): string {
  const parts = [caseName, title, ...legends].map((part) => toSafeFileName(part, FILE_NAME_PART_LENGTH));
  return `${parts.join(' - ')}.${extension}`;
}
