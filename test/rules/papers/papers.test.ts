import { saveColumnSettings } from '../../../src/rules/papers/columns';
import { findPaper, listPaperRows } from '../../../src/rules/papers/papers';
import { toCourtCase } from '../../../src/rules/withholding/courtCase';
import { toCourtScript } from '../../../src/rules/withholding/courtTranscripts';
import { filterCase } from '../../../src/rules/withholding/filterCase';
import {
  buildCase,
  buildClip,
  buildDesignation,
  buildEditContext,
  buildEvent,
  buildExhibit,
  buildIssue,
  buildWitness,
  createTestId,
} from '../../builders/caseRecords';
import { ignoreProgress } from '../../standIns/testDevice';

const PAGES = [
  {
    page: 45,
    lines: ['Q. Who?', 'A. Me.', 'Q. When?', 'A. May.'].map((text, index) => ({ line: index + 1, text })),
  },
];

async function buildPaper(paperKey, caseFields, { subjectId = 'all', ...options } = {}) {
  const definition = findPaper(paperKey);
  const withholding = await filterCase(buildCase(caseFields), options, ignoreProgress);
  const source =
    definition.audience === 'court' ? toCourtCase(withholding, options) : withholding.filteredCase;
  const loadScript = async (transcript) => toCourtScript(transcript, PAGES);
  const paper = await definition.buildPaper(source, { paperKey, subjectId, loadScript });
  const rows = listPaperRows(paper);
  return { ...paper, source, rows, firstCells: rows.map(([cell]) => cell) };
}

function buildEntry(exhibit, kind, date, trialDay = null) {
  return { id: createTestId(), exhibitId: exhibit.id, kind, date, trialDay, witnessId: null, note: '' };
}

