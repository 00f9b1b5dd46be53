// The Word and Excel libraries format and compress a file in one synchronous call, which for a long table
// freezes the progress bar and Cancel for many seconds. So they write a template with everything but the
// table's rows, and the rows are inserted into its XML afterwards.
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { unzipSync, Zip, ZipDeflate } from 'fflate';
import type { PaperTable } from '../../types/paper';
import type { ReportProgress } from '../../types/progress';
import { concatenateBytes } from '../../utils/bytes';
import { scaleProgress } from '../../utils/progress';

/** The part of the progress bar that formatting the rows takes. Compression takes the rest. */
const FORMAT_FRACTION = 0.5;

/** Collects the XML of a table's rows for one file format. */
export interface RowWriter {
  addHeading: (heading: string) => void;
  addRow: (texts: readonly string[]) => void;
  /** Returns the new XML of each changed part by its path, in fragments of about one row. */
  getChangedParts: () => Record<string, string[]>;
}

export type ReadPart = (path: string) => string;

/** Returns a copy of the Office file `template` that holds the rows of `table`. */
export async function insertTableRows(
  template: Uint8Array,
  { sections }: PaperTable,
  createRowWriter: (readPart: ReadPart) => RowWriter,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  await reportProgress(0, 1);
  const xmlByPath: Record<string, string[]> = {};
  for (const [path, bytes] of Object.entries(unzipSync(template)))
    xmlByPath[path] = [utf8toStringLoose(bytes)];
  const rowWriter = createRowWriter((path) => {
    const xml = xmlByPath[path]?.[0];
    if (xml === undefined) throw new Error(`The template has no part "${path}".`);
    return xml;
  });

  const reportFormatProgress = scaleProgress(reportProgress, 0, FORMAT_FRACTION);
  for (const [sectionIndex, { heading, rows }] of sections.entries()) {
    if (heading !== '') rowWriter.addHeading(heading);
    for (const [rowIndex, texts] of rows.entries()) {
      rowWriter.addRow(texts);
      await reportFormatProgress(sectionIndex + rowIndex / rows.length, sections.length);
    }
  }
  const parts = { ...xmlByPath, ...rowWriter.getChangedParts() };
  return compressParts(parts, scaleProgress(reportProgress, FORMAT_FRACTION, 1));
}

async function compressParts(xmlByPath: Record<string, string[]>, reportProgress: ReportProgress) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const totalCount = Object.values(xmlByPath).reduce((count, fragments) => count + fragments.length, 0);
  let completedCount = 0;
  for (const [path, fragments] of Object.entries(xmlByPath)) {
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    for (const [index, xml] of fragments.entries()) {
      entry.push(utf8fromStringLoose(xml), index === fragments.length - 1);
      await reportProgress(++completedCount, totalCount);
    }
  }
  zip.end();
  return concatenateBytes(chunks);
}
