import { createIncrementalHighlighter, type CodeChunk } from './highlightCode';

const FUNCTION_SOURCE = `def compare(a, b):
    """Return whether a < b & "b" isn't None.

    for while if
    """
    return a < b

`;
const LONG_SOURCE = FUNCTION_SOURCE.repeat(12);

function joinChunks(chunks: CodeChunk[]) {
  return chunks.map((chunk) => chunk.map((token) => token.text).join('')).join('\n');
}

test.each(['python', 'unknown-language', ''])('preserves code in the language "%s"', (language) => {
  expect(joinChunks(createIncrementalHighlighter()(LONG_SOURCE, language))).toBe(LONG_SOURCE);
});

test('recognizes a language by its alias', () => {
  const [chunk] = createIncrementalHighlighter()('return 0;', 'c++');

  expect(chunk).toContainEqual({ text: 'return', scope: 'keyword' });
});

test('highlights streamed code as it highlights complete code', () => {
  const highlightCode = createIncrementalHighlighter();
  for (let length = 0; length < LONG_SOURCE.length; length += 5) {
    highlightCode(LONG_SOURCE.slice(0, length), 'python');
  }

  expect(highlightCode(LONG_SOURCE, 'python')).toEqual(
    createIncrementalHighlighter()(LONG_SOURCE, 'python'),
  );
});

test('reuses earlier chunks when code is appended', () => {
  const highlightCode = createIncrementalHighlighter();
  const [firstChunk] = highlightCode(LONG_SOURCE, 'python');

  expect(highlightCode(`${LONG_SOURCE}pass`, 'python')[0]).toBe(firstChunk);
});
