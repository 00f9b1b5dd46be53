import { findCites, parseCiteRange } from '../../../src/rules/cites/citeParsing';
import { formatCite } from '../../../src/rules/cites/cites';

test.each([
  ['', '45:3', 'p.45:3'],
  ['', '45:3-45:20', 'p.45:3–20'],
  ['', '45:3-46:20', 'p.45:3–46:20'],
  ['Lee Dep.', '45:12 to 46:3', 'Lee Dep. 45:12–46:3'],
])('formats source %j and range %j as %s', (source, text, expected) => {
  expect(formatCite(source, parseCiteRange(text))).toBe(expected);
});

test.each(['', '45', '45:0', '46:2-45:3', '45:3 and more', '45:3, 46:1'])(
  '%j is not one valid cite',
  (text) => {
    expect(parseCiteRange(text)).toBeNull();
  },
);

test.each([
  ['Ask about p.45:3–20: "I signed it."', ['p.45:3–20']],
  ['See 45:3 to 46:2 and page 50, line 4.', ['45:3 to 46:2', 'page 50, line 4']],
  ['They met at 10:30 a.m. and left at 11:15:20.', []],
])('finds the cites in %j', (text, expected) => {
  expect(findCites(text).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});
