import { unzipSync } from 'fflate';
import { parseBatesSequence } from '../../../src/rules/binder/batesSequence';
import { CancelledError } from '../../../src/utils/errors';
import { buildWitness } from '../../builders/caseRecords';
import { buildExhibitPdf, buildTextOperators } from '../../builders/exhibitPdfs';
import { buildCaseWithFiles } from '../../builders/storedAttachments';
import { createTestDevice } from '../../standIns/testDevice';
import { exportBinder, readPdf } from './binderTestSupport';

const TWO_PAGES = {
  content: buildExhibitPdf({ contents: [buildTextOperators('First'), buildTextOperators('Second')] }),
  attachment: { pageCount: 2 },
};
const batesSequence = parseBatesSequence('ABC000009');

async function listBatesNumbers(pdfFiles) {
  const documents = await Promise.all(pdfFiles.map(readPdf));
  return documents.flatMap(({ pages }) => pages.flatMap(({ text }) => text.match(/ABC\d+/g) ?? []));
}

describe('a binder of two exhibits', () => {
  let bytes, document, pages;

  beforeAll(async () => {
    const caseWithFiles = buildCaseWithFiles(
      [
        { ...TWO_PAGES, number: 10, title: 'Invoice' },
        { ...TWO_PAGES, number: 2, title: 'Letter from Nguyễn Łukasz' },
      ],
      { details: { docketNumber: '3:26-cv-01234' } },
    );
    ({ bytes } = await exportBinder(caseWithFiles, { batesSequence }));
    ({ document, pages } = await readPdf(bytes));
  });

  test('has a cover with the caption', () => {
    expect(pages[0].text).toMatch(/Smith v\. Acme[^]*3:26-cv-01234[^]*TRIAL EXHIBITS/);
  });

  test('has an index in number order with page numbers', () => {
    expect(pages[1].text).toContain('PX-2\nLetter from Nguyễn Łukasz\n1\nPX-10\nInvoice\n3');
  });

  test('links each index row to the first page of its exhibit', async () => {
    const links = await pages[1].page.getAnnotations();
    expect(await Promise.all(links.map(({ dest }) => document.getPageIndex(dest[0])))).toEqual([2, 4]);
  });

  test('has a bookmark for each exhibit', async () => {
    const bookmarks = (await document.getOutline()).map(async ({ title, dest }) => [
      title,
      await document.getPageIndex(dest[0]),
    ]);
    expect(await Promise.all(bookmarks)).toEqual([
      ['Cover', 0],
      ['Index', 1],
      ['PX-2: Letter from Nguyễn Łukasz', 2],
      ['PX-10: Invoice', 4],
    ]);
  });

  test('has a sticker on first pages only', () => {
    expect(pages.slice(2).map(({ text }) => text.includes('EXHIBIT'))).toEqual([true, false, true, false]);
  });

  test('labels each page', () => {
    expect(pages[5].text).toContain('PX-10 · Page 2 of 2');
  });

  test('has each Bates number exactly once', async () => {
    expect(await listBatesNumbers([bytes])).toEqual(['ABC000009', 'ABC000010', 'ABC000011', 'ABC000012']);
  });
});

test('a confidential exhibit is left out by default', async () => {
  const { bytes } = await exportBinder(
    buildCaseWithFiles([TWO_PAGES, { ...TWO_PAGES, confidentiality: 'confidential' }]),
  );
  const { pages } = await readPdf(bytes);
  expect(pages.map(({ text }) => text).join()).not.toContain('PX-2');
});

test('every page of an included confidential exhibit has its legend', async () => {
  const caseWithFiles = buildCaseWithFiles([
    TWO_PAGES,
    { ...TWO_PAGES, confidentiality: 'attorneysEyesOnly' },
  ]);
  const { pages } = await readPdf(
    (await exportBinder(caseWithFiles, {}, { includesConfidential: true })).bytes,
  );
  expect(pages.slice(2).map(({ text }) => text.includes('ATTORNEYS’ EYES ONLY'))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('a witness binder names the witness on its cover', async () => {
  const witness = buildWitness();
  const caseWithFiles = buildCaseWithFiles([{}, {}], { witnesses: [witness] });
  const settings = { witnessId: witness.id, exhibitIds: [caseWithFiles.caseData.exhibits[1].id] };
  const { pages } = await readPdf((await exportBinder(caseWithFiles, settings)).bytes);
  expect(pages[0].text).toContain('EXHIBITS FOR DANA LEE\n1 exhibit: PX-2');
});

test.each([
  ['no file', {}],
  ['a spreadsheet', { content: 'a,b', extension: 'csv', attachment: { kind: 'other', pageCount: null } }],
])('an exhibit with %s gets a slip sheet', async (_description, exhibit) => {
  const { pages } = await readPdf((await exportBinder(buildCaseWithFiles([exhibit]))).bytes);
  expect(pages[2].text).toContain('not reproduced here');
});

test.each([
  ['missing', { ...buildCaseWithFiles([TWO_PAGES]), files: {} }],
  ['changed since it was attached', buildCaseWithFiles([{ ...TWO_PAGES, attachment: { sha256: '0' } }])],
  ['not a PDF', buildCaseWithFiles([{ content: 'plain text' }])],
  [
    'missing a content stream',
    buildCaseWithFiles([{ content: buildExhibitPdf({ pageEntries: '/Contents 99 0 R' }) }]),
  ],
])('a file that is %s is named in a warning', async (_description, caseWithFiles) => {
  expect((await exportBinder(caseWithFiles)).warnings).toEqual([expect.stringContaining('PX-1')]);
});

test('Bates numbers continue across volumes', async () => {
  const largeExhibit = { ...TWO_PAGES, attachment: { pageCount: 2, byteSize: 200 * 1024 * 1024 } };
  const volumes = unzipSync(
    (await exportBinder(buildCaseWithFiles([largeExhibit, largeExhibit]), { batesSequence })).bytes,
  );
  expect(await listBatesNumbers([volumes['Trial Exhibits - Volume 2 of 2.pdf']])).toEqual([
    'ABC000011',
    'ABC000012',
  ]);
});

test('Bates numbers continue across separate files and slip sheets', async () => {
  const { bytes } = await exportBinder(buildCaseWithFiles([{}, TWO_PAGES]), {
    output: 'separateFiles',
    batesSequence,
  });
  expect(await listBatesNumbers(Object.values(unzipSync(bytes)))).toEqual([
    'ABC000009',
    'ABC000010',
    'ABC000011',
  ]);
});

test('separate files have safe names', async () => {
  const { bytes } = await exportBinder(buildCaseWithFiles([{ title: '../Q3: plan?' }]), {
    output: 'separateFiles',
  });
  expect(Object.keys(unzipSync(bytes))).toEqual(['PX-1 .. Q3 plan.pdf']);
});

test('Cancel while a file is imported shares nothing', async () => {
  const device = createTestDevice();
  const readFile = jest.spyOn(device.files, 'readFile');
  const reportProgress = async () => {
    if (readFile.mock.calls.length > 0) throw new CancelledError();
  };
  await expect(exportBinder(buildCaseWithFiles([TWO_PAGES]), {}, { device, reportProgress })).rejects.toThrow(
    CancelledError,
  );
  expect(device.sharedFiles).toEqual([]);
});
