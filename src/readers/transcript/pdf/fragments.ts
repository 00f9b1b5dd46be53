/** The part of a pdf.js text item that layout needs. */
export interface PdfTextItem {
  str: string;
  /** The text matrix [a, b, c, d, x, y]. */
  transform: number[];
  width: number;
}

/** A piece of text, in points from the top left of the sheet as a reader would hold it. */
export interface Fragment {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

export interface SheetText {
  fragments: Fragment[];
  width: number;
}

const QUARTER_TURN = Math.PI / 2;
/** In quarter turns. A crooked scan is within it, and a diagonal watermark is not. */
const MAX_SKEW = 0.1;
const UNFINISHED_FILING_STAMP = /Page ?ID[ #:]*$/;

/** Returns the direction of the text in quarter turns, 0 to 3, or -1 when it is diagonal. */
function getDirection({ transform }: PdfTextItem): number {
  const turns = Math.atan2(transform[1] ?? 0, transform[0] ?? 1) / QUARTER_TURN;
  const wholeTurns = Math.round(turns);
  return Math.abs(turns - wholeTurns) > MAX_SKEW ? -1 : (wholeTurns + 4) % 4;
}

function countCharacters(items: readonly PdfTextItem[]): number {
  return items.reduce((count, item) => count + item.str.length, 0);
}

/** Keeps the text that runs in the sheet's main direction. `view` is the page box [x1, y1, x2, y2]. */
export function toSheetText(items: readonly PdfTextItem[], view: readonly number[]): SheetText {
  const itemsByDirection: PdfTextItem[][] = [[], [], [], []];
  for (const item of items) itemsByDirection[getDirection(item)]?.push(item);
  const characterCounts = itemsByDirection.map(countCharacters);
  const direction = characterCounts.indexOf(Math.max(...characterCounts));

  const cosine = Math.round(Math.cos(direction * QUARTER_TURN));
  const sine = Math.round(Math.sin(direction * QUARTER_TURN));
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = view;
  const sheetLeft = Math.min(x1 * cosine + y1 * sine, x2 * cosine + y2 * sine);
  const sheetTop = Math.min(x1 * sine - y1 * cosine, x2 * sine - y2 * cosine);

  const fragments: Fragment[] = [];
  let unfinishedStamp: Fragment | null = null;
  for (const { str, transform, width } of itemsByDirection[direction] ?? []) {
    // A stamp's PageID wraps onto the row of the page number, where the two could not be told apart.
    if (unfinishedStamp && /^[#: ]*\d+$/.test(str)) {
      unfinishedStamp.text += ` ${str}`;
      unfinishedStamp = null;
      continue;
    }
    const x = transform[4] ?? 0;
    const y = transform[5] ?? 0;
    const left = x * cosine + y * sine - sheetLeft;
    const baseline = x * sine - y * cosine - sheetTop;
    const fontSize = Math.hypot(transform[2] ?? 0, transform[3] ?? 0);
    const fragment = { text: str, left, right: left + width, baseline, fontSize };
    fragments.push(fragment);
    unfinishedStamp = str.includes('ID') && UNFINISHED_FILING_STAMP.test(str) ? fragment : null;
  }
  return { fragments, width: Math.abs((x2 - x1) * cosine + (y2 - y1) * sine) };
}
