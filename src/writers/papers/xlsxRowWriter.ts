import { escapeXString, getCellAddress, sanitizeTextContent } from 'write-excel-file/utility';
import type { ReadPart, RowWriter } from './officeFile';
import type { PageLayout } from './pageLayout';
import { createSectionRow, createTableRows, getStyleSampleIndex, type SheetRow } from './xlsxRows';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
// Apple's viewers show no text that is stored in the cell itself.
const STRINGS_PATH = 'xl/sharedStrings.xml';

/** Replaces the last row of the template, its style sample, with the header row and the rows that are added. */
export function createXlsxRowWriter(readPart: ReadPart, headings: string[], layout: PageLayout): RowWriter {
  const sheetXml = readPart(SHEET_PATH);
  const stringsXml = readPart(STRINGS_PATH);
  const sampleStart = sheetXml.lastIndexOf('<row ');
  const sampleEnd = sheetXml.indexOf('</sheetData>');
  const styleIds = Array.from(sheetXml.slice(sampleStart, sampleEnd).matchAll(/ s="(\d+)"/g), ([, id]) => id);
  const lastColumnIndex = headings.length - 1;
  const fragments = { rows: [] as string[], strings: [] as string[], merges: [] as string[] };
  let rowIndex = sheetXml.slice(0, sampleStart).match(/<row /g)?.length ?? 0;
  let stringIndex = stringsXml.match(/<si>/g)?.length ?? 0;

  function addSheetRow({ kind, texts, height }: SheetRow) {
    let strings = '';
    const cells = texts.map((text, columnIndex) => {
      const attributes = `r="${getCellAddress(rowIndex, columnIndex)}" s="${styleIds[getStyleSampleIndex(kind, text)]}"`;
      if (text === '') return `<c ${attributes}/>`;
      strings += `<si><t xml:space="preserve">${sanitizeTextContent(escapeXString(text))}</t></si>`;
      return `<c ${attributes} t="s"><v>${stringIndex++}</v></c>`;
    });
    fragments.strings.push(strings);
    fragments.rows.push(`<row r="${rowIndex + 1}" ht="${height}" customHeight="1">${cells.join('')}</row>`);
    if (kind === 'section' && lastColumnIndex > 0) {
      const range = `${getCellAddress(rowIndex, 0)}:${getCellAddress(rowIndex, lastColumnIndex)}`;
      fragments.merges.push(`<mergeCell ref="${range}"/>`);
    }
    rowIndex += 1;
  }

  function getChangedParts() {
    const dimension = `<dimension ref="A1:${getCellAddress(rowIndex - 1, lastColumnIndex)}"`;
    return {
      [SHEET_PATH]: [
        sheetXml.slice(0, sampleStart).replace(/<dimension ref="[^"]*"/, dimension),
        ...fragments.rows,
        // The title spans all columns, so the template has this element whenever a section needs it.
        sheetXml.slice(sampleEnd).replace(/<mergeCells[^>]*>/, `<mergeCells>${fragments.merges.join('')}`),
      ],
      [STRINGS_PATH]: [stringsXml.replace('</sst>', ''), ...fragments.strings, '</sst>'],
    };
  }

  createTableRows('header', headings, layout).forEach(addSheetRow);
  return {
    addHeading: (heading) => addSheetRow(createSectionRow(heading, layout)),
    addRow: (texts) => createTableRows('body', texts, layout).forEach(addSheetRow),
    getChangedParts,
  };
}
