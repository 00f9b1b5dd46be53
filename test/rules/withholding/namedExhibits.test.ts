import fc from 'fast-check';
import { createExhibitFormValues, saveExhibitForm } from '../../../src/rules/exhibits/exhibitForm';
import { isConfidential } from '../../../src/rules/confidentiality';
import { createNamedExhibitFinder } from '../../../src/rules/withholding/namedExhibits';
import { buildCase, buildEditContext, buildExhibit } from '../../builders/caseRecords';

const createFinder = (caseData) =>
  createNamedExhibitFinder(caseData, caseData.exhibits.filter(isConfidential));

const BATES = { batesStart: 'ABC0050', batesEnd: 'ABC0100' };
const DATED_BATES = { batesStart: 'ABC-2024-000100-CONF', batesEnd: 'ABC-2024-000110-CONF' };
const BARE_BATES = { batesStart: '000100', batesEnd: '000130' };
const TITLE = { title: 'Résumé of Dana Lee' };

function isNamed(text, exhibitFields) {
  const exhibits = [
    buildExhibit({ confidentiality: 'confidential', ...exhibitFields }),
    buildExhibit({ number: 12 }),
  ];
  return createFinder(buildCase({ exhibits }))(text) !== undefined;
}

test.each([
  ['See PX-1.', {}],
  ['see px 001', {}],
  ['Exhibit 1', {}],
  ['PXs 12 and 1', {}],
  ['PX Nos. 12, 1', {}],
  ['the total at PX-1.2', {}],
  ['PX-12 and 1', {}],
  ['PX-3–5', { number: 4 }],
  ['Was PX-40', { formerLabels: ['PX-40'] }],
  ['Was DX-7', { formerLabels: ['DX-7'] }],
  ['ABC0050', BATES],
  ['(abc_75)', BATES],
  ['ABC 0100’s footer', BATES],
  ['ABC0075.002', BATES],
  ['ABC0010–ABC0060', BATES],
  ['ABC0010–0060', BATES],
  ['ABC0010-60', BATES],
  ['ABC-2024-000105', DATED_BATES],
  ['abc2024000105', DATED_BATES],
  ['at 000120', BARE_BATES],
  ['XYZ0007', { batesStart: 'ABC0050', batesEnd: 'XYZ0007' }],
  ['the RESUME of\nDana Lee, page 2', TITLE],
  ['both price list drafts', { title: 'Price list draft' }],
  ['price list 2024', { title: 'price_list_2024' }],
])('%j names the exhibit %j', (text, exhibitFields) => {
  expect(isNamed(text, exhibitFields)).toBe(true);
});

test.each([
  ['PX-12', {}],
  ['PX-100', {}],
  ['1 page', {}],
  ['ABC0049 and ABC0101', BATES],
  ['ABC0010 is 60 pages', BATES],
  ['XABC0075', BATES],
  ['ABC-2023-000105', DATED_BATES],
  ['120 days', BARE_BATES],
  ['resume of Dana', TITLE],
  ['the pricing memo', { title: 'Pricing memo' }],
  ['Lee’s e-mail', { title: 'Lee’s e-mail' }],
])('%j does not name the exhibit %j', (text, exhibitFields) => {
  expect(isNamed(text, exhibitFields)).toBe(false);
});

test.each(['px-40', 'PX 40', '40'])('a former number typed as %j names the exhibit', (formerLabels) => {
  const values = {
    ...createExhibitFormValues('PX-1'),
    title: 'Memo',
    confidentiality: 'confidential',
    formerLabels,
  };
  const caseData = saveExhibitForm(buildCase(), 'memo', values, buildEditContext());
  expect(createFinder(caseData)('See PX-40')?.id).toBe('memo');
});

test('a Bates number is found exactly when one of several overlapping ranges holds it', () => {
  const ranges = fc.array(fc.tuple(fc.nat(200), fc.nat(60)), { maxLength: 8 });
  const property = fc.property(ranges, fc.nat(270), (spans, number) => {
    const exhibits = spans.map(([first, length], index) =>
      buildExhibit({
        number: index + 1,
        confidentiality: 'confidential',
        batesStart: `ABC${first}`,
        batesEnd: `ABC${first + length}`,
      }),
    );
    const isInRange = spans.some(([first, length]) => number >= first && number <= first + length);
    expect(createFinder(buildCase({ exhibits }))(`ABC${number}`) !== undefined).toBe(isInRange);
  });
  fc.assert(property, { seed: 19, numRuns: 300 });
});

test('a range of sub-exhibits names those inside it', () => {
  const exhibit = buildExhibit({ number: 12, suffix: 'B', confidentiality: 'confidential' });
  expect(createFinder(buildCase({ exhibits: [exhibit] }))('See PX-12A–C.')).toBe(exhibit);
});
