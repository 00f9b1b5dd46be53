import { isActiveExhibit } from '../../../src/rules/exhibits/exhibitStatus';

test.each([
  ['draft', true],
  ['needsFoundation', true],
  ['ready', true],
  ['admitted', true],
  ['excluded', false],
  ['withdrawn', false],
])('isActiveExhibit for %s is %s', (status, expected) => {
  expect(isActiveExhibit({ status })).toBe(expected);
});
