import { createRecordEntry } from '../../src/rules/trial/recordEntries';
import { storeFile } from '../../src/services/storedFiles';
import { storeTranscriptPages } from '../../src/services/transcripts/transcriptFiles';
import { CLIP_DEFAULTS } from '../../src/types/clip';
import { DESIGNATION_DEFAULTS } from '../../src/types/designation';
import { EXHIBIT_DEFAULTS } from '../../src/types/exhibit';
import { TIMELINE_EVENT_DEFAULTS } from '../../src/types/timelineEvent';
import { TRIAL_STEP_DEFAULTS } from '../../src/types/trialStep';
import { WITNESS_DEFAULTS } from '../../src/types/witness';
import { JPEG_BYTES } from '../builders/attachmentFiles';
import {
  buildBoardItem,
  buildCase,
  buildClip,
  buildDesignation,
  buildEditContext,
  buildEvent,
  buildExhibit,
  buildIssue,
  buildStep,
  buildWitness,
  createTestId,
} from '../builders/caseRecords';
import { buildExhibitPdf, buildTextOperators } from '../builders/exhibitPdfs';

/** No export with default settings may hold a marker with this stem. */
export const CONFIDENTIAL_STEM = 'zqconf';
/** No court document may hold a marker with this stem, whatever the settings. */
export const WORK_PRODUCT_STEM = 'zqwork';

const CASE_ID = 'marked-case';
const COURT_EXHIBIT_FIELDS = ['title', 'batesStart', 'batesEnd', 'neutralDescription', 'servedObjection'];

export function createMarker(stem, name) {
  return `${stem}${name}qz`.toLowerCase();
}

/** A marker that was truncated is still found, by its stem. */
export function findMarkers(text, stem) {
  return [...new Set(text.toLowerCase().match(new RegExp(`${stem}(?:[a-z]*?qz)?`, 'g')))];
}

const markConfidential = (name) => createMarker(CONFIDENTIAL_STEM, name);
const markWorkProduct = (name) => createMarker(WORK_PRODUCT_STEM, name);
const markMention = (name) => `See PX-1: ${markConfidential(`mention${name}`)}`;

/** Fills every free-text field of `defaults`, so that a field added later is covered too. */
function fillTextFields(defaults, createText, skippedFields = []) {
  const fields = Object.keys(defaults).filter(
    (field) => defaults[field] === '' && !skippedFields.includes(field),
  );
  return Object.fromEntries(fields.map((field) => [field, createText(field)]));
}

function fillExhibit(createText, skippedFields) {
  return {
    ...fillTextFields(EXHIBIT_DEFAULTS, createText, skippedFields),
    flag: { open: true, text: createText('flag') },
    objectionResponses: [{ objection: createText('objection'), response: createText('response') }],
    custodyEntries: [
      { date: '2025-01-02', from: createText('from'), to: createText('to'), note: createText('custody') },
    ],
  };
}

async function storePdf(device, text, name) {
  const storedFile = await storeFile(
    device,
    CASE_ID,
    buildExhibitPdf({ contents: [buildTextOperators(text)] }),
    'pdf',
  );
  return {
    ...storedFile,
    originalName: `${name}.pdf`,
    mimeType: 'application/pdf',
    kind: 'pdf',
    pageCount: 1,
    rendition: null,
  };
}

async function storeImage(device, text, name) {
  // Only the compressed data, before the end marker, survives the removal of metadata.
  const bytes = Buffer.concat([JPEG_BYTES.subarray(0, -2), Buffer.from(text), JPEG_BYTES.subarray(-2)]);
  const storedFile = await storeFile(device, CASE_ID, bytes, 'jpg');
  return {
    ...storedFile,
    originalName: `${name}.jpg`,
    mimeType: 'image/jpeg',
    kind: 'image',
    pageCount: 1,
    rendition: null,
  };
}

async function buildExhibits(device, issueIds) {
  // Court lists keep a withheld exhibit's Bates range and neutral description.
  const confidentialFields = fillExhibit(markConfidential, ['batesStart', 'batesEnd', 'neutralDescription']);
  return [
    {
      ...confidentialFields,
      confidentiality: 'confidential',
      title: `${markConfidential('title')} pricing memo`,
      batesStart: 'ABC0050',
      batesEnd: 'ABC0100',
      formerLabels: ['PX-77'],
      attachment: await storePdf(device, markConfidential('pdfContent'), markConfidential('fileName')),
    },
    {
      ...confidentialFields,
      confidentiality: 'attorneysEyesOnly',
      attachment: await storeImage(device, markConfidential('imageContent'), markConfidential('fileName')),
    },
    {
      ...fillExhibit(markWorkProduct, COURT_EXHIBIT_FIELDS),
      attachment: await storePdf(device, 'Public', markWorkProduct('fileName')),
    },
    {
      ...fillExhibit(markMention, ['title', 'batesStart', 'batesEnd']),
      attachment: await storePdf(device, 'Public', markMention('fileName')),
    },
  ].map((fields, index) => buildExhibit({ ...fields, number: index + 1, status: 'admitted', issueIds }));
}

