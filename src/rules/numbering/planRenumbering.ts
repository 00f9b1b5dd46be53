import type { Exhibit } from '../../types/exhibit';
import type { FieldErrors } from '../../utils/errors';
import { groupItems } from '../../utils/groupItems';
import { compareText, isBlank } from '../../utils/text';
import { getBatesRange } from '../exhibits/bates';
import { getSeriesStyle, suggestExhibitNumber } from './exhibitNumbers';
import type { NumberedCase } from './numberIndex';
import type { NumberChange } from './renumberExhibits';
import { createSeriesNumber, listSeriesExhibits, parseFirstNumber } from './series';

export interface RenumberValues {
  sourcePrefix: string;
  /** The range of the source series to renumber. An empty bound is open. */
  fromNumber: string;
  toNumber: string;
  order: 'number' | 'keepGaps' | 'date' | 'bates';
  targetPrefix: string;
  /** Empty for the first free number. */
  startNumber: string;
}

interface RenumberPlan {
  /** In the new order, without the exhibits that keep their number. Empty while there are errors. */
  changes: NumberChange[];
  errors: FieldErrors;
}

const BATES_SORT_WIDTH = 16;
/** Sorts after every date and Bates prefix. */
const LAST_SORT_KEY = '\uffff';

function getSortKey(exhibit: Exhibit | undefined, order: RenumberValues['order']): string {
  if (order === 'date') return exhibit?.date ?? LAST_SORT_KEY;
  const range = order === 'bates' && exhibit && getBatesRange(exhibit);
  return range ? `${range.prefix} ${String(range.first).padStart(BATES_SORT_WIDTH, '0')}` : LAST_SORT_KEY;
}

/** Sub-exhibits move with their main number: 12, 12A and 12B become 7, 7A and 7B. */
export function planRenumbering(
  { exhibits, numberSeries }: NumberedCase,
  values: RenumberValues,
): RenumberPlan {
  const { sourcePrefix, targetPrefix, order } = values;
  const errors: FieldErrors = {};
  function parseField(name: 'fromNumber' | 'toNumber' | 'startNumber', prefix: string): number | null {
    if (isBlank(values[name])) return null;
    const seriesStyle = getSeriesStyle(numberSeries, prefix);
    const number = parseFirstNumber(values[name], seriesStyle);
    if (!number)
      errors[name] = seriesStyle.style === 'numbers' ? 'Use a whole number.' : 'Use letters, such as A.';
    return number;
  }
  const fromNumber = parseField('fromNumber', sourcePrefix);
  const toNumber = parseField('toNumber', sourcePrefix) ?? Infinity;
  const typedStartNumber = parseField('startNumber', targetPrefix);
  if (Object.keys(errors).length > 0) return { changes: [], errors };

  const isInRange = ({ prefix, number }: Exhibit) =>
    prefix === sourcePrefix && number >= (fromNumber ?? 1) && number <= toNumber;
  const keptExhibits = listSeriesExhibits(exhibits, targetPrefix).filter((exhibit) => !isInRange(exhibit));
  const defaultStartNumber =
    sourcePrefix === targetPrefix
      ? (fromNumber ?? getSeriesStyle(numberSeries, targetPrefix).firstNumber)
      : suggestExhibitNumber({ exhibits, numberSeries }, targetPrefix).number;
  const startNumber = typedStartNumber ?? defaultStartNumber;

  const movedExhibits = listSeriesExhibits(exhibits, sourcePrefix).filter(isInRange);
  const lowestNumber = movedExhibits[0]?.number ?? 1;
  const moves = [...groupItems(movedExhibits, ({ number }) => number).values()]
    .map((family) => ({ family, sortKey: getSortKey(family[0], order) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .flatMap(({ family }, index) =>
      family.map((exhibit) => {
        const number = startNumber + (order === 'keepGaps' ? exhibit.number - lowestNumber : index);
        return {
          exhibit,
          newNumber: createSeriesNumber(
            { prefix: targetPrefix, number, suffix: exhibit.suffix },
            numberSeries,
          ),
        };
      }),
    );

  const newNumbers = new Set(moves.map(({ newNumber }) => newNumber.number));
  const blockingExhibit = keptExhibits.find(({ number }) => newNumbers.has(number));
  if (blockingExhibit) {
    return {
      changes: [],
      errors: { startNumber: `The new numbers would reach ${blockingExhibit.label}, which is already used.` },
    };
  }
  const changes = moves
    .filter(({ exhibit, newNumber }) => exhibit.label !== newNumber.label)
    .map(({ exhibit, newNumber }) => ({ exhibitId: exhibit.id, newNumber }));
  return { changes, errors };
}
