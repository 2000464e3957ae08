import {
  convertFormulasToText,
  convertToPlainText,
  removeCitations,
} from '@branchlight/design/markdown';

import type { Message } from '../api/schema';

const PREVIEW_SOURCE_LENGTH = 300;
const LIST_MARKER_PATTERN = /^ *• (\[[ x]\] )?/gm;
/** The end of a heading, list item or table row, which would read as part of the next line. */
const UNPUNCTUATED_LINE_END_PATTERN = /([^\s.,:;!?…。])[ \t]*\n\s*(?=\S)/g;

/** Returns the start of `message` as one line of plain text. */
export function getMessagePreview({ role, content, attachments }: Message): string {
  const source = content.slice(0, PREVIEW_SOURCE_LENGTH);
  const text =
    role === 'user'
      ? source
      : convertToPlainText(convertFormulasToText(removeCitations(source)))
          .replace(LIST_MARKER_PATTERN, '')
          .replace(UNPUNCTUATED_LINE_END_PATTERN, '$1 · ');
  return text.replace(/\s+/g, ' ').trim() || (attachments[0]?.fileName ?? 'No text');
}
