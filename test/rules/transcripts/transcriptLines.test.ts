import { parseCiteRange } from '../../../src/rules/cites/citeParsing';
import { formatCiteRange } from '../../../src/rules/cites/cites';
import { resolveJumpTarget } from '../../../src/rules/transcripts/readerJump';
import {
  expandToQuestionAndAnswer,
  getMissingRangeError,
  getRangeText,
  listCitedLines,
} from '../../../src/rules/transcripts/transcriptLines';
import { buildDepositionPages } from '../../builders/deposition';

const EXCERPT_PAGES = buildDepositionPages([45, 46, 50]);

function buildPage(texts) {
  return [{ page: 1, lines: texts.map((text, index) => ({ line: index + 1, text })) }];
}

test.each([
  ['markers with a period', ['Q. Did you', 'sign it?', 'A. Yes.'], 'question question answer'],
  ['markers with a colon', ['Q: Who?', 'A: Me.'], 'question answer'],
  ['bare markers', ['Q Who?', 'A Me.'], 'question answer'],
  ['an article under bare markers', ['Q What came?', 'A letter, was it?'], 'question question'],
  ['an article under markers with a period', ['Q. What was it?', 'A Ford?'], 'question question'],
  [
    'an objection',
    ['Q. Why?', 'MS. McKAY: Objection.', 'Form.', 'THE WITNESS: No idea.'],
    'question other other answer',
  ],
  ['a parenthetical', ['A. Yes.', '(Exhibit 4 was marked.)', 'BY MR. DÍAZ:'], 'answer other other'],
])('tells the speakers apart with %s', (_name, texts, roles) => {
  expect(
    listCitedLines(buildPage(texts))
      .map(({ role }) => role)
      .join(' '),
  ).toBe(roles);
});

test('a quote has one paragraph for each turn', () => {
  const pages = buildPage(['Q. Did you', '', 'sign it?', 'A. Yes.', 'Q. When?']);
  expect(getRangeText(pages, parseCiteRange('1:1-4'))).toBe('Q. Did you sign it?\nA. Yes.');
});

test.each([
  ['45:24-46:2', null],
  ['44:1-45:2', '44:1 isn’t in this transcript.'],
  ['45:3-26', '45:26 isn’t in this transcript.'],
  ['46:20-50:2', 'Page 47 isn’t in this transcript.'],
])('checks %s against an excerpt', (cite, expected) => {
  expect(getMissingRangeError(EXCERPT_PAGES, parseCiteRange(cite))).toBe(expected);
});

test('a range widens to its question and the answer after an objection', () => {
  const pages = buildPage([
    'A. No.',
    'Q. Did you',
    'sign it?',
    'MR. ROY: Form.',
    'A. Yes,',
    'I did.',
    'Q. When?',
  ]);
  expect(formatCiteRange(expandToQuestionAndAnswer(pages, parseCiteRange('1:3')))).toBe('1:2–6');
});

test.each([
  ['46', { target: parseCiteRange('46:1') }],
  [' 45:12 ', { target: parseCiteRange('45:12') }],
  ['47', { error: 'Page 47 isn’t in this transcript.' }],
  ['end', { error: 'Enter a page or page:line, such as 45:12.' }],
])('resolves a jump to %j', (text, expected) => {
  expect(resolveJumpTarget(EXCERPT_PAGES, text)).toEqual(expected);
});
