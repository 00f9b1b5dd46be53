import { getIssueCoverage } from '../../../src/rules/readiness/coverage';
import { buildClip, buildExhibit, buildIssue } from '../../builders/caseRecords';

const issue = buildIssue();
const issueIds = [issue.id];

test.each([
  ['nothing linked', [buildExhibit()], [], { exhibitCount: 0, clipCount: 0, hasGap: true }],
  ['an active exhibit', [buildExhibit({ issueIds })], [], { exhibitCount: 1, hasGap: false }],
  ['a clip', [], [buildClip({ issueIds })], { clipCount: 1, hasGap: false }],
  [
    'only an excluded exhibit',
    [buildExhibit({ issueIds, status: 'excluded' })],
    [],
    { exhibitCount: 1, inactiveExhibitCount: 1, hasGap: true },
  ],
])('covers an issue with %s', (_name, exhibits, clips, expected) => {
  expect(getIssueCoverage({ issues: [issue], exhibits, clips })).toMatchObject([expected]);
});
