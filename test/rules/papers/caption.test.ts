import { formatCaption } from '../../../src/rules/papers/caption';
import { formatExportFileName } from '../../../src/rules/papers/exportFileName';
import { buildCase } from '../../builders/caseRecords';

const formatDetails = (details) => formatCaption(buildCase({ details }).details);

test.each([
  ['', []],
  ['D. Or.', ['D. OR.']],
  ['U.S. District Court, District of Oregon', ['U.S. DISTRICT COURT', 'DISTRICT OF OREGON']],
  ['Circuit Court for the County of Lane', ['CIRCUIT COURT', 'FOR THE COUNTY OF LANE']],
])('the court %j', (court, expectedLines) => {
  expect(formatDetails({ court }).courtLines).toEqual(expectedLines);
});

test.each([
  [{ docketNumber: '24-cv-1', judge: 'Ann Roe' }, ['Case No. 24-cv-1', 'Judge Ann Roe']],
  [{ docketNumber: 'Index No. 5', judge: 'Hon. Ann Roe' }, ['Index No. 5', 'Hon. Ann Roe']],
])('the docket lines of %j', (details, expectedLines) => {
  expect(formatDetails(details).docketLines).toEqual(expectedLines);
});

test.each([
  ['Smith, Inc.', 'Plaintiff,'],
  ['Smith, et al.', 'Plaintiffs,'],
  ['Smith and Sons', 'Plaintiff(s),'],
])('the role under %j', (plaintiffs, expectedRole) => {
  expect(formatDetails({ plaintiffs, defendants: 'Acme' }).partyLines[1].text).toBe(expectedRole);
});

test('the case name replaces missing parties', () => {
  expect(formatDetails({ plaintiffs: 'Smith' }).partyLines).toMatchObject([{ text: 'Smith v. Acme' }]);
});

test('a file name of long multi-byte parts fits in 255 bytes', () => {
  const legends = ['Attorney Work Product', "Attorneys' Eyes Only"];
  const fileName = formatExportFileName(
    '王'.repeat(90),
    `Witness Outline: ${'伟'.repeat(90)}`,
    legends,
    'docx',
  );
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
