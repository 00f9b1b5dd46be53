import { applyAttachments } from '../../../src/rules/attaching/applyAttachments';
import { createFileNameMatcher } from '../../../src/rules/attaching/fileNameMatching';
import { matchFiles } from '../../../src/rules/attaching/matchFiles';
import { planAttachments } from '../../../src/rules/attaching/planAttachments';
import { ignoreProgress } from '../../../src/utils/progress';
import { buildCase, buildEditContext, buildExhibit } from '../../builders/caseRecords';

const CASE = buildCase({
  exhibits: [
    { number: 1, batesStart: 'HM_000100' },
    { number: 2, batesStart: 'NYC-WTC_000200', attachment: { originalName: 'scan.pdf' } },
    { number: 3, title: 'Rate sheet.xlsx', formerLabels: ['PX-30'] },
    { number: 4, formerLabels: ['PX-5'] },
    { number: 5, formerLabels: ['PX-6'] },
    { number: 12 },
    { number: 12, suffix: 'A' },
    { prefix: 'DX', number: 1, batesStart: 'HM000500' },
    { prefix: 'DX', number: 2, batesStart: 'HM000500' },
  ].map(buildExhibit),
});
const matchFileName = createFileNameMatcher(CASE, 'PX');

function planFiles(names, options = {}) {
  const files = names.map((name) => ({ ...matchFileName(name), id: name, file: { name } }));
  return planAttachments(CASE.exhibits, files, {
    assignments: new Map(),
    replacesFiles: false,
    createsExhibits: false,
    ...options,
  });
}

function createExhibits(names) {
  const files = planFiles(names, { createsExhibits: true }).filesToStore.map((plannedFile) => ({
    ...plannedFile,
    attachment: { originalName: plannedFile.file.name },
  }));
  return applyAttachments(CASE, files, 'PX', buildEditContext()).exhibits.slice(CASE.exhibits.length);
}

test.each([
  ['PX-1.pdf', ['PX-1']],
  ['px_012_Lease.PDF', ['PX-12']],
  ['PX0012a.pdf', ['PX-12A']],
  ['Exhibit 12 - Lease.pdf', ['PX-12']],
  ['012.jpg', ['PX-12']],
  ['12. Lease.pdf', ['PX-12']],
  ['12-a_Lease.pdf', ['PX-12A']],
  ['2023-03-04 Email PX-3.pdf', ['PX-3']],
  ['PX-12 reply to PX-1.pdf', ['PX-12']],
  ['PX-001-2023 report.pdf', ['PX-1']],
  ['PX-1 - 3 photos.pdf', ['PX-1']],
  ['PX-30.pdf', ['PX-3']],
  ['HM000100.pdf', ['PX-1']],
  ['Lease hm-100-105.pdf', ['PX-1']],
  ['NYC-WTC_000200_CONF.pdf', ['PX-2']],
  ['DX-2 HM000500.pdf', ['DX-2']],
  ['Rate sheet.xlsx', ['PX-3']],
  ['HM000500.pdf', ['DX-1', 'DX-2']],
  ['PX-12 HM000100.pdf', ['PX-12', 'PX-1']],
  ['PX-1-3.pdf', ['PX-1', 'PX-3']],
  ['PX-120.pdf', []],
  ['PX-12-B.pdf', []],
  ['PX-12.1.pdf', []],
  ['12-3-2023 letter.pdf', []],
  ['1 March 2023 letter.pdf', []],
  ['Lee Dep. Ex. 12.pdf', []],
  ['HM0001000.pdf', []],
  ['IMG_0012.jpg', []],
])('%s could be %j', (fileName, expectedLabels) => {
  expect(matchFileName(fileName).candidates.map(({ label }) => label)).toEqual(expectedLabels);
});

test('names the exhibit that had a file’s number before a renumbering', () => {
  expect(matchFileName('PX-5.pdf').formerHolder.label).toBe('PX-4');
});

test.each(['DX/1.pdf', 'Trial/Defendant’s Exhibits/1.pdf'])(
  'takes the prefix of the zip entry %s from its directory',
  async (path) => {
    const [{ candidates }] = await matchFiles(CASE, [{ name: '1.pdf', path }], 'PX', ignoreProgress);
    expect(candidates).toMatchObject([{ label: 'DX-1' }]);
  },
);

test('attaches neither of two files that fit one exhibit', () => {
  expect(planFiles(['PX-1.pdf', 'PX-1 copy.pdf'], { createsExhibits: true }).filesToStore).toEqual([]);
});

test('lets the user’s choice settle two files that fit one exhibit', () => {
  const assignments = new Map([['PX-1 copy.pdf', CASE.exhibits[0].id]]);
  expect(planFiles(['PX-1.pdf', 'PX-1 copy.pdf'], { assignments }).filesToStore).toMatchObject([
    { id: 'PX-1 copy.pdf' },
  ]);
});

test.each([
  [false, 'keep'],
  [true, 'replace'],
])('with replacesFiles %s, an exhibit that has a file gets the action %s', (replacesFiles, action) => {
  expect(planFiles(['PX-2.pdf'], { replacesFiles }).matchedFiles).toMatchObject([{ action }]);
});

test('lists the exhibits that are left with no file', () => {
  const { exhibitsWithoutFile } = planFiles(['1.pdf', '3.pdf', '4.pdf', '5.pdf', '12.pdf', 'DX-1.pdf']);
  expect(exhibitsWithoutFile.map(({ label }) => label)).toEqual(['PX-12A', 'DX-2']);
});

test.each([
  ['PX-20 - Site_photo.jpg', { label: 'PX-20', title: 'Site photo' }],
  ['JX-4 Lease.pdf', { label: 'JX-4', title: 'Lease' }],
  ['2023 budget.pdf', { label: 'PX-13', title: '2023 budget' }],
  ['AC000700-05.pdf', { label: 'PX-13', batesStart: 'AC000700', batesEnd: 'AC000705' }],
])('makes a new exhibit of %s', (fileName, expectedFields) => {
  expect(createExhibits([fileName])).toMatchObject([expectedFields]);
});

test('numbers other new exhibits after those that bring a number', () => {
  expect(createExhibits(['Photo.jpg', 'PX-13.pdf']).map(({ label }) => label)).toEqual(['PX-14', 'PX-13']);
});
