import type { StateBlock, StateInline } from 'markdown-it';

import { getLineText } from './formulaRules';

const CITATION = /\[\^(\d+)\]/y;

export function tokenizeCitation(state: StateInline, isSilent: boolean): boolean {
  CITATION.lastIndex = state.pos;
  const digits = CITATION.exec(state.src)?.[1];
  if (digits === undefined) {
    return false;
  }

  if (!isSilent) {
    state.push('citation', '', 0).content = digits;
  }
  state.pos = CITATION.lastIndex;
  return true;
}

/** Keeps `[^1]: source` visible. CommonMark would hide it as a link reference definition. */
export function tokenizeFootnote(state: StateBlock, startLine: number): boolean {
  const lineText = getLineText(state, startLine);
  if (!/^\[\^[^\]]+\]:/.test(lineText)) {
    return false;
  }

  state.line = startLine + 1;
  state.push('paragraph_open', 'p', 1).map = [startLine, state.line];
  state.push('inline', '', 0).content = lineText;
  state.push('paragraph_close', 'p', -1);
  return true;
}
