import {
  caseDataSchema,
  COLLECTION_NAMES,
  optionalCollectionsSchema,
  type CaseData,
} from '../types/caseData';
import type { ReportProgress } from '../types/progress';
import { parseJson } from '../utils/json';
import { getStageProgress, mapWithProgress, scaleProgress } from '../utils/progress';

const LINE_FEED = 0x0a;
/** The part of the progress bar that parsing takes. Validation takes the rest. */
const PARSE_FRACTION = 0.6;

/**
 * One `JSON.parse` of a large case would block Cancel, so each record that has a line of its own is parsed
 * by itself. In `json`, its index in `lineRecords` stands for it. Any other text is parsed in one call.
 */
async function parseLines(bytes: Uint8Array, reportProgress: ReportProgress) {
  const decoder = new TextDecoder();
  const lineRecords: unknown[] = [];
  const textParts: string[] = [];
  for (let start = 0; start < bytes.length;) {
    await reportProgress(start, bytes.length);
    const lineFeedOffset = bytes.indexOf(LINE_FEED, start);
    const end = lineFeedOffset < 0 ? bytes.length : lineFeedOffset;
    const line = decoder.decode(bytes.subarray(start, end));
    const separator = line.endsWith(',') ? ',' : '';
    if (start > 0 && line.startsWith('{') && line.endsWith(`}${separator}`)) {
      textParts.push(`${lineRecords.length}${separator}`);
      lineRecords.push(parseJson(line.slice(0, line.length - separator.length)));
    } else {
      textParts.push(line);
    }
    start = end + 1;
  }
  await reportProgress(1, 1);
  return { json: parseJson(textParts.join('\n')), lineRecords };
}

/** Parses and validates a backup's case.json. Resolves to null when it is not a case. */
export async function decodeCase(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<CaseData | null> {
  const { json, lineRecords } = await parseLines(bytes, scaleProgress(reportProgress, 0, PARSE_FRACTION));
  const fields: Record<string, unknown> = optionalCollectionsSchema.safeParse(json).data ?? {};
  const emptyCollections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  const caseData = caseDataSchema.safeParse({ ...fields, ...emptyCollections }).data;
  if (!caseData) return null;

  const reportValidationProgress = scaleProgress(reportProgress, PARSE_FRACTION, 1);
  for (const [nameIndex, name] of COLLECTION_NAMES.entries()) {
    const values = fields[name];
    if (!Array.isArray(values)) return null;
    const recordSchema = caseDataSchema.shape[name].element;
    const records = await mapWithProgress(
      values,
      (value: unknown) => recordSchema.safeParse(typeof value === 'number' ? lineRecords[value] : value).data,
      getStageProgress(reportValidationProgress, nameIndex, COLLECTION_NAMES.length),
    );
    if (records.includes(undefined)) return null;
    Object.assign(caseData, { [name]: records });
  }
  return caseData;
}
