import {
  EMPTY_EXHIBIT_FILTER,
  filterExhibits,
  searchExhibits,
} from '../../../src/rules/exhibits/exhibitSearch';
import { buildExhibit } from '../../builders/caseRecords';

const EXHIBITS = [
  buildExhibit({ number: 120, title: 'Invoice', status: 'ready', formerLabels: ['JX-007'] }),
  buildExhibit({
    number: 12,
    title: 'Email from Nguyễn',
    custodian: 'Dana Lee',
    status: 'ready',
    confidentiality: 'confidential',
  }),
  buildExhibit({
    number: 12,
    suffix: 'A',
    description: 'Lee’s markup',
    confidentiality: 'attorneysEyesOnly',
  }),
  buildExhibit({
    number: 2,
    batesStart: 'ABC0050',
    batesEnd: 'ABC0112',
    status: 'admitted',
    foundationNotes: 'Ask Lee',
  }),
  buildExhibit({ prefix: 'PTX', number: 5, label: 'PTX-005', depositionNumbers: 'Ortiz Dep. Ex. 4' }),
  buildExhibit({ prefix: 'DX', number: 1, label: 'DX-A' }),
];

const listLabels = (exhibits) => exhibits.map(({ label }) => label);

test.each([
  ['  ', ['PTX-005', 'PX-2', 'PX-12', 'PX-12A', 'PX-120', 'DX-A']],
  ['PX 12', ['PX-12', 'PX-12A']],
  ['px-012', ['PX-12', 'PX-12A']],
  ['px12', ['PX-12', 'PX-12A']],
  ['PX 12(a)', ['PX-12A']],
  ['PX-12', ['PX-12', 'PX-12A', 'PX-120']],
  ['PX 50', []],
  ['ptx-5', ['PTX-005']],
  ['dx a', ['DX-A']],
  ['JX 7', ['PX-120']],
  ['ortiz ex. 4', ['PTX-005']],
  ['Lee', ['PX-12', 'PX-12A']],
  ["lee's", ['PX-12A']],
  ['NGUYEN', ['PX-12']],
  ['lee email', ['PX-12']],
  ['ABC0075', ['PX-2']],
  ['abc-75', ['PX-2']],
  ['ABC0113', []],
  ['()', []],
])('the query "%s" finds %j', (query, expectedLabels) => {
  expect(listLabels(searchExhibits(EXHIBITS, query))).toEqual(expectedLabels);
});

test.each([
  [{ statuses: ['ready'] }, ['PX-12', 'PX-120']],
  [{ statuses: ['ready', 'admitted'] }, ['PX-2', 'PX-12', 'PX-120']],
  [{ isConfidentialOnly: true }, ['PX-12', 'PX-12A']],
  [{ isConfidentialOnly: true, statuses: ['draft'], query: 'lee' }, ['PX-12A']],
])('the filter %j keeps %j', (filter, expectedLabels) => {
  expect(listLabels(filterExhibits(EXHIBITS, { ...EMPTY_EXHIBIT_FILTER, ...filter }))).toEqual(
    expectedLabels,
  );
});
