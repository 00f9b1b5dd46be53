import fc from 'fast-check';
import { zipSync } from 'fflate';
import { FORMAT_VERSION } from '../../../src/types/caseData';
import { UserError } from '../../../src/utils/errors';
import { buildBackupArchive, buildBackupEntries } from '../../builders/backupArchive';
import { buildCaseWithFiles } from '../../builders/storedAttachments';
import { createTestDevice } from '../../standIns/testDevice';
import { copyDeviceContents, createDeviceWithCase, reviewArchive } from './backupTestSupport';

const { caseData, files } = buildCaseWithFiles([{ content: 'pay 100' }]);
const FILE_PATH = `files/${caseData.exhibits[0].attachment.storedName}`;
const ENTRIES = buildBackupEntries(caseData, files);
const ARCHIVE = buildBackupArchive(caseData, files);

function zipWithEntry(path, text) {
  return zipSync({ ...ENTRIES, [path]: Buffer.from(text) });
}

function zipWithoutEntry(removedPath) {
  return zipSync(Object.fromEntries(Object.entries(ENTRIES).filter(([path]) => path !== removedPath)));
}

/** Changes the uncompressed size that the central directory declares for `path`. */
function declareEntrySize(zipBytes, path, byteSize) {
  const buffer = Buffer.from(zipBytes);
  buffer.writeUInt32LE(byteSize, buffer.lastIndexOf(path) - 22);
  return buffer;
}

const ESCAPING_CASE = JSON.parse(JSON.stringify(caseData).replace('"storedName":"', '$&../'));

describe.each([
  ['a truncated archive', ARCHIVE.subarray(0, -40), 'only part of it was copied'],
  ['an empty file', '', 'isn’t a zip file'],
  ['a foreign zip', zipSync({ 'letter.txt': Buffer.from('Dear') }), 'isn’t a Casebound backup'],
  ['a foreign manifest', zipWithEntry('manifest.json', '{"name":"app"}'), 'isn’t a Casebound backup'],
  [
    'a newer format',
    zipSync(buildBackupEntries(caseData, files, { formatVersion: FORMAT_VERSION + 1 })),
    'newer version',
  ],
  ['an altered file', zipWithEntry(FILE_PATH, 'pay 900'), `“${FILE_PATH}” has changed`],
  [
    'altered records',
    zipWithEntry('case.json', JSON.stringify(caseData).replace('Smith', 'Smyth')),
    '“case.json” has changed',
  ],
  ['a removed file', zipWithoutEntry(FILE_PATH), `“${FILE_PATH}” is missing`],
  ['an added file', zipWithEntry('files/extra.pdf', 'x'), '“files/extra.pdf” isn’t part of the case'],
  ['a parent path', zipWithEntry('files/../../x', 'x'), '“files/../../x”, which points outside'],
  ['a Windows parent path', zipWithEntry('..\\x', 'x'), 'points outside the case'],
  ['an absolute path', zipWithEntry('/x', 'x'), 'points outside the case'],
  ['a record that names a parent path', buildBackupArchive(ESCAPING_CASE), '“case.json” can’t be read'],
  ['an entry past the size limit', declareEntrySize(ARCHIVE, FILE_PATH, 600e6), 'larger than 500 MB'],
  [
    'an entry that expands past its declared size',
    declareEntrySize(zipWithEntry(FILE_PATH, '0'.repeat(1e6)), FILE_PATH, 7),
    'is damaged',
  ],
])('%s', (_description, archiveBytes, expectedMessage) => {
  test('is refused by name', async () => {
    const { message } = await reviewArchive(createTestDevice(), archiveBytes).catch((error) => error);
    expect(message).toContain('“backup.zip”');
    expect(message).toContain(expectedMessage);
  });

  test('changes nothing', async () => {
    const device = await createDeviceWithCase({ caseData, files });
    const expectedContents = copyDeviceContents(device);
    await expect(reviewArchive(device, archiveBytes)).rejects.toThrow(UserError);
    expect(copyDeviceContents(device)).toEqual(expectedContents);
  });
});

test('a flipped bit is either refused or outside the case and its files', async () => {
  const { backup: expected } = await reviewArchive(createTestDevice(), ARCHIVE);
  const property = fc.asyncProperty(fc.nat(ARCHIVE.length - 1), fc.nat(7), async (byteIndex, bitIndex) => {
    const archiveBytes = Buffer.from(ARCHIVE);
    archiveBytes[byteIndex] ^= 1 << bitIndex;
    await reviewArchive(createTestDevice(), archiveBytes).then(
      ({ backup }) => expect([backup.caseData, backup.files]).toEqual([expected.caseData, expected.files]),
      (error) => expect(error).toBeInstanceOf(UserError),
    );
  });
  await fc.assert(property, { seed: 20270301, numRuns: 200 });
});
