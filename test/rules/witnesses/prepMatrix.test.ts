import { listMatrixCells, listMatrixColumns } from '../../../src/rules/witnesses/prepMatrix';
import { buildCase, buildClip, buildExhibit, buildIssue, buildWitness } from '../../builders/caseRecords';

const caseData = buildCase({
  issues: [buildIssue({ id: 'breach', code: 'Breach' }), buildIssue({ id: 'damages', code: 'Damages' })],
  exhibits: [
    buildExhibit({ id: 'both', issueIds: ['breach', 'damages'] }),
    buildExhibit({ id: 'uncoded', number: 2 }),
  ],
  clips: [buildClip({ id: 'clip', issueIds: ['breach'], witnessId: 'lee' })],
});

test.each([
  [{}, ['Breach 0 0', 'Damages 0 0']],
  [{ exhibitIds: ['both'], clipIds: ['clip'] }, ['Breach 1 1', 'Damages 1 0']],
  [{ exhibitIds: ['uncoded'] }, ['Breach 0 0', 'Damages 0 0', 'Other 1 0']],
])('counts exhibits and clips by issue for the links %j', (links, expectedCells) => {
  const witness = buildWitness({ id: 'lee', ...links });
  const cells = listMatrixCells(caseData, witness, listMatrixColumns(caseData, [witness]));
  expect(
    cells.map(({ issue, exhibitCount, clipCount }) => `${issue.code} ${exhibitCount} ${clipCount}`),
  ).toEqual(expectedCells);
});
