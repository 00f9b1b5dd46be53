import { read as readWorkbook, utils as sheetUtils } from '@e965/xlsx';
import { EXPORT_FORMATS } from '../../../src/services/exports/exportFormats';
import { buildCase, buildClip, buildExhibit } from '../../builders/caseRecords';
import { exportCase, readPdfPageTexts, readZipPart } from './exportTestSupport';

const CAPTION = {
  court: 'District Court',
  docketNumber: '24-cv-1',
  plaintiffs: 'Nguyễn Łukasz',
  defendants: 'Acme',
};
const MANY_WORDS = Array.from({ length: 5000 }, (_, index) => `word${index}`);
const TALL_ROW_CASE = buildCase({ clips: [buildClip({ text: MANY_WORDS.join(' ') })] });

function exportExhibitList(fileType, titles) {
  const exhibits = titles.map((title, index) => buildExhibit({ number: index + 1, title }));
  return exportCase(`exhibitList.${fileType}`, buildCase({ details: CAPTION, exhibits }));
}

function readSheet({ bytes }) {
  return Object.values(readWorkbook(bytes).Sheets)[0];
}

const teamFormatKeys = EXPORT_FORMATS.filter(({ audience }) => audience === 'team').map(({ key }) => key);

test.each(teamFormatKeys)('%s of an empty case is named as work product', async (formatKey) => {
  expect((await exportCase(formatKey, buildCase())).file.fileName).toContain('Attorney Work Product');
});

describe('PDF', () => {
  test('starts with the caption', async () => {
    const { file } = await exportExhibitList('pdf', ['Contract']);
    const [pageText] = await readPdfPageTexts(file.bytes);
    expect(pageText).toMatch(
      /^DISTRICT COURT Nguyễn Łukasz, Plaintiff, v\. Acme, Defendant\. Case No\. 24-cv-1 EXHIBIT LIST/,
    );
  });

  test('every page has the header row and its page number', async () => {
    const { file } = await exportExhibitList('pdf', Array(45).fill('Contract'));
    expect(await readPdfPageTexts(file.bytes)).toEqual(
      [1, 2, 3].map((pageNumber) => expect.stringMatching(`No. Description Date .* Page ${pageNumber} of 3`)),
    );
  });

  test('a row taller than a page loses no word', async () => {
    const { file } = await exportCase('testimonyByIssue.pdf', TALL_ROW_CASE);
    expect((await readPdfPageTexts(file.bytes)).join(' ').match(/word\d+/g)).toEqual(MANY_WORDS);
  });

  test.each([
    ['a character that the font lacks', '王', '[U+738B]'],
    ['a right-to-left letter', 'א', '[U+05D0]'],
  ])('%s prints as its code, with a warning', async (_, character, expectedCode) => {
    const { file, warnings } = await exportExhibitList('pdf', [`Memo ${character}`]);
    expect((await readPdfPageTexts(file.bytes))[0]).toContain(`Memo ${expectedCode}`);
    expect(warnings).toEqual([expect.stringContaining(character)]);
  });

  test('decomposed accents print as whole letters', async () => {
    const { file } = await exportExhibitList('pdf', ['Hợp đồng'.normalize('NFD')]);
    expect((await readPdfPageTexts(file.bytes))[0]).toContain('Hợp đồng');
  });

  test('a caption taller than a page is refused', async () => {
    const caseData = buildCase({ details: { ...CAPTION, defendants: 'Acme Holdings; '.repeat(200) } });
    await expect(exportCase('exhibitList.pdf', caseData)).rejects.toThrow(
      'The caption doesn’t fit on one page.',
    );
  });
});

describe('DOCX', () => {
  test.each([
    ['word/document.xml', /Nguyễn Łukasz,.*<w:tblHeader\/>/],
    ['word/footer1.xml', /Page .*PAGE.* of .*NUMPAGES/],
  ])('%s matches %s', async (path, expectedPattern) => {
    const { file } = await exportExhibitList('docx', ['Contract']);
    expect(readZipPart(file.bytes, path)).toMatch(expectedPattern);
  });

  test('escapes markup and drops characters that XML forbids', async () => {
    const { file } = await exportExhibitList('docx', ['<b>R&D\u0001']);
    expect(readZipPart(file.bytes, 'word/document.xml')).toContain('>&lt;b&gt;R&amp;D<');
  });
});

describe('XLSX', () => {
  test('the header row repeats in print', async () => {
    const { file } = await exportExhibitList('xlsx', ['Contract']);
    const [, rowNumber] = /Print_Titles.*?\$(\d+)/.exec(readZipPart(file.bytes, 'xl/workbook.xml'));
    expect(readSheet(file)[`A${rowNumber}`].v).toBe('No.');
  });

  test('prints on Letter with page numbers', async () => {
    const { file } = await exportExhibitList('xlsx', ['Contract']);
    expect(readZipPart(file.bytes, 'xl/worksheets/sheet1.xml')).toMatch(
      /paperSize="1".*Page &amp;P of &amp;N/,
    );
  });

  test.each(['=1+1', '000123', '<b>R&D</b>', '$& and $1'])('keeps %s as text', async (title) => {
    const { file } = await exportExhibitList('xlsx', [title]);
    expect(Object.values(readSheet(file))).toContainEqual(expect.objectContaining({ t: 's', v: title }));
  });

  test('a section heading spans the table', async () => {
    const { file } = await exportCase('testimonyByIssue.xlsx', buildCase({ clips: [buildClip()] }));
    const sheet = readSheet(file);
    const { r: lastRowIndex, c: lastColumnIndex } = sheetUtils.decode_range(sheet['!ref']).e;
    const rowIndex = lastRowIndex - 1;
    expect(sheet['!merges']).toContainEqual({
      s: { r: rowIndex, c: 0 },
      e: { r: rowIndex, c: lastColumnIndex },
    });
  });

  test('text too long for one cell continues in the next rows', async () => {
    const { file } = await exportCase('testimonyByIssue.xlsx', TALL_ROW_CASE);
    expect(sheetUtils.sheet_to_csv(readSheet(file)).match(/word\d+/g)).toEqual(MANY_WORDS);
  });
});
