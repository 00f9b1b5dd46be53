import { buildFileReport } from '../../../src/rules/exhibits/fileReport';
import { storeAttachment } from '../../../src/services/attachments/attachments';
import { verifyCaseFiles } from '../../../src/services/attachments/fileChecks';
import { CancelledError } from '../../../src/utils/errors';
import { buildCase, buildExhibit } from '../../builders/caseRecords';
import { createPickedFile } from '../../standIns/memoryFiles';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';

const CASE_ID = 'case-1';

let device, attachment, caseData;

beforeEach(async () => {
  device = createTestDevice();
  attachment = await storeAttachment(device, CASE_ID, createPickedFile('a.gif', 'GIF89a'));
  caseData = buildCase({ details: { id: CASE_ID }, exhibits: [buildExhibit({ attachment })] });
});

async function listFailureMessages() {
  const { failures } = buildFileReport(caseData, await verifyCaseFiles(device, caseData, ignoreProgress));
  return failures.map(({ title, messages }) => `${title}: ${messages}`);
}

test('counts an intact exhibit once, although it has two files', async () => {
  const report = buildFileReport(caseData, await verifyCaseFiles(device, caseData, ignoreProgress));
  expect(report).toMatchObject({ intactExhibitCount: 1, failures: [] });
});

test('reports a missing original', async () => {
  await device.files.deleteFile(CASE_ID, attachment.storedName);
  expect(await listFailureMessages()).toEqual(['Contract: The file is missing from this device.']);
});

test('reports a missing rendition', async () => {
  await device.files.deleteFile(CASE_ID, attachment.rendition.storedName);
  expect(await listFailureMessages()).toEqual(['Contract: The file is missing from this device.']);
});

test('reports changed bytes of the same size', async () => {
  await device.files.writeFile(CASE_ID, attachment.storedName, Buffer.from('GIF87a'));
  expect(await listFailureMessages()).toEqual(['Contract: The file has changed since it was added.']);
});

test('reports a read error', async () => {
  device.files.readFile = () => Promise.reject(new Error('EIO'));
  expect(await listFailureMessages()).toEqual(['Contract: The file could not be read.']);
});

test('reports a missing transcript file', async () => {
  caseData.transcripts = [{ id: 'transcript-1', name: 'Lee Dep.', textFile: { storedName: 'lee.json' } }];
  expect(await listFailureMessages()).toEqual(['Lee Dep.: The file is missing from this device.']);
});

test('does not count an unchecked file as intact', () => {
  expect(buildFileReport(caseData, new Map())).toMatchObject({ intactExhibitCount: 0, failures: [] });
});

test('lists only active exhibits as having no file', () => {
  const exhibits = [buildExhibit({ number: 1, status: 'withdrawn' }), buildExhibit({ number: 2 })];
  expect(buildFileReport(buildCase({ exhibits }), new Map()).withoutFile).toMatchObject([
    { exhibitLabel: 'PX-2' },
  ]);
});

test('stops on Cancel', async () => {
  const cancelTask = () => Promise.reject(new CancelledError());
  await expect(verifyCaseFiles(device, caseData, cancelTask)).rejects.toThrow(CancelledError);
});
