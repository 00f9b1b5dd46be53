import { MAX_READ_BYTE_COUNT, readWholeFile } from '../../src/readers/pickedFile';
import { ignoreProgress } from '../../src/utils/progress';
import { createPickedFile } from '../standIns/memoryFiles';

const CONTENT = Buffer.alloc(2.5 * MAX_READ_BYTE_COUNT, 'exhibit');
const FILE = createPickedFile('scan.pdf', CONTENT);

test('joins the chunks of a large file', async () => {
  expect(Buffer.compare(await readWholeFile(FILE, ignoreProgress), CONTENT)).toBe(0);
});

test('rejects a file that is shorter than its stated size', async () => {
  const truncatedFile = { ...FILE, byteSize: CONTENT.length + 1 };
  await expect(readWholeFile(truncatedFile, ignoreProgress)).rejects.toThrow('ends at byte');
});
