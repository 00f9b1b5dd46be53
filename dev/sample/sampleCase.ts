import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subBusinessDays } from 'date-fns/subBusinessDays';
import { addBoardItems } from '../../src/rules/presenting/board';
import { createEmptyCase } from '../../src/rules/case/emptyCase';
import { upsertExhibits } from '../../src/rules/exhibits/exhibitEdits';
import { parseExhibitNumber } from '../../src/rules/numbering/exhibitNumbers';
import { upsertRecord, upsertRecords } from '../../src/rules/links';
import { generateOutline } from '../../src/rules/witnesses/outline';
import { findRecord } from '../../src/rules/records';
import { joinLineText, listRangeLines } from '../../src/rules/transcripts/transcriptLines';
import { storeAttachment } from '../../src/services/attachments/attachments';
import { addCase } from '../../src/services/caseStorage/caseLifecycle';
import { createEditContext } from '../../src/services/editContext';
import { storeTranscriptPages } from '../../src/services/transcripts/transcriptFiles';
import type { BoardItem } from '../../src/types/boardItem';
import type { CaseData, CaseDetails } from '../../src/types/caseData';
import { CLIP_DEFAULTS } from '../../src/types/clip';
import { DESIGNATION_DEFAULTS } from '../../src/types/designation';
import type { Device } from '../../src/types/device';
import { EXHIBIT_DEFAULTS, exhibitSchema, type Exhibit } from '../../src/types/exhibit';
import { TIMELINE_EVENT_DEFAULTS } from '../../src/types/timelineEvent';
import { TRIAL_STEP_DEFAULTS } from '../../src/types/trialStep';
import { WITNESS_DEFAULTS, type Witness } from '../../src/types/witness';
import { toCalendarDate } from '../../src/utils/calendarDates';
import { createExhibitFile } from './exhibitFiles';
import { SAMPLE_EXHIBITS, type SampleExhibit } from './exhibits';
import { runFirstCourtDay } from './firstCourtDay';
import { layOutDeposition } from './layOutDeposition';
import { SAMPLE_DEPOSITIONS, type SampleDeposition } from './testimony';
import {
  SAMPLE_EVENTS,
  SAMPLE_ISSUES,
  SAMPLE_MARKS_BY_EXHIBIT_ID,
  SAMPLE_STEPS,
  SAMPLE_WITNESSES,
} from './trialPlan';

const COURT_START_HOUR = 9;

/** Every party, person and document in the sample is fictional. */
const SAMPLE_DETAILS: Partial<CaseDetails> = {
  name: 'Harbor Mill v. Penrose Freight',
  matterNo: '2417-001',
  court: 'United States District Court for the District of Oregon',
  docketNumber: '6:24-cv-09117',
  plaintiffs: 'Harbor Mill Foods, Inc.',
  defendants: 'Penrose Freight Lines, LLC',
  judge: 'Hon. Miriam Achterberg',
  ourSide: 'plaintiff',
};

async function buildExhibit(
  device: Device,
  caseData: CaseData,
  sampleExhibit: SampleExhibit,
): Promise<Exhibit> {
  const file = await createExhibitFile(device, sampleExhibit);
  return exhibitSchema.parse({
    ...EXHIBIT_DEFAULTS,
    offeringParty: 'plaintiff',
    plannedUse: 'expect',
    ...sampleExhibit,
    ...parseExhibitNumber(sampleExhibit.label, caseData),
    id: sampleExhibit.label.toLowerCase(),
    attachment: file && (await storeAttachment(device, caseData.details.id, file)),
    updatedAt: caseData.details.updatedAt,
  });
}

async function addDeposition(
  device: Device,
  caseData: CaseData,
  deposition: SampleDeposition,
): Promise<CaseData> {
  const { name, date, witnessId, firstPage } = deposition;
  const { pages, exchanges } = layOutDeposition(deposition);
  const transcriptId = device.createId();
  const withTranscript = upsertRecord(caseData, 'transcripts', {
    id: transcriptId,
    name,
    date,
    witnessId,
    confidentiality: 'none',
    textFile: await storeTranscriptPages(device, caseData.details.id, pages),
    firstPage,
    lastPage: firstPage + pages.length - 1,
    pageCount: pages.length,
    readingPosition: null,
  });
  const clips = exchanges.flatMap(({ clip, range }) => {
    const text = joinLineText(listRangeLines(pages, range));
    return clip
      ? { ...CLIP_DEFAULTS, ...range, source: name, date, text, witnessId, transcriptId, ...clip }
      : [];
  });
  const designations = exchanges.flatMap(({ designation, range }) =>
    designation
      ? { ...DESIGNATION_DEFAULTS, ...range, id: device.createId(), transcriptId, ...designation }
      : [],
  );
  return upsertRecords(upsertRecords(withTranscript, 'clips', clips), 'designations', designations);
}

function addOutline(caseData: CaseData, witness: Witness): Witness {
  const outline = generateOutline(caseData, witness);
  return {
    ...witness,
    outline,
    generatedOutline: outline,
    outlineSourceIds: [...witness.exhibitIds, ...witness.clipIds],
  };
}

function addMarkup(caseData: CaseData, item: BoardItem): BoardItem {
  const marks = SAMPLE_MARKS_BY_EXHIBIT_ID[item.exhibitId];
  const attachment = findRecord(caseData.exhibits, item.exhibitId)?.attachment;
  return marks && attachment ? { ...item, markup: { sha256: attachment.sha256, marks } } : item;
}

/** Adds a case whose trial began on the previous business day. */
export async function addSampleCase(device: Device): Promise<void> {
  const trialStart = setHours(startOfDay(subBusinessDays(device.getCurrentTime(), 1)), COURT_START_HOUR);
  const context = createEditContext({ ...device, getCurrentTime: () => subBusinessDays(trialStart, 1) });
  const emptyCase = createEmptyCase(device.createId(), context.now);
  const trialDate = toCalendarDate(trialStart);
  let caseData: CaseData = {
    ...emptyCase,
    details: { ...emptyCase.details, ...SAMPLE_DETAILS, trialDate },
    issues: SAMPLE_ISSUES,
    witnesses: SAMPLE_WITNESSES.map((witness) => ({
      ...WITNESS_DEFAULTS,
      callPlan: 'will',
      appearance: 'live',
      ...witness,
    })),
    events: SAMPLE_EVENTS.map((event) => ({ ...TIMELINE_EVENT_DEFAULTS, id: device.createId(), ...event })),
    steps: SAMPLE_STEPS.map((step) => ({ ...TRIAL_STEP_DEFAULTS, id: device.createId(), ...step })),
  };

  const exhibits = await Promise.all(
    SAMPLE_EXHIBITS.map((exhibit) => buildExhibit(device, emptyCase, exhibit)),
  );
  // The clips come first, because linking a sponsor drops that witness's links to missing records.
  for (const deposition of SAMPLE_DEPOSITIONS) caseData = await addDeposition(device, caseData, deposition);
  caseData = upsertExhibits(caseData, exhibits, context);
  caseData = addBoardItems(caseData, ['px-1', 'px-3', 'px-4', 'px-5', 'px-7'], context);
  caseData = runFirstCourtDay(caseData, trialStart, device.createId);
  await addCase(device, {
    ...caseData,
    witnesses: caseData.witnesses.map((witness) => addOutline(caseData, witness)),
    boardItems: caseData.boardItems.map((item) => addMarkup(caseData, item)),
  });
}
