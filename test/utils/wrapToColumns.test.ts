import { wrapToColumns } from '../../src/utils/wrapToColumns';

test.each([
  ['', ['']],
  ['I signed', ['I signed']],
  ['I signed it in May', ['I signed', 'it in', 'May']],
  ['at ABC0001234567', ['at', 'ABC00012', '34567']],
])('wraps %j at eight columns', (text, rows) => {
  expect(wrapToColumns(text, 8)).toEqual(rows);
});
