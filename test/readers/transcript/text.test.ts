import { readTranscript } from '../../../src/readers/transcript/readTranscript';
import { CancelledError } from '../../../src/utils/errors';
import { createPickedFile } from '../../standIns/memoryFiles';
import { getLineText, printLines, printPage, readContent, readPageNumbers } from './support';

const printPages = (pages, print = (page, _index) => printPage(page), separator = '\f') =>
  pages.map(print).join(separator);
const THREE_PAGES = printPages([4, 5, 6]);

describe('page numbers', () => {
  test.each([
    ['end a running header', (page) => `Lee - Direct ${page}\n${printLines(page)}\n`],
    ['stand between dashes', (page) => `${printLines(page)}\n          - ${page} -\n`],
    ['follow a volume number', (page) => `          II-${page}\n${printLines(page)}\n`],
    ['end line 1', (page) => `${printLines(page).replace(/Text.*/, `Proceedings          ${page}`)}\n`],
    [
      'share a row with a wrapped PageID',
      (page) =>
        `Case 1:26-cv-1 Filed 06/01/26 Page ${page - 3} of 3 PageID #:\n     ${page + 900}      ${page}\n${printLines(page)}\n`,
    ],
    [
      'lie inside an appeal stamp',
      (page) =>
        `Case 26-101, Document 8, 06/01/2026, Page${page + 50} of 90\n${printLines(page)}\n     Page ${page}\n`,
    ],
    ['compete with an appendix number', (page) => `${printPage(page)}          JA ${page + 300}\n`],
    ['compete with a Bates number', (page) => `${printPage(page)}          000${page + 300}\n`],
  ])('are found when they %s', async (_name, print) => {
    expect(await readPageNumbers(printPages([4, 5, 6], print))).toEqual([4, 5, 6]);
  });

  test('of an excerpt win over a stamp that counts its sheets', async () => {
    const text = printPages([4, 5, 30], (page, index) => `${printPage(page)}          Page ${index + 1}\n`);
    expect(await readPageNumbers(text)).toEqual([4, 5, 30]);
  });

  test('that OCR misread are fixed by both neighbours', async () => {
    expect(await readPageNumbers(printPages([3, 4, 58, 6, 7]))).toEqual([3, 4, 5, 6, 7]);
  });

  test('are not invented for a page in a wider gap', async () => {
    const result = await readContent([printPage(3), printPage(4), printLines(0), printPage(9)].join('\f'));
    expect(result.pages.map(({ page }) => page)).toEqual([3, 4, 9]);
    expect(result.warnings).toEqual(['Left out: 1 page with no readable page number, after page 4.']);
  });

  test('on a page without line numbers give it no lines', async () => {
    const exhibitList = `${'3'.padStart(60)}\n  EXHIBITS\n 1   Notice      12\n 2   Invoice     14\n 3   Letter      20\n 4   Photo       31\n`;
    expect((await readContent(`${exhibitList}\f${THREE_PAGES}`)).pages[0]).toEqual({ page: 3, lines: [] });
  });
});

describe('lines', () => {
  test.each([
    ['a letter for line 1', ' 1   Text of p5', ' l   Text of p5', 1],
    ['a letter within the number', '10   Text of p5', '1O   Text of p5', 10],
    ['another digit', ' 3   Text of p5', ' 8   Text of p5', 3],
    ['no number', ' 7   Text of p5', '     Text of p5', 7],
    ['a letter in the last number', '12   Text of p5', '1Z   Text of p5', 12],
  ])('keep their cite when OCR gives %s', async (_name, printed, misread, line) => {
    expect(getLineText(await readContent(THREE_PAGES.replace(printed, misread)), 5, line)).toBe(
      `Text of p5l${line}.`,
    );
  });

  test('are left out when one row could be either of two missing lines', async () => {
    const result = await readContent(THREE_PAGES.replace(' 6   Text of p5l6.\n 7', '  '));
    expect([getLineText(result, 5, 6), getLineText(result, 5, 7)]).toEqual([undefined, undefined]);
    expect(result.warnings).toEqual(['Left out: lines with no readable line number on page 5.']);
  });

  test('take in a single-spaced row below them, even one that starts with a number', async () => {
    const text = THREE_PAGES.replace('p5l8.\n', 'p5l8.\n       1 Main Street\n');
    expect(getLineText(await readContent(text), 5, 8)).toBe('Text of p5l8. 1 Main Street');
  });

  test('can each start with their whole cite', async () => {
    const text = printPages([4, 5], (page) => printLines(page).replace(/^ ?/gm, `${page}:`), '\n');
    expect(getLineText(await readContent(text), 5, 11)).toBe('Text of p5l11.');
  });

  test.each([
    ['Windows-1252', (text) => Buffer.from(text, 'latin1')],
    ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
    [
      'a file with tabs and carriage returns',
      (text) => text.replaceAll('   T', '\tT').replaceAll('\n', '\r'),
    ],
  ])('keep their accents in %s', async (_name, encode) => {
    expect(getLineText(await readContent(encode(THREE_PAGES.replace('p5l2', 'Nuñez'))), 5, 2)).toBe(
      'Text of Nuñez.',
    );
  });
});

