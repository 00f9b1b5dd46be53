import { upsertExhibits } from '../../../src/rules/exhibits/exhibitEdits';
import { startCourtDay } from '../../../src/rules/trial/courtDays';
import { saveRecordEntry, toEntryFormValues } from '../../../src/rules/trial/entryForm';
import { logRecordEntry } from '../../../src/rules/trial/recordEntries';
import {
  buildCase,
  buildEditContext,
  buildExhibit,
  buildWitness,
  createTestId,
} from '../../builders/caseRecords';
import { importList } from '../../builders/exhibitLists';
import { buildPaper, listSections } from './paperTestSupport';

function buildEntry(exhibit, kind, date, trialDay = null) {
  return { id: createTestId(), exhibitId: exhibit.id, kind, date, trialDay, witnessId: null, note: '' };
}

describe('exhibit lists', () => {
  const witness = buildWitness();
  const courtFields = {
    date: '2024-03-14',
    batesStart: 'ABC1',
    batesEnd: 'ABC9',
    sponsorWitnessId: witness.id,
    plannedUse: 'may',
    servedObjection: 'Hearsay',
    status: 'excluded',
  };
  const partyExhibits = ['DX', 'JX', 'PX'].map((prefix) => buildExhibit({ prefix }));

  test.each([
    [{}, ['PX-1', 'Contract', 'Mar 14, 2024', 'ABC1 – ABC9', 'Dana Lee', 'May offer', 'Hearsay', 'Excluded']],
    [
      { neutralDescription: 'Letter' },
      ['PX-1', 'Letter', 'Mar 14, 2024', 'ABC1 – ABC9', 'Dana Lee', 'May offer', 'Hearsay', 'Excluded'],
    ],
    [
      { confidentiality: 'confidential' },
      ['PX-1', 'Confidential document', '', 'ABC1 – ABC9', '', '', '', 'Excluded'],
    ],
    [
      { confidentiality: 'confidential', neutralDescription: 'Letter' },
      ['PX-1', 'Letter', '', 'ABC1 – ABC9', '', '', '', 'Excluded'],
    ],
  ])('the row of an exhibit with %j', async (fields, expectedRow) => {
    const { rows } = await buildPaper('exhibitList', {
      witnesses: [witness],
      exhibits: [buildExhibit({ ...courtFields, ...fields })],
    });
    expect(rows).toEqual([expectedRow]);
  });

  test('a preparation status is not printed', async () => {
    const { rows } = await buildPaper('exhibitList', {
      exhibits: [buildExhibit({ status: 'needsFoundation' })],
    });
    expect(rows[0].filter(Boolean)).toEqual(['PX-1', 'Contract']);
  });

  test('one party’s list holds its own exhibits, then the joint ones', async () => {
    const paper = await buildPaper('exhibitList', { exhibits: partyExhibits }, { subjectId: 'plaintiff' });
    expect(paper).toMatchObject({ title: 'Plaintiff’s Exhibit List', firstCells: ['PX-1', 'JX-1'] });
  });

  test('a government exhibit is not on the defendant’s list', async () => {
    const caseFields = { details: { ourSide: 'defendant' }, exhibits: [buildExhibit({ prefix: 'GX' })] };
    expect((await buildPaper('exhibitList', caseFields, { subjectId: 'defendant' })).rows).toEqual([]);
  });

  test('the joint list groups by offering party, or else by prefix', async () => {
    const exhibits = [...partyExhibits, buildExhibit({ number: 2, offeringParty: 'defendant' })];
    expect(listSections(await buildPaper('jointExhibitList', { exhibits }))).toEqual([
      ['Joint Exhibits', 'JX-1'],
      ['Plaintiff’s Exhibits', 'PX-1'],
      ['Defendant’s Exhibits', 'PX-2', 'DX-1'],
    ]);
  });

  test.each([
    [
      'in a court day',
      [
        ['offered', '2027-03-01', 1],
        ['admitted', '2027-03-02', 2],
      ],
      ['Mar 1, 2027', 'Yes', 'Mar 2, 2027'],
    ],
    [
      'on the date of its offer',
      [
        ['offered', '2027-03-01'],
        ['admitted', '2027-03-01'],
      ],
      ['Mar 1, 2027', 'Yes', 'Mar 1, 2027'],
    ],
    [
      'for a limited purpose',
      [['admittedLimited', '2027-03-01']],
      ['', 'Yes', 'Mar 1, 2027\n(limited purpose)'],
    ],
  ])('the AO 187 row of an exhibit admitted %s', async (_, entries, expectedCells) => {
    const exhibit = buildExhibit({ status: 'admitted' });
    const recordEntries = entries.map((entry) => buildEntry(exhibit, ...entry));
    const { rows } = await buildPaper('federalExhibitList', { exhibits: [exhibit], recordEntries });
    expect(rows).toEqual([['PX-1', '', ...expectedCells, 'Contract']]);
  });

  test('admitted exhibits are grouped by day, without one that was later excluded', async () => {
    const exhibits = ['admitted', 'admitted', 'admitted', 'excluded'].map((status, index) =>
      buildExhibit({ number: index + 1, status }),
    );
    const recordEntries = [
      buildEntry(exhibits[1], 'admitted', '2027-03-01', 1),
      buildEntry(exhibits[3], 'admitted', '2027-03-01', 1),
      buildEntry(exhibits[0], 'admitted', '2027-03-02', 2),
      buildEntry(exhibits[3], 'excluded', '2027-03-02', 2),
    ];
    expect(listSections(await buildPaper('admittedExhibits', { exhibits, recordEntries }))).toEqual([
      ['Trial Day 1: Mar 1, 2027', 'PX-2'],
      ['Trial Day 2: Mar 2, 2027', 'PX-1'],
      ['Date of Admission Not Recorded', 'PX-3'],
    ]);
  });
});

