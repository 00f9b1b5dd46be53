import { formatCite, formatCiteRange } from '../../../src/rules/cites/cites';
import { findDestinations } from '../../../src/rules/find/destinations';
import { createPhraseFinder } from '../../../src/rules/find/phrase';
import { RECORD_SEARCHES } from '../../../src/rules/find/recordSearch';
import {
  buildTestimonyIndex,
  describeTestimonyHit,
  searchTestimony,
} from '../../../src/rules/find/testimonySearch';
import {
  buildCase,
  buildClip,
  buildEvent,
  buildExhibit,
  buildStep,
  buildWitness,
} from '../../builders/caseRecords';

function searchPages(pages, query, hitLimit = 10) {
  const { hits, hitCount } = searchTestimony(buildTestimonyIndex(pages), createPhraseFinder(query), hitLimit);
  const matches = hits
    .map(describeTestimonyHit)
    .map(({ range, snippet }) => `${formatCiteRange(range)} ${snippet.match}`);
  return { matches, hitCount };
}

describe('testimony', () => {
  const pages = [
    {
      page: 45,
      firstLine: 1,
      texts: ['Q. Was the Straße ofﬁce…open?', 'A. Mr. Nuñez said -- the three-', '', 'page bill (final)'],
    },
    { page: 46, firstLine: 1, texts: ['wasn’t signed.', null, 'Q. Why'] },
    { page: 60, firstLine: 1, texts: ['not today.'] },
  ];

  test.each([
    ['NUNEZ', ['45:2 Nuñez']],
    ['strasse office', ['45:1 Straße ofﬁce']],
    ['open?', ['45:1 open?']],
    ['said—the three-page', ['45:2–4 said -- the three- page']],
    ['"bill (final) wasn\'t"', ['45:4–46:1 bill (final) wasn’t']],
    ['q. why', ['46:3 Q. Why']],
    ['why not', []],
  ])('%j is found at %j', (query, expected) => {
    expect(searchPages(pages, query).matches).toEqual(expected);
  });

  const titledPages = [1, 2, 3, 4].map((page) => ({
    page,
    firstLine: 1,
    texts: ['D. LEE', 'cold. It', 'was not'],
  }));

  test('a running title on line 1 does not break a phrase', () => {
    expect(searchPages(titledPages, 'not cold').matches[0]).toBe('1:3–2:2 not cold');
  });

  test('hits past the limit are still counted', () => {
    expect(searchPages(titledPages, 'cold', 1)).toEqual({ matches: ['1:2 cold'], hitCount: 4 });
  });
});

test.each([
  ['exhibits', buildExhibit({ foundationNotes: 'Ask Søren.' }), 'Foundation'],
  ['witnesses', buildWitness({ outline: 'Ask Søren.' }), 'Outline'],
  ['clips', buildClip({ note: 'Ask Søren.' }), 'Note'],
  ['events', buildEvent({ description: 'Ask Søren.' }), 'Description'],
  ['steps', buildStep({ hotCue: 'Ask Søren.' }), 'Hot cue'],
])('%s are searched in their notes', (collectionName, record, fieldLabel) => {
  expect(RECORD_SEARCHES[collectionName].describeMatch(record, createPhraseFinder('soren'))).toEqual({
    fieldLabel,
    snippet: { before: 'Ask ', match: 'Søren', after: '.' },
  });
});

describe('destinations', () => {
  const caseData = buildCase({
    exhibits: [
      buildExhibit({ number: 1 }),
      buildExhibit({ number: 12, batesStart: 'ABC0050', batesEnd: 'ABC0100' }),
    ],
    transcripts: ['Lee Dep.', 'Leeson Dep.'].map((name) => ({
      id: name,
      name,
      witnessId: null,
      firstPage: 1,
      lastPage: 90,
    })),
  });

  test.each([
    ['px 012', ['PX-12 page null']],
    ['Exhibit 1', ['PX-1 page null']],
    ['abc-75', ['PX-12 page 26']],
    ['lee 45:12', ['Lee Dep. 45:12']],
    ['Lees Dep. at 45:12-46:3', ['Leeson Dep. 45:12–46:3']],
    ['45:12', ['Lee Dep. 45:12', 'Leeson Dep. 45:12']],
    ['lee 91:1', []],
    ['PX-2', []],
  ])('%j goes to %j', (query, expected) => {
    const names = findDestinations(caseData, query).map(({ exhibit, page, transcript, range }) =>
      exhibit ? `${exhibit.label} page ${page}` : formatCite(transcript.name, range),
    );
    expect(names).toEqual(expected);
  });
});
