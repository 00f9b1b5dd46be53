import { wrapText } from '../../src/utils/wrapText';

test.each([
  ['', ['']],
  ['I signed', ['I signed']],
  ['I signed it in May', ['I signed', 'it in', 'May']],
  ['at ABC0001234567', ['at', 'ABC00012', '34567']],
])('wraps %j at eight columns', (text, rows) => {
  expect(wrapText(text, 8)).toEqual(rows);
});
