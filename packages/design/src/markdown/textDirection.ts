import type { Span } from './parsing/nodes';

const LETTER = /\p{L}/u;
/** Hebrew, Arabic and their neighbouring scripts, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A paragraph takes the direction of its first letter outside code. */
export function isRightToLeft(spans: Span[]): boolean {
  for (const span of spans) {
    const letter = span.type === 'text' && !span.isCode ? LETTER.exec(span.text) : null;
    if (letter) {
      return RIGHT_TO_LEFT_LETTER.test(letter[0]);
    }
  }
  return false;
}
