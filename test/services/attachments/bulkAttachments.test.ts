import { zipSync } from 'fflate';
import { expandZips, storeAttachments } from '../../../src/services/attachments/bulkAttachments';
import { CancelledError } from '../../../src/utils/errors';
import { JPEG_BYTES } from '../../builders/attachmentFiles';
import { createPickedFile } from '../../standIns/memoryFiles';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';

const buildJob = (name, content = JPEG_BYTES) => ({
  file: createPickedFile(name, content),
  exhibitId: name,
  number: null,
});

test('lists a zip’s entries with the loose files, in natural order', async () => {
  const zip = createPickedFile('photos.zip', zipSync({ 'site/Photo 10.jpg': JPEG_BYTES }));
  const { files } = await expandZips([zip, createPickedFile('Photo 2.jpg', JPEG_BYTES)], ignoreProgress);
  expect(files.map(({ name }) => name)).toEqual(['Photo 2.jpg', 'Photo 10.jpg']);
});

test('reports a damaged zip and keeps the other files', async () => {
  const pickedFiles = [createPickedFile('cut.zip', 'PK'), createPickedFile('1.jpg', JPEG_BYTES)];
  expect(await expandZips(pickedFiles, ignoreProgress)).toMatchObject({
    files: [{ name: '1.jpg' }],
    failures: [expect.stringContaining('cut.zip')],
  });
});

test('stores the files after a damaged one', async () => {
  const jobs = [buildJob('1.jpg', 'junk'), buildJob('2.jpg')];
  expect(await storeAttachments(createTestDevice(), 'case', jobs, ignoreProgress)).toMatchObject({
    storedFiles: [{ exhibitId: '2.jpg' }],
    failures: [expect.stringContaining('1.jpg is damaged')],
  });
});

test('keeps the files stored before Cancel', async () => {
  async function cancelAtSecondFile(completedCount) {
    if (completedCount === 1) throw new CancelledError();
  }
  const jobs = [buildJob('1.jpg'), buildJob('2.jpg')];
  expect(await storeAttachments(createTestDevice(), 'case', jobs, cancelAtSecondFile)).toMatchObject({
    storedFiles: [{ exhibitId: '1.jpg' }],
    isCancelled: true,
  });
});

test('reads a file only after the previous one is written', async () => {
  const device = createTestDevice();
  const storedCountsAtRead = [];
  async function readBytes() {
    storedCountsAtRead.push((await device.files.listFileNames('case')).length);
    return JPEG_BYTES;
  }
  const jobs = ['1.jpg', '2.jpg', '3.jpg'].map((name) => ({ file: { name, byteSize: 1, readBytes } }));
  await storeAttachments(device, 'case', jobs, ignoreProgress);
  expect(storedCountsAtRead).toEqual([0, 1, 2]);
});
