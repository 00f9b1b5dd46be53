import { toSafeFileName } from '../../src/utils/fileNames';

test.each([
  ['Nguyễn v. Łukasz', 'Nguyễn v. Łukasz'],
  ['A/B: "C" <D>?', 'A B C D'],
  ['../../notes', 'notes'],
  ['Acme, Inc.', 'Acme, Inc'],
  ['50% of #1\n', '50 of 1'],
  ['CON', 'CON file'],
  ['???', 'Untitled'],
  ['😀'.repeat(61), '😀'.repeat(60)],
])('toSafeFileName(%j)', (text, expectedName) => {
  expect(toSafeFileName(text)).toBe(expectedName);
});
