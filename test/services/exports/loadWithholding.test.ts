import { loadWithholding } from '../../../src/services/exports/loadWithholding';
import { buildCase, buildExhibit } from '../../builders/caseRecords';
import { ignoreProgress } from '../../standIns/testDevice';

const buildConfidentialCase = () =>
  buildCase({ exhibits: [buildExhibit({ confidentiality: 'confidential' })] });
const loadResult = (caseData, includesConfidential) =>
  loadWithholding(caseData, { includesConfidential }, ignoreProgress);

test('filters an unchanged case once', async () => {
  const caseData = buildConfidentialCase();
  expect(await loadResult(caseData, false)).toBe(await loadResult(caseData, false));
});

test('does not reuse a result that includes confidential records', async () => {
  const caseData = buildConfidentialCase();
  await loadResult(caseData, true);
  expect((await loadResult(caseData, false)).filteredCase.caseData.exhibits).toEqual([]);
});
