import { convertToPlainText } from './convertToPlainText';

test.each([
  ['emphasis', '# Title\n\n**Bold** and `code`', 'Title\n\nBold and code'],
  ['nested lists', '1. One\n   - Inner\n2. Two', '1. One\n   • Inner\n2. Two'],
  ['a link', '[Docs](https://example.com/)', 'Docs (https://example.com/)'],
  ['a bare address', 'https://example.com/', 'https://example.com/'],
  ['code', '```js\nlet a = b ** 2;\n```', 'let a = b ** 2;'],
  ['a table', '| A | B |\n|-|-|\n| 1 | 2 |', 'A | B\n1 | 2'],
])('converts %s', (_description, markdown, expectedText) => {
  expect(convertToPlainText(markdown)).toBe(expectedText);
});

test('table cells can be separated by tabs', () => {
  expect(convertToPlainText('| A | B |\n|-|-|\n| 1 | 2 |', '\t')).toBe('A\tB\n1\t2');
});
