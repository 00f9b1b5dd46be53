import { toCourtCase } from '../../src/rules/withholding/courtCase';
import { filterCase } from '../../src/rules/withholding/filterCase';
import { EXPORT_FORMATS } from '../../src/services/exports/exportFormats';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/types/exportFormat';
import { exportCase } from '../services/exports/exportTestSupport';
import { createTestDevice, ignoreProgress } from '../standIns/testDevice';
import { decodeFiles } from './decodeFile';
import {
  buildMarkedCase,
  CONFIDENTIAL_STEM,
  createMarker,
  findMarkers,
  WORK_PRODUCT_STEM,
} from './markedCase';

const ALL_INCLUDED = { includesConfidential: true, includesImpeachment: true };

const device = createTestDevice();
let markedCase;

beforeAll(async () => {
  markedCase = await buildMarkedCase(device);
});

function listFormatKeys(isSelected) {
  return EXPORT_FORMATS.filter(isSelected).map(({ key }) => key);
}

async function findExportedMarkers(formatKey, stem, options = {}) {
  const { files } = await exportCase(formatKey, markedCase, { device, ...options });
  expect(files).not.toHaveLength(0);
  return findMarkers(await decodeFiles(files), stem);
}

test('every format has its own key', () => {
  expect(new Set(listFormatKeys(() => true)).size).toBe(EXPORT_FORMATS.length);
});

test('only the backup receives the unfiltered case', () => {
  expect(listFormatKeys(({ audience }) => audience === 'backup')).toEqual(['backup.zip']);
});

test('the filtered copy holds no confidential marker, printed or not', async () => {
  const { filteredCase, courtStubs } = await filterCase(markedCase, DEFAULT_EXPORT_OPTIONS, ignoreProgress);
  expect(findMarkers(JSON.stringify([filteredCase, courtStubs]), CONFIDENTIAL_STEM)).toEqual([]);
});

test('the court allow-list holds no work-product marker, printed or not', async () => {
  const courtCase = toCourtCase(await filterCase(markedCase, ALL_INCLUDED, ignoreProgress), ALL_INCLUDED);
  expect(findMarkers(JSON.stringify(courtCase), WORK_PRODUCT_STEM)).toEqual([]);
});

test.each(listFormatKeys(({ audience }) => audience !== 'backup'))(
  '%s holds no confidential marker by default',
  async (formatKey) => {
    expect(await findExportedMarkers(formatKey, CONFIDENTIAL_STEM)).toEqual([]);
  },
);

test.each(listFormatKeys(({ audience }) => audience === 'court'))(
  '%s holds no work-product marker, even with everything included',
  async (formatKey) => {
    expect(await findExportedMarkers(formatKey, WORK_PRODUCT_STEM, ALL_INCLUDED)).toEqual([]);
  },
);

describe('control', () => {
  test.each([
    ['manifest.csv', ['title', 'source', 'custodian', 'mentionSource']],
    [
      'packet.html',
      [
        'description',
        'fileName',
        'imageContent',
        'clipText',
        'event',
        'step',
        'editedOutline',
        'unlinkedSourceOutline',
        'deletedSourceOutline',
      ],
    ],
    ['chronology.pdf', ['event']],
    ['testimonyByIssue.docx', ['clipText', 'clipSource', 'mentionClipNote']],
    ['custodyLog.xlsx', ['from', 'to', 'custody']],
    ['exhibitList.pdf', ['servedObjection', 'mentionNeutralDescription']],
    ['designationChart.xlsx', ['designationObjection', 'mentionResponse']],
    ['readInScript.pdf', ['testimony']],
    ['binder.pdf', ['pdfContent', 'imageContent']],
    ['stampedExhibits.zip', ['pdfContent', 'imageContent']],
  ])('%s holds confidential markers when they are included', async (formatKey, markerNames) => {
    const expectedMarkers = markerNames.map((name) => createMarker(CONFIDENTIAL_STEM, name));
    expect(await findExportedMarkers(formatKey, CONFIDENTIAL_STEM, ALL_INCLUDED)).toEqual(
      expect.arrayContaining(expectedMarkers),
    );
  });

  test('the packet holds work-product markers', async () => {
    const expectedMarkers = ['foundationNotes', 'objection', 'flag', 'issueCode', 'outline', 'step'].map(
      (name) => createMarker(WORK_PRODUCT_STEM, name),
    );
    expect(await findExportedMarkers('packet.html', WORK_PRODUCT_STEM)).toEqual(
      expect.arrayContaining(expectedMarkers),
    );
  });

  test('a marker in a file name is found', async () => {
    const marker = createMarker(CONFIDENTIAL_STEM, 'fileName');
    const decodedText = await decodeFiles([
      { fileName: `${marker.toUpperCase()}.txt`, bytes: new Uint8Array() },
    ]);
    expect(findMarkers(decodedText, CONFIDENTIAL_STEM)).toEqual([marker]);
  });
});