function listSections({ body }) {
  return body.sections.map(({ heading, rows }) => [heading, ...rows.map(([cell]) => cell)]);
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

  test('the joint list groups by offering party, or else by prefix', async () => {
    const exhibits = [...partyExhibits, buildExhibit({ number: 2, offeringParty: 'defendant' })];
    expect(listSections(await buildPaper('jointExhibitList', { exhibits }))).toEqual([
      ['Joint Exhibits', 'JX-1'],
      ['Plaintiff’s Exhibits', 'PX-1'],
      ['Defendant’s Exhibits', 'DX-1', 'PX-2'],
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
    ['by a form or an import, whose date is not printed', [['admitted', '2027-01-08']], ['', 'Yes', 'Yes']],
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

test('our witness list holds our witnesses and others that we plan to call, by name', async () => {
  const witnesses = [
    buildWitness({ name: 'Zoe Park', role: 'Buyer', appearance: 'live' }),
    buildWitness({ name: 'Al Ortiz', side: 'opposing', callPlan: 'may' }),
    buildWitness({ name: 'Bo Chen', side: 'opposing' }),
  ];
  expect((await buildPaper('witnessList', { witnesses }, { subjectId: 'listed' })).rows).toEqual([
    ['1', 'Al Ortiz', '', 'May call', ''],
    ['2', 'Zoe Park', 'Buyer', '', 'Live'],
  ]);
});

describe('designations', () => {
  const partialRuling = {
    ruling: 'sustained',
    rulingRanges: [{ startPage: 45, startLine: 3, endPage: 45, endLine: 4 }],
  };

  function buildDesignationPaper(paperKey, confidentiality, designationFields, options) {
    const transcripts = [{ id: 'lee', name: 'Lee Dep.', date: null, confidentiality }];
    const designations = [
      buildDesignation({
        transcriptId: 'lee',
        startLine: 1,
        endLine: 4,
        objection: 'Hearsay',
        ...designationFields,
      }),
    ];
    return buildPaper(paperKey, { transcripts, designations }, { subjectId: 'lee', ...options });
  }

  test.each([
    [
      'designationChart',
      'none',
      ['45:1–4', 'Plaintiff', 'Designation', 'Hearsay', '', 'Sustained as to 45:3–4'],
    ],
    [
      'designationChart',
      'confidential',
      ['45:1–4', 'Plaintiff', 'Designation', '[withheld]', '[withheld]', 'Sustained as to 45:3–4'],
    ],
    ['readInScript', 'none', ['45:1–2', 'Plaintiff', 'Q. Who?\nA. Me.']],
    ['readInScript', 'confidential', ['45:1–2', 'Plaintiff', '[withheld]']],
  ])('the %s row for a transcript of level %s', async (paperKey, confidentiality, expectedRow) => {
    expect((await buildDesignationPaper(paperKey, confidentiality, partialRuling)).rows).toEqual([
      expectedRow,
    ]);
  });

  test('the script withholds the lines of a confidential clip in a public transcript', async () => {
    const caseFields = {
      transcripts: [{ id: 'lee', name: 'Lee Dep.', date: null, confidentiality: 'none' }],
      designations: [buildDesignation({ transcriptId: 'lee', startLine: 1, endLine: 4 })],
      clips: [buildClip({ transcriptId: 'lee', startLine: 2, endLine: 3, confidentiality: 'confidential' })],
    };
    const { rows } = await buildPaper('readInScript', caseFields, { subjectId: 'lee' });
    expect(rows).toEqual([['45:1–4', 'Plaintiff', 'Q. Who?\n[withheld]\nA. May.']]);
  });

  test('the script is a draft while a ruling is pending', async () => {
    expect((await buildDesignationPaper('readInScript', 'none', {})).legends).toEqual(['Draft']);
  });

  test('included confidential testimony carries its legend', async () => {
    const paper = await buildDesignationPaper('readInScript', 'confidential', partialRuling, {
      includesConfidential: true,
    });
    expect(paper.legends).toEqual(['Confidential']);
  });
});

describe('team papers', () => {
  test('the chronology is in date order and prints no date finer than its precision', async () => {
    const events = [buildEvent(), buildEvent({ date: '2023-06-15', precision: 'month' })];
    expect((await buildPaper('chronology', { events })).firstCells).toEqual(['June 2023', 'Mar 14, 2024']);
  });

  test('testimony stands under each of its issues, and under Other with none', async () => {
    const issues = [buildIssue(), buildIssue({ code: 'Damages' })];
    const clips = [buildClip({ issueIds: issues.map(({ id }) => id) }), buildClip({ source: 'Ortiz Dep.' })];
    expect(listSections(await buildPaper('testimonyByIssue', { issues, clips }))).toEqual([
      ['Breach', 'Lee Dep. 45:3–20'],
      ['Damages', 'Lee Dep. 45:3–20'],
      ['Other', 'Ortiz Dep. 45:3–20'],
    ]);
  });

  test('the custody log sorts an exhibit’s entries by date', async () => {
    const custodyEntries = ['2025-02-01', '2025-01-01'].map((date) => ({
      date,
      from: 'A',
      to: 'B',
      note: '',
    }));
    const { rows } = await buildPaper('custodyLog', { exhibits: [buildExhibit({ custodyEntries })] });
    expect(rows.map((cells) => cells[2])).toEqual(['Jan 1, 2025', 'Feb 1, 2025']);
  });

  test('a replaced outline is labelled', async () => {
    const witness = buildWitness({ outlineEdited: true, outlineHasDeletedConfidentialSource: true });
    const { notes } = await buildPaper('witnessOutline', { witnesses: [witness] }, { subjectId: witness.id });
    expect(notes).toEqual([expect.stringContaining('The edited outline is withheld')]);
  });
});

describe('columns', () => {
  const saveColumns = (columns, caseData = buildCase()) =>
    saveColumnSettings(caseData, { paperKey: 'exhibitList', columns }, buildEditContext());
  const numberColumn = { key: 'number', heading: 'Ex.', mode: 'filled' };

  test('print as they were chosen, renamed, ordered and left blank', async () => {
    const { paperLayouts } = saveColumns([
      { key: 'description', heading: 'Document', mode: 'filled' },
      numberColumn,
      { key: 'bates', heading: 'Bates', mode: 'blank' },
      { key: 'date', heading: 'Date', mode: 'hidden' },
      { key: 'added', heading: 'Court Use', mode: 'blank' },
    ]);
    const { body, rows } = await buildPaper('exhibitList', {
      paperLayouts,
      exhibits: [buildExhibit({ batesStart: 'ABC1' })],
    });
    expect(body.columns.map(({ heading }) => heading)).toEqual(['Document', 'Ex.', 'Bates', 'Court Use']);
    expect(rows).toEqual([['Contract', 'PX-1', '', '']]);
  });

  test('a second save replaces the first', () => {
    expect(saveColumns([numberColumn], saveColumns([numberColumn])).paperLayouts).toHaveLength(1);
  });

  test.each([
    ['Keep at least one column.', [{ ...numberColumn, mode: 'hidden' }]],
    ['Heading is required.', [{ ...numberColumn, heading: ' ' }]],
    ['Use 60 characters or fewer.', [{ ...numberColumn, heading: 'x'.repeat(61) }]],
    ['A page fits 12 columns. Hide 1 more.', Array(13).fill(numberColumn)],
  ])('a save is refused with "%s"', (message, columns) => {
    expect(() => saveColumns(columns)).toThrow(message);
  });
});