describe('the Admitted cell', () => {
  const context = buildEditContext();
  const exhibit = buildExhibit();
  const baseCase = buildCase({ exhibits: [exhibit] });
  const admitInForm = () => upsertExhibits(baseCase, [{ ...exhibit, status: 'admitted' }], context);
  const getAdmittedCell = async (caseData) => (await buildPaper('federalExhibitList', caseData)).rows[0][4];

  test('has the date of a ruling logged outside a court day', async () => {
    const caseData = logRecordEntry(baseCase, { exhibitId: exhibit.id, kind: 'admitted' }, context);
    expect(await getAdmittedCell(caseData)).toBe('Mar 1, 2027');
  });

  test('has no date for a status set in a form', async () => {
    expect(await getAdmittedCell(admitInForm())).toBe('Yes');
  });

  test('has the date that the user then gives the entry', async () => {
    const caseData = admitInForm();
    const [entry] = caseData.recordEntries;
    const values = { ...toEntryFormValues(entry), date: '2027-02-12' };
    expect(await getAdmittedCell(saveRecordEntry(caseData, entry.id, values))).toBe('Feb 12, 2027');
  });

  test.each([
    ['2/12/2027', 'Feb 12, 2027'],
    ['X', 'Yes'],
  ])('of a list imported during a court day with %j reads %j', async (listCell, expectedCell) => {
    const caseData = startCourtDay(baseCase, { trialDay: '' }, context);
    const { nextCase } = await importList(`Ex.,Title,Admitted\n1,Contract,${listCell}`, { caseData });
    expect(await getAdmittedCell(nextCase)).toBe(expectedCell);
  });
});

describe('impeachment-only exhibits', () => {
  const exhibits = [
    {},
    { confidentiality: 'confidential' },
    { status: 'withdrawn' },
    {},
    { status: 'admitted' },
  ].map((fields, index) => buildExhibit({ number: index + 1, plannedUse: 'impeachmentOnly', ...fields }));
  const caseFields = { exhibits, recordEntries: [buildEntry(exhibits[3], 'offered', '2027-03-01')] };

  test('are left out and counted until they are offered', async () => {
    expect(await buildPaper('exhibitList', caseFields)).toMatchObject({
      firstCells: ['PX-4', 'PX-5'],
      source: { omittedImpeachmentCount: 3 },
    });
  });

  test('are listed on request', async () => {
    expect((await buildPaper('exhibitList', caseFields, { includesImpeachment: true })).rows).toHaveLength(5);
  });
});
