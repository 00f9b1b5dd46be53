import { PDF, PdfArray, PdfDict, PdfName, PdfNumber, PdfStream } from '@libpdf/core';
import { getLineText, readContent, readPageNumbers } from './support';

const FONT = { font: 'Courier', size: 10 };
const LINE_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

async function buildPdf(drawSheet, protection) {
  const pdf = PDF.create();
  for (const page of [7, 8]) drawSheet(pdf.addPage({ size: 'letter' }), page, pdf);
  if (protection) pdf.setProtection(protection);
  return pdf.save();
}

function drawLines(sheet, page, numberOffset = 0) {
  for (const line of LINE_NUMBERS)
    sheet.drawText(`${line}`, { ...FONT, x: 60, y: 700 - line * 24 + numberOffset });
  for (const line of LINE_NUMBERS)
    sheet.drawText(`Text of p${page}l${line}.`, { ...FONT, x: 100, y: 700 - line * 24 });
}

function drawPage(sheet, page, numberOffset) {
  sheet.drawText(`${page}`, { ...FONT, x: 540, y: 740 });
  drawLines(sheet, page, numberOffset);
}

test.each([-7, 7])('line numbers set %i points off their text stay with it', async (offset) => {
  const result = await readContent(await buildPdf((sheet, page) => drawPage(sheet, page, offset)));
  expect(getLineText(result, 8, 5)).toBe('Text of p8l5.');
});

test('a diagonal watermark stays out of the testimony', async () => {
  const pdf = await buildPdf((sheet, page) => {
    drawPage(sheet, page);
    sheet.drawText('ROUGH DRAFT', { ...FONT, x: 300, y: 580, rotate: { angle: 45 } });
  });
  expect(getLineText(await readContent(pdf), 8, 5)).toBe('Text of p8l5.');
});

test('a page printed sideways is read upright', async () => {
  const pdf = await buildPdf((sheet, page) => {
    const rows = [`Page ${page}`, ...LINE_NUMBERS.map((line) => `${line}   Text of p${page}l${line}.`)];
    rows.forEach((row, index) =>
      sheet.drawText(row, { ...FONT, x: 60 + index * 24, y: 80, rotate: { angle: 90 } }),
    );
  });
  expect(getLineText(await readContent(pdf), 8, 5)).toBe('Text of p8l5.');
});

test('a full line is parted from the next column of a condensed sheet', async () => {
  const fullLine = 'This line runs all the way to the gutter';
  const pdf = await buildPdf((sheet, page) => {
    sheet.drawText(`Page ${page * 2}`.padEnd(60) + `Page ${page * 2 + 1}`, { ...FONT, x: 90, y: 720 });
    for (const line of LINE_NUMBERS) {
      const leftRow = `${String(line).padEnd(2)}  ${line === 5 ? fullLine : 'Short.'}`;
      sheet.drawText(`${leftRow.padEnd(45)}${line}   Right.`, { ...FONT, x: 40, y: 700 - line * 24 });
    }
  });
  const result = await readContent(pdf);
  expect([getLineText(result, 14, 5), getLineText(result, 15, 5)]).toEqual([fullLine, 'Right.']);
});

function drawPageWithWatermarkNumber(sheet, page, pdf) {
  drawLines(sheet, page);
  const box = new PdfArray([0, 0, 612, 792].map((value) => PdfNumber.of(value)));
  const font = PdfDict.of({
    Type: PdfName.of('Font'),
    Subtype: PdfName.of('Type1'),
    BaseFont: PdfName.of('Courier'),
  });
  const appearance = PdfStream.fromDict(
    { Subtype: PdfName.of('Form'), BBox: box, Resources: PdfDict.of({ Font: PdfDict.of({ F1: font }) }) },
    new Uint8Array(Buffer.from(`BT /F1 10 Tf 540 740 Td (${page}) Tj ET`)),
  );
  const watermark = PdfDict.of({
    Subtype: PdfName.of('Watermark'),
    Rect: box,
    AP: PdfDict.of({ N: pdf.register(appearance) }),
  });
  sheet.dict.set('Annots', new PdfArray([pdf.register(watermark)]));
}

test.each([
  ['an open PDF', undefined],
  ['a PDF locked against editing', { ownerPassword: 'owner' }],
])('page numbers in the Watermark annotations of %s are read', async (_name, protection) => {
  expect(await readPageNumbers(await buildPdf(drawPageWithWatermarkNumber, protection))).toEqual([7, 8]);
});

test('a scan whose only text is a filing stamp is refused', async () => {
  const pdf = await buildPdf((sheet) => sheet.drawText('Case 1:26-cv-1 Filed 06/01/26', { x: 80, y: 770 }));
  await expect(readContent(pdf)).rejects.toThrow('scan with no text');
});

test('a PDF that needs a password is refused', async () => {
  const pdf = await buildPdf((sheet, page) => drawPage(sheet, page), { userPassword: 'secret' });
  await expect(readContent(pdf)).rejects.toThrow('needs a password');
});

test('a truncated PDF is refused', async () => {
  await expect(readContent('%PDF-1.7\n1 0 obj')).rejects.toThrow('damaged');
});
