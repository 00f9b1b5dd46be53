import { foldText } from '../../src/utils/foldText';

test.each([
  ['Nguyễn NUN\u0303EZ', 'nguyen nunez'],
  ['Łukasz Søren Đặng Straße', 'lukasz soren dang strasse'],
  ['“It’s” — ﬁne', '"it\'s" - fine'],
  ['one \u00a0\t\ntwo soft\u00adware', 'one two software'],
  ['Москва 東京 😀', 'москва 東京 😀'],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
