import '../../utils/polyfills';
import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeExcelFile, { type Feature, type FileContent } from 'write-excel-file/universal-single-thread';
import {
  findElement,
  getSelfClosingTagMarkup,
  insertElementMarkupAccordingToOrderOfSiblings,
  replaceElement,
} from 'write-excel-file/utility';
import { formatLegends } from '../../rules/papers/legends';
import type { Paper, PaperTable } from '../../types/paper';
import type { ReportProgress } from '../../types/progress';
import { toSafeFileName } from '../../utils/fileNames';
import { insertTableRows } from './officeFile';
import { computePageLayout, OFFICE_FONT_FAMILY, type PageLayout } from './pageLayout';
import { createCaptionRows, createStyleSampleRow, getCharacterCapacity } from './xlsxRows';
import { createXlsxRowWriter } from './xlsxRowWriter';

const MAX_SHEET_NAME_LENGTH = 31;
const SHEET_FILE = 'xl/worksheets/sheet{id}.xml';

/** Adds what the library has no option for: Letter paper, fit to width, and a header row on every page. */
function createPrintSetup(
  sheetName: string,
  headerRowNumber: number,
  { isLandscape }: PageLayout,
): Feature<FileContent | string> {
  const sheetElements = [
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    getSelfClosingTagMarkup('pageMargins', {
      left: 1,
      right: 1,
      top: 1,
      bottom: 1,
      header: 0.5,
      footer: 0.5,
    }),
    getSelfClosingTagMarkup('pageSetup', {
      paperSize: 1,
      fitToHeight: 0,
      orientation: isLandscape ? 'landscape' : 'portrait',
    }),
  ];
  const headerRange = `'${sheetName}'!$${headerRowNumber}:$${headerRowNumber}`;
  const definedNames = `<definedNames><definedName name="_xlnm.Print_Titles" localSheetId="0">${headerRange}</definedName></definedNames>`;

  function addSheetElements(sheetXml: string): string {
    return sheetElements.reduce(
      (xml, element) => insertElementMarkupAccordingToOrderOfSiblings(xml, SHEET_FILE, 'worksheet', element),
      sheetXml,
    );
  }

  function addPrintTitles(workbookXml: string): string {
    const element = findElement(workbookXml, 'definedNames');
    if (!element) throw new Error('Expected a definedNames element in xl/workbook.xml.');
    return replaceElement(workbookXml, element, definedNames);
  }

  return {
    files: {
      transform: {
        [SHEET_FILE]: { transform: addSheetElements },
        'xl/workbook.xml': { transform: addPrintTitles },
      },
    },
  };
}

export async function encodeXlsxPaper(
  paper: Paper<PaperTable>,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const layout = computePageLayout(paper);
  const sheetName = toSafeFileName(paper.title.replace(/['&[\]]/g, ' '), MAX_SHEET_NAME_LENGTH);
  const captionRows = createCaptionRows(paper, layout);
  const workbook = writeExcelFile(
    [...captionRows, createStyleSampleRow()],
    {
      sheet: sheetName,
      showGridLines: false,
      columns: layout.columnWidths.map((width) => ({
        width: getCharacterCapacity(width, layout.tableFontSize),
      })),
      printedPageHeader: { center: formatLegends(paper.legends) },
      printedPageFooter: { left: '&A', right: 'Page &P of &N' },
    },
    {
      fontFamily: OFFICE_FONT_FAMILY,
      fontSize: layout.tableFontSize,
      features: [printedPageHeaderFooter, createPrintSetup(sheetName, captionRows.length + 1, layout)],
    },
  );
  const template = new Uint8Array(await workbook.toArrayBuffer());
  const headings = paper.body.columns.map(({ heading }) => heading);
  return insertTableRows(
    template,
    paper.body,
    (readPart) => createXlsxRowWriter(readPart, headings, layout),
    reportProgress,
  );
}