async function buildTranscript(device, name, confidentiality, text) {
  const pages = [{ page: 45, lines: [3, 20].map((line) => ({ line, text })) }];
  const textFile = await storeTranscriptPages(device, CASE_ID, pages);
  const pageFields = { firstPage: 45, lastPage: 45, pageCount: 1, readingPosition: null };
  return { ...pageFields, id: createTestId(), name, date: null, witnessId: null, confidentiality, textFile };
}

function buildWitnesses(exhibitIds, clipIds) {
  const buildWitnessWithOutline = (name, fields) =>
    buildWitness({ outline: markConfidential(name), outlineEdited: true, ...fields });
  return [
    buildWitnessWithOutline('editedOutline', { exhibitIds, clipIds, outlineSourceIds: exhibitIds }),
    buildWitnessWithOutline('unlinkedSourceOutline', { outlineSourceIds: clipIds }),
    buildWitnessWithOutline('deletedSourceOutline', { outlineHasDeletedConfidentialSource: true }),
    buildWitnessWithOutline('staleOutline', { outlineEdited: false }),
    buildWitness({
      ...fillTextFields(WITNESS_DEFAULTS, markMention, ['name']),
      outlineEdited: true,
      flag: { open: true, text: markMention('flag') },
    }),
    buildWitness({
      ...fillTextFields(WITNESS_DEFAULTS, markWorkProduct, ['name', 'role']),
      outlineEdited: true,
      flag: { open: true, text: markWorkProduct('flag') },
    }),
  ];
}

/** One record for each way of linking or naming a confidential item, and one that holds only work product. */
function listLinkingFields(defaults, name, exhibit, clip) {
  const marker = markConfidential(name);
  const textFields = fillTextFields(defaults, () => marker);
  return [
    { ...textFields, exhibitIds: [exhibit.id] },
    { ...textFields, clipIds: [clip.id] },
    ...['PX-1', 'PX-77', 'ABC0075', exhibit.title].map((mention) => ({
      ...textFields,
      title: `${mention} ${marker}`,
    })),
    fillTextFields(defaults, () => markWorkProduct(name)),
  ];
}

/** Builds a case with a marker in every confidential and work-product field and file, and stores its files. */
export async function buildMarkedCase(device) {
  const issue = buildIssue({ code: markWorkProduct('issueCode'), label: markWorkProduct('issueLabel') });
  const exhibits = await buildExhibits(device, [issue.id]);
  const clips = [
    buildClip({
      ...fillTextFields(CLIP_DEFAULTS, (field) => markConfidential(`clip${field}`)),
      confidentiality: 'confidential',
    }),
    buildClip(fillTextFields(CLIP_DEFAULTS, (field) => markWorkProduct(`clip${field}`))),
    buildClip({ note: markMention('clipNote') }),
  ];
  const transcripts = [
    await buildTranscript(device, 'Lee Dep.', 'confidential', markConfidential('testimony')),
    await buildTranscript(device, 'Ortiz Dep.', 'none', 'I signed it.'),
  ];
  const caseData = buildCase({
    details: { id: CASE_ID, matterNo: markWorkProduct('matterNo') },
    issues: [issue, buildIssue({ label: markMention('issueLabel') })],
    exhibits,
    clips,
    transcripts,
    designations: [(field) => markConfidential(`designation${field}`), markMention].map((createText, index) =>
      buildDesignation({
        ...fillTextFields(DESIGNATION_DEFAULTS, createText),
        transcriptId: transcripts[index].id,
      }),
    ),
    witnesses: buildWitnesses(
      exhibits.map(({ id }) => id),
      clips.map(({ id }) => id),
    ),
    events: listLinkingFields(TIMELINE_EVENT_DEFAULTS, 'event', exhibits[0], clips[0]).map(buildEvent),
    steps: listLinkingFields(TRIAL_STEP_DEFAULTS, 'step', exhibits[0], clips[0]).map(buildStep),
    boardItems: exhibits.map(({ id }) => buildBoardItem({ exhibitId: id })),
  });
  const recordEntries = [markConfidential, markConfidential, markWorkProduct, markMention].map(
    (createText, index) =>
      createRecordEntry(
        caseData,
        { exhibitId: exhibits[index].id, kind: 'admitted', note: createText('recordNote') },
        buildEditContext(),
      ),
  );
  return { ...caseData, recordEntries };
}
