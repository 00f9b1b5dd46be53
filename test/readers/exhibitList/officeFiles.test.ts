import { utils, write } from '@e965/xlsx';
import { DeletedTextRun, Document, Packer, Paragraph, Table, TableCell, TableRow, TextRun } from 'docx';
import { importList } from '../../builders/exhibitLists';

function buildWorkbook(rowsBySheet, { bookType = 'xlsx', merges = [] } = {}) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(
      workbook,
      { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) },
      name,
    );
  }
  return write(workbook, { type: 'buffer', bookType });
}

/** A cell is a string or the options of its one paragraph. */
function buildTable(rows) {
  const buildCell = (cell) =>
    new TableCell({ children: [new Paragraph(cell)], columnSpan: cell.columnSpan, rowSpan: cell.rowSpan });
  return new Table({ rows: rows.map((cells) => new TableRow({ children: cells.map(buildCell) })) });
}

function buildDocument(children) {
  const levels = [{ level: 0, format: 'decimal', text: 'DX-%1', start: 101 }];
  return Packer.toBuffer(
    new Document({ numbering: { config: [{ reference: 'exhibits', levels }] }, sections: [{ children }] }),
  );
}

test.each(['xlsx', 'xls'])('finds the exhibit sheet of an %s workbook', async (bookType) => {
  const sheets = {
    Cover: [['Smith v. Acme']],
    Witnesses: [
      ['No.', 'Name'],
      [1, 'Dana Lee'],
    ],
    List: [['Exhibit list'], [], ['Ex. No.', 'Description'], [1, 'Peña lease']],
  };
  expect((await importList(buildWorkbook(sheets, { bookType }))).lines).toEqual(['PX-1 Peña lease']);
});

test('reads a number as Excel displays it', async () => {
  const rows = [
    ['Title', 'Bates'],
    ['Lease', { t: 'n', v: 100, z: '"ABC"000000' }],
  ];
  expect((await importList(buildWorkbook({ rows }))).exhibits[0].batesStart).toBe('ABC000100');
});

test('reads a date cell by its value, whatever its format', async () => {
  const rows = [
    ['Title', 'Date'],
    ['Lease', { t: 'n', v: 44989, z: 'dd/mm/yy' }],
  ];
  expect((await importList(buildWorkbook({ rows }))).exhibits[0].date).toBe('2023-03-04');
});

test('applies a merged cell to each of its rows', async () => {
  const rows = [
    ['Ex.', 'Title', 'Confidentiality'],
    [1, 'Lease', 'AEO'],
    [2, 'Invoice'],
  ];
  const { exhibits } = await importList(buildWorkbook({ rows }, { merges: ['C2:C3'] }));
  expect(exhibits[1].confidentiality).toBe('attorneysEyesOnly');
});

test('joins the rows of one merged number', async () => {
  const rows = [
    ['Ex.', 'Title'],
    [1, 'Lease'],
    [null, 'Rider'],
  ];
  expect((await importList(buildWorkbook({ rows }, { merges: ['A2:A3'] }))).lines).toEqual([
    'PX-1 Lease; Rider',
  ]);
});

test('skips a section heading that is merged across a list with no numbers', async () => {
  const rows = [['Title', 'Bates', 'Custodian'], ['Contracts'], ['Lease', 'HM0001', 'Lee']];
  expect((await importList(buildWorkbook({ rows }, { merges: ['A2:C2'] }))).lines).toEqual(['PX-1 Lease']);
});

test('reads a Word table under its caption table', async () => {
  const document = await buildDocument([
    buildTable([['Smith, Plaintiff', ')', 'Case No. 23-4']]),
    new Paragraph('Exhibit list'),
    buildTable([['No.', 'Description'], [{ text: 'Contracts', columnSpan: 2 }], ['1', 'Lease & <rider>']]),
  ]);
  expect((await importList(document)).lines).toEqual(['PX-1 Lease & <rider>']);
});

test('reads Word’s automatic numbers', async () => {
  const numberCell = { numbering: { reference: 'exhibits', level: 0 } };
  const document = await buildDocument([
    buildTable([
      ['No.', 'Description'],
      [numberCell, 'Lease'],
      [numberCell, 'Invoice'],
    ]),
  ]);
  expect((await importList(document)).lines).toEqual(['DX-101 Lease', 'DX-102 Invoice']);
});

test('joins the Word tables of two parties', async () => {
  const document = await buildDocument([
    new Paragraph('Joint Exhibits'),
    buildTable([
      ['No.', 'Description'],
      ['1', 'Lease'],
    ]),
    new Paragraph('Defendant’s Exhibits'),
    buildTable([
      ['No.', 'Description'],
      ['1', 'Invoice'],
    ]),
  ]);
  expect((await importList(document)).lines).toEqual(['JX-1 Lease', 'DX-1 Invoice']);
});

test('applies a merged Word cell to each of its rows', async () => {
  const document = await buildDocument([
    buildTable([
      ['No.', 'Title', 'Custodian'],
      ['1', 'Lease', { text: 'Lee', rowSpan: 2 }],
      ['2', 'Invoice'],
    ]),
  ]);
  expect((await importList(document)).exhibits[1].custodian).toBe('Lee');
});

test('leaves out text that a tracked change deletes', async () => {
  const deletedRun = new DeletedTextRun({
    text: 'Draft ',
    id: 1,
    author: 'Lee',
    date: '2027-01-01T00:00:00Z',
  });
  const document = await buildDocument([
    buildTable([
      ['No.', 'Title'],
      ['1', { children: [deletedRun, new TextRun('Lease')] }],
    ]),
  ]);
  expect((await importList(document)).lines).toEqual(['PX-1 Lease']);
});

test('decodes the XML entities of a Word cell once', async () => {
  const table = buildTable([
    ['No.', 'Description'],
    ['1', '<R&D> &amp; notes'],
  ]);
  expect((await importList(await buildDocument([table]))).lines).toEqual(['PX-1 <R&D> &amp; notes']);
});

test('a table inside a Word cell does not end its row', async () => {
  const table = buildTable([['Description', 'No.']]);
  const cells = [buildTable([['Lease']]), new Paragraph('7')].map(
    (child) => new TableCell({ children: [child] }),
  );
  table.addChildElement(new TableRow({ children: cells }));
  expect((await importList(await buildDocument([table]))).lines).toEqual(['PX-7 Lease']);
});

test('refuses a Word document with no table', async () => {
  await expect(importList(await buildDocument([new Paragraph('Dear counsel')]))).rejects.toThrow(
    'has no table',
  );
});
