import { getTextAfterNumber, type Block } from '../lines/blocks';
import type { Row } from '../lines/rows';

export type Side = 'top' | 'bottom';

/** A number in a page's margin that could be its page number. */
export interface Label {
  value: number;
  /** `named` is "Page 12", `separate` stands alone or after a gap, and `attached` is "Lee - Direct 12". */
  kind: 'named' | 'separate' | 'attached';
  row: Row;
}

/** Each list starts with the label nearest to the lines. */
export type LabeledBlock = Block &
  Record<Side, Label[]> & {
    /** The index of the first row after the block above. */
    marginStartIndex: number;
  };

const MAX_MARGIN_ROW_COUNT = 10;

// "Case 1:16-cv-00571 Document 163-6 Filed 03/25/19 Page 5 of 201 PageID #: 1849"
const FILING_STAMP =
  /\bPage ?ID\b|\b(?:Filed|Entered)\b.{0,30}\d\/\d|\b(?:Case|Document|Doc|ECF|Exhibit)\b.*\d of \d/i;
const FILING_STAMP_FIELD =
  /\b(?:Case|Document|Doc|Entry|No|Filed|Page ?ID|(?:Page|Pg)(?=:| *\d+ +of)|of)[.:# ]{0,4}\d\S*/gi;
const WRAPPED_FILING_STAMP = /\b(?:Page ?ID[.:# ]*|Page \d+ of)$/i;

const OTHER_NUMBERS = new RegExp(
  [
    // The range on a condensed sheet: "3 (Pages 6 to 9)", "Page 3 (6 - 9)", "Pages 6..9"
    String.raw`(?:Page )?(?:\d{1,6} +)?\((?:Pages? +)?\d+ *(?:to|-|–) *\d+\)`,
    String.raw`\d{1,6} +\(Page +\d+\)`,
    String.raw`Pages?:? +\d+ *(?:to|-|–|\.\.) *(?:Page )?\d+`,
    // An exhibit, a volume, or a page of an appendix: "Exhibit 4", "Vol. 2", "JA 310"
    String.raw`\b(?:Exhibit|Ex|Volume|Vol|Day|No|Suite|Appendix|Appx?|[JS]?A|S?ER|R)\.? \d\S*`,
    // A state court's count of sheets: "5 of 120"
    String.raw`^\d+ of \d+$`,
    // The year of a date
    String.raw`\d, \d{4}\b`,
  ].join('|'),
  'gi',
);

const NAMED_NUMBER = /\b(?:Page|PAGE|page|Pg\.)(?: No\.)?:? *(\d{1,6})(?![\d:/-])( of \d)?/;
// "12", "0012", "- 12 -", "[12]", "II-12" with its volume, and "1 18" from a PDF with uneven spacing
const SEPARATE_NUMBER = /^(?:[-[] ?|[IVX]{1,5} ?- ?)?(\d{1,5}|\d\d?(?: \d\d?){1,3})(?: ?[-\]]|\.)?$/;
// "Lee - Direct 12", "12 Lee - Direct", and "3-12" on day 3. A leading zero after a word makes it a Bates number.
const ATTACHED_NUMBERS = [/ ([1-9]\d{0,4})$/, /^([1-9]\d{0,4}) /, /^\d\d? ?- ?(\d{1,4})$/];

function removeOtherNumbers(row: Row, previousRow: Row | undefined): string {
  let text = row.text.trimStart();
  if (previousRow && WRAPPED_FILING_STAMP.test(previousRow.text.slice(-20))) text = text.replace(/\d+/, '');
  if (FILING_STAMP.test(text)) text = text.replace(FILING_STAMP_FIELD, '  ');
  return text.replace(OTHER_NUMBERS, '  ');
}

export function findRowLabels(row: Row, rows: readonly Row[]): Label[] {
  if (!/\d/.test(row.text)) return [];
  const text = removeOtherNumbers(row, rows[row.index - 1]);
  const [, namedDigits, total] = NAMED_NUMBER.exec(text) ?? [];
  // "Page 5 of 20" more often counts the sheets of a filing than the reporter's pages.
  if (namedDigits) return [{ value: Number(namedDigits), kind: total ? 'attached' : 'named', row }];

  return text.split(/ {2,}/).flatMap((untrimmedCell): Label[] => {
    const cell = untrimmedCell.trim();
    const separateDigits = SEPARATE_NUMBER.exec(cell)?.[1];
    if (separateDigits) return [{ value: Number(separateDigits.replaceAll(' ', '')), kind: 'separate', row }];
    return ATTACHED_NUMBERS.flatMap((pattern) => {
      const digits = pattern.exec(cell)?.[1];
      return digits ? [{ value: Number(digits), kind: 'attached', row }] : [];
    });
  });
}

/** Some courts use line 1 as the header: "1      Proceedings      12". */
function findFirstLineLabels(row: Row): Label[] {
  const digits = / {3}(\d{1,5})$/.exec(getTextAfterNumber(row).slice(-8))?.[1];
  return digits ? [{ value: Number(digits), kind: 'attached', row }] : [];
}

/** Without a page break between two blocks, the same rows are the bottom of one and the top of the other. */
export function labelBlocks(blocks: readonly Block[], rows: readonly Row[]): LabeledBlock[] {
  return blocks.map((block, index) => {
    const { firstRow, lastRow } = block;
    const findLabels = (marginRows: Row[]) =>
      marginRows
        .slice(0, MAX_MARGIN_ROW_COUNT)
        .filter((row) => row.columnIndex === firstRow.columnIndex)
        .flatMap((row) => findRowLabels(row, rows))
        .filter((label) => label.value > 0);

    const marginStartIndex = (blocks[index - 1]?.lastRow.index ?? -1) + 1;
    if (firstRow.prefixPage) {
      return {
        ...block,
        marginStartIndex,
        top: [{ value: firstRow.prefixPage, kind: 'named', row: firstRow }],
        bottom: [],
      };
    }
    return {
      ...block,
      marginStartIndex,
      top: [
        ...findLabels(rows.slice(marginStartIndex, firstRow.index).reverse()),
        ...findFirstLineLabels(firstRow),
      ],
      bottom: findLabels(rows.slice(lastRow.index + 1, blocks[index + 1]?.firstRow.index)),
    };
  });
}
