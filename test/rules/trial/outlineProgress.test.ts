import { parseOutlineLines } from '../../../src/rules/trial/outlineLines';
import {
  findNextLine,
  findPositionIndex,
  getTickKeys,
  matchesLine,
  toggleOutlineTick,
} from '../../../src/rules/trial/outlineProgress';
import { buildCase, buildStep } from '../../builders/caseRecords';

const parseLines = (outline) => parseOutlineLines(outline.replaceAll('|', '\n'), ['Breach', 'Damages']);
const baseCase = buildCase({ steps: [buildStep({ witnessId: 'lee' }), buildStep({ witnessId: 'lee' })] });

function toggleLines(outline, indexes) {
  const lines = parseLines(outline);
  return indexes.reduce((caseData, index) => toggleOutlineTick(caseData, 'lee', lines[index]), baseCase);
}

const readTickKeys = ({ steps }) => getTickKeys(steps, 'lee');

test.each([
  ['a line is inserted above', 'A|B|C', 1, 'N|A|B|C', [2]],
  ['the line is moved', 'A|B|C', 1, 'B|C|A', [0]],
  ['the line is deleted', 'A|B|C', 1, 'A|C', []],
  ['the line is reworded', 'A|B|C', 1, 'A|B?|C', []],
  ['the questions are renumbered', '1. A|2. B', 1, '1. A|2. N|3. B', [2]],
  ['bullets and blank lines change', '• A|• B', 1, 'A||  - B', [1]],
  ['a copy is added in an earlier section', 'Breach|A|Damages|B', 3, 'Breach|B|A|Damages|B', [4]],
  ['the line also stands under another issue', 'Breach|B|Damages|B', 3, 'N|Breach|B|Damages|B', [4]],
  ['the ticked one of two copies is deleted', 'Breach|B|Damages|B', 1, 'Breach|Damages|B', []],
  ['a copy is inserted directly above', 'A|B|C', 1, 'A|B|B|C', []],
  ['one of two adjacent copies is ticked', 'A|B|B', 2, 'A|B|B|C', [2]],
])(
  'a tick stays on its own line when %s',
  (_description, outline, tickedIndex, editedOutline, expectedIndexes) => {
    const tickKeys = readTickKeys(toggleLines(outline, [tickedIndex]));
    const tickedIndexes = parseLines(editedOutline).flatMap((line, index) =>
      matchesLine(tickKeys, line) ? index : [],
    );
    expect(tickedIndexes).toEqual(expectedIndexes);
  },
);

test('a second toggle clears the tick', () => {
  expect(readTickKeys(toggleLines('A|B', [1, 1]))).toEqual([]);
});

test('a later step of the same witness has the same ticks', () => {
  const ticked = toggleLines('A|B', [0]);
  expect(readTickKeys({ steps: ticked.steps.slice(1) })).toEqual(parseLines('A|B')[0].keys);
});

test('a step stores no outline text', () => {
  expect(JSON.stringify(toggleLines('Secret margin', [0]).steps)).not.toContain('Secret');
});

test('the next line follows the latest tick and skips headings', () => {
  const outline = 'Breach|A|B|Damages|C';
  expect(findNextLine(parseLines(outline), readTickKeys(toggleLines(outline, [2]))).text).toBe('C');
});

test('the position follows its line through an edit', () => {
  const positionKeys = parseLines('A|B|C')[2].keys;
  expect(findPositionIndex(parseLines('N|A|B|M|C'), positionKeys, [])).toBe(4);
});
