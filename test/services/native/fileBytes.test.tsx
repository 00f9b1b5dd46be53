import { File, FileMode, Paths } from 'expo-file-system';
import { appendFileBytes, readFileBytes } from '../../../src/services/native/fileBytes';

const BYTES = new Uint8Array([1, 2, 3, 4]);

function createFile(bytes = new Uint8Array()) {
  const file = new File(Paths.cache, 'a.bin');
  file.write(bytes);
  return file;
}

test('a file of several chunks is read back as written', () => {
  const bytes = new Uint8Array(2_500_000).map((_byte, index) => index % 251);
  const file = createFile();
  appendFileBytes(file, bytes);
  expect(Buffer.compare(readFileBytes(file), bytes)).toBe(0);
});

test('a view appends only its own bytes', () => {
  const file = createFile(BYTES);
  appendFileBytes(file, BYTES.subarray(1, 3));
  expect([...readFileBytes(file)]).toEqual([1, 2, 3, 4, 2, 3]);
});

test.each([
  [1, 3, [2, 3]],
  [2, 99, [3, 4]],
  [9, 99, []],
])('the range from %i to %i holds %j', (start, end, expectedBytes) => {
  expect([...readFileBytes(createFile(BYTES), start, end)]).toEqual(expectedBytes);
});

test('a failed write throws after closing its handle', () => {
  const file = createFile();
  const readOnlyHandle = file.open(FileMode.ReadOnly);
  jest.spyOn(file, 'open').mockReturnValue(readOnlyHandle);
  expect(() => appendFileBytes(file, BYTES)).toThrow('read-only');
  expect(readOnlyHandle.offset).toBeNull();
});
