import '../../utils/polyfills';
import {
  AlignmentType,
  Document,
  Footer,
  Header,
  HeadingLevel,
  Packer,
  PageNumber,
  PageOrientation,
  Paragraph,
  Tab,
  TabStopType,
  TextRun,
  type IParagraphOptions,
  type IStylesOptions,
} from 'docx';
import { formatLegends } from '../../rules/papers/legends';
import type { Paper, PaperText } from '../../types/paper';
import type { ReportProgress } from '../../types/progress';
import { createBodyTable, createCaption, createParagraph, toTwips } from './docxParts';
import { createDocxRowWriter } from './docxRowWriter';
import { insertTableRows } from './officeFile';
import {
  BODY_FONT_SIZE,
  computePageLayout,
  MARGIN_FONT_SIZE,
  OFFICE_FONT_FAMILY,
  PAGE_MARGIN,
  type PageLayout,
} from './pageLayout';

const PARAGRAPH_SPACING = { after: toTwips(6) };

const PARAGRAPH_OPTIONS: Record<PaperText['paragraphs'][number]['style'], IParagraphOptions> = {
  heading: { heading: HeadingLevel.HEADING_1 },
  bullet: { bullet: { level: 0 }, spacing: PARAGRAPH_SPACING },
  plain: { spacing: PARAGRAPH_SPACING },
};

/** Font sizes are in half points. */
function createStyles({ tableFontSize }: PageLayout): IStylesOptions {
  const centered = { alignment: AlignmentType.CENTER, spacing: { after: toTwips(10) } };
  return {
    default: {
      document: { run: { font: OFFICE_FONT_FAMILY, size: 2 * BODY_FONT_SIZE } },
      title: {
        run: { bold: true, allCaps: true, size: 2 * BODY_FONT_SIZE },
        paragraph: { ...centered, spacing: { before: toTwips(14), after: toTwips(10) } },
      },
      heading1: {
        run: { bold: true, size: 2 * BODY_FONT_SIZE },
        paragraph: { keepNext: true, spacing: { before: toTwips(12), ...PARAGRAPH_SPACING } },
      },
    },
    paragraphStyles: [
      { id: 'Court', name: 'Court', run: { bold: true }, paragraph: centered },
      { id: 'Note', name: 'Note', run: { size: 20 }, paragraph: centered },
      { id: 'Legend', name: 'Legend', run: { bold: true, size: 2 * MARGIN_FONT_SIZE }, paragraph: centered },
      { id: 'PageFooter', name: 'Page Footer', run: { size: 2 * MARGIN_FONT_SIZE } },
      { id: 'TableText', name: 'Table Text', run: { size: 2 * tableFontSize } },
      {
        id: 'TableHeading',
        name: 'Column Heading',
        run: { bold: true, size: 2 * tableFontSize },
        paragraph: { keepNext: true },
      },
    ],
  };
}

function createFooter({ title }: Paper, { contentWidth }: PageLayout): Footer {
  const paragraph = createParagraph(title, {
    style: 'PageFooter',
    tabStops: [{ type: TabStopType.RIGHT, position: toTwips(contentWidth) }],
  });
  for (const child of [new Tab(), 'Page ', PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES]) {
    paragraph.addChildElement(new TextRun({ children: [child] }));
  }
  return new Footer({ children: [paragraph] });
}

export async function encodeDocxPaper(paper: Paper, reportProgress: ReportProgress): Promise<Uint8Array> {
  const layout = computePageLayout(paper);
  const { title, body, notes, legends } = paper;
  const margin = toTwips(PAGE_MARGIN);
  const bodyElements =
    body.kind === 'table'
      ? [createBodyTable(body, layout), new Paragraph({ style: 'TableText' })]
      : body.paragraphs.map(({ text, style }) => createParagraph(text, PARAGRAPH_OPTIONS[style]));

  const document = new Document({
    creator: 'Casebound',
    lastModifiedBy: 'Casebound',
    styles: createStyles(layout),
    sections: [
      {
        properties: {
          page: {
            // The library takes the portrait size and swaps it for landscape.
            size: {
              width: toTwips(Math.min(layout.pageWidth, layout.pageHeight)),
              height: toTwips(Math.max(layout.pageWidth, layout.pageHeight)),
              orientation: layout.isLandscape ? PageOrientation.LANDSCAPE : PageOrientation.PORTRAIT,
            },
            margin: { top: margin, right: margin, bottom: margin, left: margin },
          },
        },
        headers: {
          default: new Header({ children: [createParagraph(formatLegends(legends), { style: 'Legend' })] }),
        },
        footers: { default: createFooter(paper, layout) },
        children: [
          ...createCaption(paper, layout),
          createParagraph(title, { heading: HeadingLevel.TITLE }),
          ...notes.map((note) => createParagraph(note, { style: 'Note' })),
          ...bodyElements,
        ],
      },
    ],
  });
  await reportProgress(0, 1);
  const bytes = await Packer.pack(document, 'uint8array');
  if (body.kind !== 'table') return bytes;
  return insertTableRows(
    bytes,
    body,
    (readPart) => createDocxRowWriter(readPart, body.columns.length),
    reportProgress,
  );
}
