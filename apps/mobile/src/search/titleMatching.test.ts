import { containsAllTerms, parseTerms, splitAtMatches } from './titleMatching';

function formatHighlights(title, query) {
  return splitAtMatches(title, parseTerms(query))
    .map(({ text, isMatch }) => (isMatch ? `<${text}>` : text))
    .join('');
}

test.each([
  ['Café in Zürich', 'ZURICH cafe', '<Café> in <Zürich>'],
  ['Cafe\u0301 noir', 'café', '<Cafe\u0301> noir'],
  ['Straße nach Łódź', 'strasse lodz', '<Straße> nach <Łódź>'],
  ['选择数据库', '库', '选择数据<库>'],
  ['ﾃﾞｰﾀの移行', 'データ', '<ﾃﾞｰﾀ>の移行'],
  ['🚀 Launch', 'launch', '🚀 <Launch>'],
  ['Why it doesn’t scale', "doesn't", 'Why it <doesn’t> scale'],
  ['100% of user_id (a.*)', '% _ (a.*', '100<%> of user<_>id <(a.*>)'],
  ['Offer A or offer B', 'offer', '<Offer> A or <offer> B'],
])('"%s" is highlighted for "%s"', (title, query, expectedText) => {
  expect(formatHighlights(title, query)).toBe(expectedText);
});

test.each([
  ['Launch email', 'email LAUNCH', true],
  ['Launch email', 'launch party', false],
  ['userXid', 'user_id', false],
  ['がき', 'かき', false],
])('whether "%s" contains all terms of "%s" is %s', (title, query, isExpected) => {
  expect(containsAllTerms(title, parseTerms(query))).toBe(isExpected);
});
