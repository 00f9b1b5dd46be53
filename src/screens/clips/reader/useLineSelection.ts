import { useCallback, useState } from 'react';
import { comparePositions, createCiteRange, getRangeStart, isSingleLine } from '../../../rules/cites/cites';
import type { CitePosition, CiteRange } from '../../../types/cite';

/** The first tap selects a line, the second completes the range in either direction, and a third starts over. */
function getNextSelection(selection: CiteRange | null, line: CitePosition): CiteRange {
  if (!selection || !isSingleLine(selection)) return createCiteRange(line, line);
  const anchor = getRangeStart(selection);
  return comparePositions(anchor, line) <= 0 ? createCiteRange(anchor, line) : createCiteRange(line, anchor);
}

export function useLineSelection() {
  const [selection, setSelection] = useState<CiteRange | null>(null);
  const selectLine = useCallback(
    (line: CitePosition) => setSelection((current) => getNextSelection(current, line)),
    [],
  );
  return { selection, selectLine, clearSelection: () => setSelection(null) };
}
