import fc from 'fast-check';
import { upsertExhibits } from '../../../src/rules/exhibits/exhibitEdits';
import { searchExhibitsByNumberFirst } from '../../../src/rules/exhibits/exhibitSearch';
import { endCourtDay, startCourtDay, suggestTrialDay } from '../../../src/rules/trial/courtDays';
import { saveRecordEntry, toEntryFormValues } from '../../../src/rules/trial/entryForm';
import { getExhibitRecord, getStandingEntry } from '../../../src/rules/trial/exhibitRecord';
import { deleteRecordEntry, getOpenCourtDay, logRecordEntry } from '../../../src/rules/trial/recordEntries';
import { buildRestChecklist } from '../../../src/rules/trial/restChecklist';
import {
  buildCase,
  buildEditContext,
  buildExhibit,
  buildIssue,
  buildStep,
  buildWitness,
} from '../../builders/caseRecords';

const context = buildEditContext();
const exhibit = buildExhibit({ status: 'needsFoundation' });
const witness = buildWitness();
const baseCase = buildCase({
  exhibits: [exhibit],
  witnesses: [witness],
  steps: [buildStep({ witnessId: witness.id, exhibitIds: [exhibit.id] })],
});

function logEntries(kinds, caseData = baseCase, editContext = context) {
  return kinds.reduce(
    (current, kind) => logRecordEntry(current, { exhibitId: exhibit.id, kind }, editContext),
    caseData,
  );
}

test.each([
  [['shown'], 'needsFoundation', 'shown'],
  [['shown', 'offered'], 'needsFoundation', 'offered'],
  [['offered', 'reserved'], 'needsFoundation', 'reserved'],
  [['offered', 'admittedLimited', 'shown'], 'admitted', 'admittedLimited'],
  [['admitted', 'offered'], 'admitted', 'admitted'],
  [['offered', 'excluded', 'offered'], 'excluded', 'offered'],
  [['admitted', 'withdrawn'], 'withdrawn', 'withdrawn'],
])('%j gives status %s and standing entry %s', (kinds, expectedStatus, expectedKind) => {
  const { exhibits, recordEntries } = logEntries(kinds);
  expect(exhibits[0].status).toBe(expectedStatus);
  expect(getStandingEntry(recordEntries, exhibit.id).kind).toBe(expectedKind);
});

