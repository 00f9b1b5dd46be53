import { decodeCase } from '../../src/readers/backupRecords';
import { ignoreProgress } from '../../src/utils/progress';
import { encodeCase } from '../../src/writers/backup';
import { buildCase, buildWitness } from '../builders/caseRecords';

const CASE = buildCase({
  witnesses: [buildWitness({ name: 'Inés\n{"id":1},\n]' }), buildWitness({ name: 'Dana Lee' })],
});

const decodeText = (text) => decodeCase(Buffer.from(text), ignoreProgress);
const encodeText = async () => Buffer.from(await encodeCase(CASE, ignoreProgress)).toString();

test('the written records are standard JSON', async () => {
  expect(JSON.parse(await encodeText())).toEqual(CASE);
});

test.each([
  ['one record on each line', encodeText],
  ['a single line', () => JSON.stringify(CASE)],
  ['lines that end in CRLF', async () => (await encodeText()).replaceAll('\n', '\r\n')],
  ['unindented lines', () => JSON.stringify(CASE, null, 1).replace(/^ +/gm, '')],
  ['JSON with no deletedExhibits', () => JSON.stringify({ ...CASE, deletedExhibits: undefined })],
  ['indented lines', () => JSON.stringify(CASE, null, 2)],
])('reads a case written as %s', async (_description, createText) => {
  expect(await decodeText(await createText())).toEqual(CASE);
});

test.each([
  ['a record that is not JSON', '"Dana Lee"', '"Dana Lee'],
  ['a record with an invalid field', '"Dana Lee"', '7'],
  ['a missing collection', '"witnesses"', '"people"'],
  ['no comma between two records', '},\n{', '}\n{'],
])('refuses %s', async (_description, originalText, damagedText) => {
  expect(await decodeText((await encodeText()).replace(originalText, damagedText))).toBeNull();
});
