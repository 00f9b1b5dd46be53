import { generateOutline } from '../../../src/rules/witnesses/outline';
import { buildClip, buildExhibit, buildIssue } from '../../builders/caseRecords';

const breach = buildIssue({ code: 'Breach' });
const damages = buildIssue({ code: 'Damages' });

function generateLines({ exhibits = [], clips = [] }) {
  const links = { exhibitIds: exhibits.map(({ id }) => id), clipIds: clips.map(({ id }) => id) };
  return generateOutline({ issues: [breach, damages], exhibits, clips }, links).split('\n');
}

test('groups by issue in issue order, with clips first and Other last', () => {
  const exhibits = [
    buildExhibit({ number: 3 }),
    buildExhibit({ number: 2, issueIds: [damages.id] }),
    buildExhibit({ number: 1, issueIds: [breach.id] }),
  ];
  expect(generateLines({ exhibits, clips: [buildClip({ issueIds: [breach.id] })] })).toEqual([
    'Breach',
    '• p.45:3–20: I signed it. (Lee Dep.)',
    '• PX-1 Contract',
    '',
    'Damages',
    '• PX-2 Contract',
    '',
    'Other',
    '• PX-3 Contract',
  ]);
});

test('lists an item with two issues under both', () => {
  const lines = generateLines({ exhibits: [buildExhibit({ issueIds: [damages.id, breach.id] })] });
  expect(lines).toEqual(['Breach', '• PX-1 Contract', '', 'Damages', '• PX-1 Contract']);
});

test('sorts exhibits by number', () => {
  const lines = generateLines({ exhibits: [buildExhibit({ number: 10 }), buildExhibit({ number: 2 })] });
  expect(lines).toEqual(['Other', '• PX-2 Contract', '• PX-10 Contract']);
});

test('sorts clips by source, then by cite', () => {
  const clips = [
    buildClip({ source: 'Ortiz Dep.', startPage: 1, text: 'third' }),
    buildClip({ startPage: 10, text: 'second' }),
    buildClip({ startPage: 9, text: 'first' }),
  ];
  expect(generateLines({ clips }).join()).toMatch(/first.*second.*third/);
});

test.each([
  [{ endPage: 46 }, '• p.45:3–46:20: I signed it. (Lee Dep.)'],
  [{ endLine: 3 }, '• p.45:3: I signed it. (Lee Dep.)'],
  [{ source: '' }, '• p.45:3–20: I signed it.'],
  [{ text: 'Q.  Who?\n\nA.  Me.\n' }, '• p.45:3–20: Q. Who? A. Me. (Lee Dep.)'],
])('formats a clip with %j', (fields, expectedLine) => {
  expect(generateLines({ clips: [buildClip(fields)] })).toEqual(['Other', expectedLine]);
});

test.each([
  [{ foundationNotes: 'Business record' }, '• PX-1 Contract – Business record'],
  [{ foundationNotes: ' \n' }, '• PX-1 Contract'],
  [{ status: 'excluded', foundationNotes: 'Signed' }, '• PX-1 Contract [Excluded] – Signed'],
  [{ status: 'withdrawn' }, '• PX-1 Contract [Withdrawn]'],
])('formats an exhibit with %j', (fields, expectedLine) => {
  expect(generateLines({ exhibits: [buildExhibit(fields)] })).toEqual(['Other', expectedLine]);
});

test('ignores testimony that the witness gave but that is not linked', () => {
  const caseData = { issues: [], exhibits: [], clips: [buildClip({ witnessId: 'lee' })] };
  expect(generateOutline(caseData, { id: 'lee', exhibitIds: [], clipIds: [] })).toBe('');
});
