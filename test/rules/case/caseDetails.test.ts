import { saveCaseDetails, toCaseFormValues } from '../../../src/rules/case/caseDetails';
import { buildCase, buildClip, buildEvent, buildExhibit, buildIssue } from '../../builders/caseRecords';

const saveChanges = (caseData, changes) =>
  saveCaseDetails(caseData, { ...toCaseFormValues(caseData), ...changes });

test.each([
  [{ name: '  ' }, 'Name is required.'],
  [{ issues: [buildIssue({ code: 'x'.repeat(41) })] }, 'up to 40 characters'],
  [{ issues: [buildIssue(), buildIssue({ code: ' breach ' })] }, 'Issue code already used.'],
  [{ issues: [buildIssue({ code: '', label: 'Late delivery' })] }, 'Issue code is required.'],
])('rejects %j', (changes, expectedMessage) => {
  expect(() => saveChanges(buildCase(), changes)).toThrow(expectedMessage);
});

test('ignores a new issue row that was left empty', () => {
  expect(saveChanges(buildCase(), { issues: [buildIssue({ code: '' })] }).issues).toEqual([]);
});

test('removing an issue removes it from every item', () => {
  const issue = buildIssue();
  const issueIds = [issue.id];
  const caseData = buildCase({
    issues: [issue],
    exhibits: [buildExhibit({ issueIds })],
    clips: [buildClip({ issueIds })],
    events: [buildEvent({ issueIds })],
  });
  expect(JSON.stringify(saveChanges(caseData, { issues: [] }))).not.toContain(`"${issue.id}"`);
});
