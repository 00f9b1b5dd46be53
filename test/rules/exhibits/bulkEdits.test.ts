import {
  addIssues,
  linkExhibitsToWitness,
  removeIssues,
  updateExhibits,
} from '../../../src/rules/exhibits/bulkEdits';
import {
  buildCase,
  buildEditContext,
  buildExhibit,
  buildIssue,
  buildWitness,
} from '../../builders/caseRecords';

const CASE = buildCase({
  issues: [buildIssue({ id: 'breach' }), buildIssue({ id: 'damages', code: 'Damages' })],
  exhibits: [1, 2, 3].map((number) => buildExhibit({ id: `px${number}`, number, issueIds: ['breach'] })),
  witnesses: [buildWitness({ id: 'lee', exhibitIds: ['px3'] })],
});
const updateFirstExhibit = (getChanges) => updateExhibits(CASE, ['px1'], getChanges, buildEditContext());

test('logs a ruling set in bulk in the record', () => {
  expect(updateFirstExhibit(() => ({ status: 'admitted' })).recordEntries).toMatchObject([
    { exhibitId: 'px1', kind: 'admitted' },
  ]);
});

test('adds issues to those that an exhibit has', () => {
  expect(updateFirstExhibit(addIssues(['damages', 'breach'])).exhibits[0].issueIds).toEqual([
    'breach',
    'damages',
  ]);
});

test('removes issues from the selected exhibits only', () => {
  expect(updateFirstExhibit(removeIssues(['breach'])).exhibits.map(({ issueIds }) => issueIds)).toEqual([
    [],
    ['breach'],
    ['breach'],
  ]);
});

test('returns the same case when nothing changes', () => {
  expect(updateFirstExhibit(() => ({ status: 'draft' }))).toBe(CASE);
});

test('links exhibits in number order after a witness’s own', () => {
  expect(linkExhibitsToWitness(CASE, ['px3', 'px2', 'px1'], 'lee').witnesses[0].exhibitIds).toEqual([
    'px3',
    'px1',
    'px2',
  ]);
});