describe('a .ptf file', () => {
  const printPtf = (firstIndex) =>
    [
      'begin=Head\ntype=ptf\nend=Head\npagenames=276,277\nlinenames=1,2,3,,1,2,3\nbegin=Text',
      ...['Q. Who?', 'A. Me.', 'Q. When?', 'Vale Reporting\nfmt=pb', 'A. Friday.', 'Q. Why?', 'A. Ice.'].map(
        (text, index) => `${firstIndex + index}=${text}`,
      ),
      'end=Text',
    ].join('\n');

  test.each([0, 1])('is cited by its tables when its rows count from %i', async (firstIndex) => {
    const result = await readContent(printPtf(firstIndex), 'lee.ptf');
    expect([getLineText(result, 276, 3), getLineText(result, 277, 1)]).toEqual(['Q. When?', 'A. Friday.']);
  });

  test('is refused when a row is missing', async () => {
    await expect(readContent(printPtf(1).replace('2=A. Me.\n', ''))).rejects.toThrow('incomplete');
  });
});

describe('refusals', () => {
  const COVER = 'SUPERIOR COURT\nSMITH v. ACME\nVolume Two\n';

  test.each([
    ['is empty', ' \n'],
    ['no line numbers', THREE_PAGES.replace(/^ ?\d+ {3}/gm, '')],
    ['page numbers are missing', printPages([4, 5, 6], (page) => printLines(page))],
    [
      'page numbers are missing',
      printPages([1, 2, 3], (page) => `Case 1:26-cv-1 Filed 06/01/26 Page ${page} of 3\n${printLines(page)}`),
    ],
    ['go back to 4', `${THREE_PAGES}\f${THREE_PAGES}`],
    ['two different sets', printPages([4, 5, 6], (page) => `${printPage(page)}          ${page + 300}\n`)],
    [
      'the page above it or the page below it',
      `${COVER}${printPages([40, 41, 42], undefined, '')}${'43'.padStart(60)}\n${COVER}`,
    ],
    ['side by side', THREE_PAGES.replace(/^.*Text.*$/gm, '$&      $&')],
    ['isn’t a text file', '{\\rtf1\\ansi Hello}'],
  ])('say "%s"', async (cause, content) => {
    await expect(readContent(content)).rejects.toThrow(cause);
  });

  test('name the proprietary .ptx format', async () => {
    await expect(readContent(THREE_PAGES, 'LEE.PTX')).rejects.toThrow(/proprietary.*Ask the reporter/);
  });

  test('name the size limit', async () => {
    const file = { ...createPickedFile('lee.txt', THREE_PAGES), byteSize: 21 * 1024 * 1024 };
    await expect(readTranscript(file, async () => {})).rejects.toThrow('larger than 20 MB');
  });
});

test('Cancel stops the reader', async () => {
  const rejectAsCancelled = () => Promise.reject(new CancelledError());
  await expect(readTranscript(createPickedFile('lee.txt', THREE_PAGES), rejectAsCancelled)).rejects.toThrow(
    CancelledError,
  );
});

describe('the cover', () => {
  const readCover = async (coverText) => (await readContent(`${coverText}\n\f${THREE_PAGES}`)).cover;

  test.each([
    ['VIDEOTAPED DEPOSITION OF DANA M. LEE, M.D.', 'Dana M. Lee'],
    ["VIDEO DEPOSITION OF:\n   SEÁN O'BRIEN-McCOY", "Seán O'Brien-McCoy"],
    ['The deposition of Dr. Ana de Souza taken on behalf', 'Ana de Souza'],
    ['30(b)(6) DEPOSITION of\nACME FREIGHT, LLC by OMAR WEBB, taken', 'Omar Webb'],
    ['DEPOSITION OF ACME FREIGHT, INC.', null],
    ['TRANSCRIPT OF JURY TRIAL', null],
  ])('%j names the witness %j', async (coverText, expected) => {
    expect((await readCover(coverText)).witnessName).toBe(expected);
  });

  test.each([
    ['notice dated April 4, 2026, taken on MAY 9, 2026', '2026-05-09'],
    ['the 3rd day of Sept., 2026', '2026-09-03'],
    ['Filed 06/01/2026\n5/9/2026', '2026-05-09'],
    ['February 30, 2026', null],
  ])('%j gives the date %j', async (coverText, expected) => {
    expect((await readCover(coverText)).date).toBe(expected);
  });

  test.each([
    ['HIGHLY CONFIDENTIAL - ATTORNEYS’ EYES ONLY', 'attorneysEyesOnly'],
    ['* Subject to Protective Order *', 'confidential'],
    ['C O N F I D E N T I A L', 'confidential'],
    ['NON-CONFIDENTIAL PORTION', 'none'],
  ])('%j suggests the level %j', async (coverText, expected) => {
    expect((await readCover(coverText)).confidentiality).toBe(expected);
  });
});
