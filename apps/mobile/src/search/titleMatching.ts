import type { TextSegment } from '../api/schema';

// These rules equal the server's (search/terms.py), so a title matches alike online and offline.
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]|\ufe0f/g;
const REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .normalize('NFC')
    .replace(REPLACED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

export function parseTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function containsAllTerms(title: string, terms: string[]): boolean {
  const foldedTitle = foldText(title);
  return terms.every((term) => foldedTitle.includes(term));
}

/** Splits `title` into the parts that match one of `terms` and the parts between them. */
export function splitAtMatches(title: string, terms: string[]): TextSegment[] {
  const matchFlags = markMatches(foldText(title), terms);
  const segments: TextSegment[] = [];
  let prefix = '';
  for (const character of title) {
    prefix += character;
    // Folding changes lengths, so a character's offset is measured by folding the text up to it.
    const isMatch = matchFlags[foldText(prefix).length - 1] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  }
  return segments;
}

function markMatches(foldedText: string, terms: string[]): boolean[] {
  const matchFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      matchFlags.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return matchFlags;
}
