import { saveColumnSettings } from '../../../src/rules/papers/columns';
import {
  buildCase,
  buildClip,
  buildDesignation,
  buildEditContext,
  buildEvent,
  buildExhibit,
  buildIssue,
  buildWitness,
} from '../../builders/caseRecords';
import { buildPaper, listSections } from './paperTestSupport';

test('our witness list holds our witnesses and others that we plan to call, by surname', async () => {
  const witnesses = [
    buildWitness({ name: 'Abe Park', role: 'Buyer', appearance: 'live' }),
    buildWitness({ name: 'Al Ortiz', side: 'opposing', callPlan: 'may' }),
    buildWitness({ name: 'Bo Chen', side: 'opposing' }),
  ];
  expect((await buildPaper('witnessList', { witnesses }, { subjectId: 'listed' })).rows).toEqual([
    ['1', 'Al Ortiz', '', 'May call', ''],
    ['2', 'Abe Park', 'Buyer', '', 'Live'],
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

  test.each([
    ['made in the reader', { transcriptId: 'lee' }],
    ['typed before the transcript was imported', { source: 'Lee Deposition' }],
  ])('the script of a public transcript withholds a confidential clip %s', async (_, clipFields) => {
    const caseFields = {
      transcripts: [{ id: 'lee', name: 'Lee Dep.', date: null, confidentiality: 'none' }],
      designations: [buildDesignation({ transcriptId: 'lee', startLine: 1, endLine: 4 })],
      clips: [buildClip({ ...clipFields, startLine: 2, endLine: 3, confidentiality: 'confidential' })],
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
