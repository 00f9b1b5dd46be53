import { formatTrialCountdown } from '../../../src/rules/case/trialDate';

test.each([
  [null, '2027-03-01', 'No trial date'],
  ['2027-03-01', '2027-03-01', 'Trial is today'],
  ['2027-01-01', '2026-12-31', '1 day to trial · Jan 1, 2027'],
  ['2027-04-10', '2027-03-01', '40 days to trial · Apr 10, 2027'],
  ['2027-02-28', '2027-03-01', 'Trial date Feb 28, 2027'],
])('trial date %s on %s reads "%s"', (trialDate, today, expected) => {
  expect(formatTrialCountdown(trialDate, today)).toBe(expected);
});