describe('deleting an entry', () => {
  test.each([
    ['the only ruling restores the preparation status', ['offered', 'admitted'], [1], 'needsFoundation'],
    ['the last ruling restores the one before it', ['admitted', 'excluded'], [1], 'admitted'],
    ['an earlier ruling leaves the last one standing', ['admitted', 'excluded'], [0], 'excluded'],
    [
      'both rulings, oldest first, restores the preparation status',
      ['admitted', 'excluded'],
      [0, 1],
      'needsFoundation',
    ],
    ['the offer leaves the ruling standing', ['offered', 'admitted'], [0], 'admitted'],
  ])('%s', (_description, kinds, deletedIndexes, expectedStatus) => {
    const logged = logEntries(kinds);
    const result = deletedIndexes.reduce(
      (current, index) => deleteRecordEntry(current, logged.recordEntries[index].id, context),
      logged,
    );
    expect(result.exhibits[0].status).toBe(expectedStatus);
  });

  test('status and record agree after any mix of entries, form edits and deletions', () => {
    const STATUS_BY_RULING = {
      admitted: 'admitted',
      admittedLimited: 'admitted',
      excluded: 'excluded',
      withdrawn: 'withdrawn',
    };
    const editArbitrary = fc.oneof(
      fc
        .constantFrom('shown', 'offered', 'reserved', ...Object.keys(STATUS_BY_RULING))
        .map((kind) => (caseData) => logEntries([kind], caseData)),
      fc
        .constantFrom('draft', 'ready', 'admitted', 'excluded')
        .map((status) => (caseData) => upsertExhibits(caseData, [{ ...exhibit, status }], context)),
      fc
        .nat(4)
        .map(
          (index) => (caseData) => deleteRecordEntry(caseData, caseData.recordEntries[index]?.id, context),
        ),
    );
    fc.assert(
      fc.property(fc.array(editArbitrary), (edits) => {
        const { exhibits, recordEntries } = edits.reduce(
          (caseData, applyEdit) => applyEdit(caseData),
          baseCase,
        );
        const { ruling } = getExhibitRecord(recordEntries, exhibit.id);
        expect(STATUS_BY_RULING[exhibits[0].status]).toBe(STATUS_BY_RULING[ruling?.kind]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('court days', () => {
  const inCourt = startCourtDay(baseCase, { trialDay: '3' }, context);

  test('an entry takes the time, the trial day and the current witness', () => {
    expect(logEntries(['shown'], inCourt).recordEntries[0]).toMatchObject({
      loggedAt: context.now,
      trialDay: 3,
      witnessId: witness.id,
    });
  });

  test('a day left open gives no trial day to the next date', () => {
    const nextDateContext = buildEditContext({ today: '2027-03-02' });
    expect(logEntries(['shown'], inCourt, nextDateContext).recordEntries[0].trialDay).toBeNull();
  });

  test.each([
    ['2027-03-01', 3],
    ['2027-03-04', 4],
  ])('on %s the suggested day is %i', (today, expectedDay) => {
    expect(suggestTrialDay(inCourt.courtDays, today)).toBe(expectedDay);
  });

  test('starting a day closes the open one', () => {
    const secondDay = startCourtDay(inCourt, { trialDay: '4' }, context);
    expect(getOpenCourtDay(endCourtDay(secondDay, context))).toBeUndefined();
  });
});

test('a corrected entry needs a date', () => {
  const logged = logEntries(['shown']);
  const [entry] = logged.recordEntries;
  expect(() => saveRecordEntry(logged, entry.id, { ...toEntryFormValues(entry), date: null })).toThrow(
    'Date is required.',
  );
});

describe('before you rest', () => {
  test.each([
    [[], ['plannedUnused']],
    [['shown'], ['shownNotOffered']],
    [['shown', 'offered'], ['awaitingRuling']],
    [['shown', 'reserved'], ['awaitingRuling']],
    [['offered', 'excluded', 'offered'], ['awaitingRuling']],
    [['admitted', 'shown'], []],
    [['shown', 'withdrawn'], []],
  ])('a planned exhibit with %j is listed under %j', (kinds, expectedGroups) => {
    const checklist = buildRestChecklist(logEntries(kinds));
    const groups = Object.keys(checklist).filter((group) =>
      checklist[group].some(({ id }) => id === exhibit.id),
    );
    expect(groups).toEqual(expectedGroups);
  });

  test.each([
    [{ plannedUse: 'expect', offeringParty: 'plaintiff' }, 1],
    [{ plannedUse: 'expect', offeringParty: 'defendant' }, 0],
    [{ plannedUse: 'expect', prefix: 'DX' }, 0],
    [{ plannedUse: 'may' }, 0],
  ])('for the plaintiff, an unlinked exhibit with %j gives %i planned', (overrides, expectedCount) => {
    const caseData = buildCase({ details: { ourSide: 'plaintiff' }, exhibits: [buildExhibit(overrides)] });
    expect(buildRestChecklist(caseData).plannedUnused).toHaveLength(expectedCount);
  });

  test('for the defendant, an expected exhibit with the default prefix is planned', () => {
    const exhibits = [buildExhibit({ plannedUse: 'expect' })];
    expect(
      buildRestChecklist(buildCase({ details: { ourSide: 'defendant' }, exhibits })).plannedUnused,
    ).toHaveLength(1);
  });

  test.each([
    ['ours', { done: false }, 1],
    ['ours', { done: true }, 0],
    ['ours', { done: true, type: 'opening' }, 1],
    ['opposing', { done: false }, 0],
  ])('a witness who is %s with the step %j gives %i uncalled', (side, stepOverrides, expectedCount) => {
    const caseData = buildCase({
      witnesses: [{ ...witness, side }],
      steps: [buildStep({ witnessId: witness.id, ...stepOverrides })],
    });
    expect(buildRestChecklist(caseData).uncalledWitnesses).toHaveLength(expectedCount);
  });

  test('only an admitted exhibit covers an issue', () => {
    const issues = [buildIssue(), buildIssue({ code: 'Damages' })];
    const exhibits = [
      buildExhibit({ status: 'admitted', issueIds: [issues[0].id] }),
      buildExhibit({ number: 2, status: 'ready', issueIds: [issues[1].id] }),
    ];
    expect(buildRestChecklist(buildCase({ issues, exhibits })).issuesWithoutAdmittedExhibit).toEqual([
      issues[1],
    ]);
  });
});

test.each([
  ['12', ['PX-12', 'DX-12', 'PX-1']],
  ['px 12', ['PX-12']],
  ['ledger', ['PX-1']],
])('looking up "%s" lists %j', (query, expectedLabels) => {
  const exhibits = [
    buildExhibit({ title: '2012 ledger' }),
    buildExhibit({ number: 12 }),
    buildExhibit({ prefix: 'DX', number: 12 }),
  ];
  expect(searchExhibitsByNumberFirst(exhibits, query).map(({ label }) => label)).toEqual(expectedLabels);
});
