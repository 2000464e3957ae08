import { splitLines, tokenizeBlocks } from '../parsing/tokenizer';

const CODE_SPAN_OR_CITATION = /((`+)(?:(?!\n\n)[^])*?\2)|[ \t]*\[\^\d+\]/g;

function removeFromProse(lines: string[]): string {
  return lines.join('').replace(CODE_SPAN_OR_CITATION, '$1');
}

/** Removes each `[^n]` and the space before it. Code is left as it is: there it is a pattern. */
export function removeCitations(markdown: string): string {
  if (!markdown.includes('[^')) {
    return markdown;
  }

  const lines = splitLines(markdown);
  let result = '';
  let lineIndex = 0;
  for (const { type, map } of tokenizeBlocks(markdown)) {
    if (map && (type === 'fence' || type === 'code_block')) {
      result += removeFromProse(lines.slice(lineIndex, map[0])) + lines.slice(...map).join('');
      lineIndex = map[1];
    }
  }
  return result + removeFromProse(lines.slice(lineIndex));
}
