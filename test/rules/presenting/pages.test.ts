import { getDisplayFile, parsePageParam, parsePageReference } from '../../../src/rules/presenting/pages';
import { buildExhibit } from '../../builders/caseRecords';

const exhibit = buildExhibit({ batesStart: 'HM000003', batesEnd: 'HM000012', attachment: { pageCount: 8 } });

test.each([
  ['4', 4],
  [' p. 4', 4],
  ['Page 8', 8],
  ['HM000004', 2],
  ['hm 4', 2],
  ['0004', 2],
  ['10', 8],
])('"%s" is page %i', (text, expectedPage) => {
  expect(parsePageReference(exhibit, text)).toBe(expectedPage);
});

test.each([
  ['', /Enter a page from 1 to 8/],
  ['0', /Enter a page from 1 to 8/],
  ['p 10', /Enter a page from 1 to 8/],
  ['ZZ000004', /Enter a page from 1 to 8/],
  ['HM000012', /page 10, but the file has 8 pages/],
])('"%s" is refused', (text, expectedMessage) => {
  expect(() => parsePageReference(exhibit, text)).toThrow(expectedMessage);
});

test.each([
  ['3', 3],
  [undefined, 1],
  ['9', 1],
  ['1.5', 1],
])('the page param %s opens page %i', (page, expectedPage) => {
  expect(parsePageParam(exhibit, page)).toBe(expectedPage);
});

test('an image is displayed from its rendition', () => {
  const attachment = {
    kind: 'image',
    pageCount: 1,
    storedName: 'a.heic',
    rendition: { storedName: 'b.jpg' },
  };
  expect(getDisplayFile('case', attachment).storedName).toBe('b.jpg');
});
