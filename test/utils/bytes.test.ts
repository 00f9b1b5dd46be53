import { iterateChunks } from '../../src/utils/bytes';

const PARTS = [10, 0, 300_000, 7, 2_000_000, 1].map((length, index) => new Uint8Array(length).fill(index));

test('the chunks hold every byte of the parts in order', () => {
  expect(Buffer.concat([...iterateChunks(PARTS)]).equals(Buffer.concat(PARTS))).toBe(true);
});

test('a large part is split', () => {
  const lengths = [...iterateChunks(PARTS)].map(({ length }) => length);
  expect(Math.max(...lengths)).toBeLessThan(512 * 1024);
});
