import { MAX_LIST_BYTES, MAX_LIST_ROWS } from '../../../src/constants/exhibitList';
import { readExhibitList } from '../../../src/readers/exhibitList/readExhibitList';
import { importList } from '../../builders/exhibitLists';
import { ignoreProgress } from '../../standIns/testDevice';

const ROWS = [
  ['Ex. No.', 'Description'],
  ['1', 'Peña lease, signed'],
];
const joinRows = (separator, quote = '', newline = '\n') =>
  ROWS.map((cells) => cells.map((cell) => quote + cell + quote).join(separator)).join(newline);

test.each([
  ['commas', joinRows(',', '"', '\r\n')],
  ['semicolons under a title with commas', `Smith, Jones, and Lee\n${joinRows(';')}`],
  ['tabs', joinRows('\t', '', '\r')],
  ['bars', joinRows('|')],
  ['bars and carets', joinRows('|', '^')],
  ['a declared separator', `sep=!\n${joinRows('!')}`],
  ['aligned spaces', joinRows('    ')],
  ['a Markdown table', '| Ex. | Description |\n|---|---|\n| 1 | Peña lease, signed |'],
  ['Concordance', joinRows('\u0014', 'þ')],
  ['Windows-1252', Buffer.from(joinRows(';'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${joinRows('\t')}`, 'utf16le')],
])('reads %s', async (_format, content) => {
  expect((await importList(content)).lines).toEqual(['PX-1 Peña lease, signed']);
});

test('reads ® in a Concordance file as a line break', async () => {
  const { exhibits } = await importList('þBEGBATESþ\u0014þNOTESþ\nþA0001þ\u0014þOne®Twoþ');
  expect(exhibits[0].foundationNotes).toBe('One\nTwo');
});

test('keeps the quotation marks of pasted cells', async () => {
  const { lines } = await importList('Ex.\tTitle\n1\t"Late" trucks\n2\tInvoice');
  expect(lines).toEqual(['PX-1 "Late" trucks', 'PX-2 Invoice']);
});

test('rejects a row that an unquoted comma has shifted', async () => {
  const { rejections } = await importList('Ex.,Title,Custodian\n1,Lease, signed,Lee\n2,Invoice,Lee');
  expect(rejections).toEqual([expect.stringContaining('2: This row has more cells than the header.')]);
});

test.each([
  ['an unmatched quotation mark', 'Ex.,Title\n1,"Lease\n2,Invoice', 'Row 2 has an unmatched quotation mark'],
  ['an empty file', '', 'This list is empty'],
  ['a header alone', 'Ex.,Title', 'This list is empty'],
  ['prose', 'Dear counsel\nPlease find the list enclosed', 'No exhibit list was found'],
  ['a PDF', '%PDF-1.7', 'A PDF can’t be imported'],
  ['a cut-off zip', 'PK\x03\x04abc', 'This file is damaged'],
  ['too many rows', `Ex.,Title\n${'1,Lease\n'.repeat(MAX_LIST_ROWS * 2)}`, 'more than 20,000 rows'],
])('refuses %s', async (_problem, content, expectedMessage) => {
  await expect(importList(content)).rejects.toThrow(expectedMessage);
});

test('refuses an oversized file without reading it', async () => {
  const file = { name: 'list.csv', byteSize: MAX_LIST_BYTES + 1, readBytes: jest.fn() };
  await expect(readExhibitList(file, ignoreProgress)).rejects.toThrow('over the limit of 25 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});
