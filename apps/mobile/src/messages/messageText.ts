import { convertToPlainText, removeCitations } from '@branchlight/design/markdown';

import type { Message } from '../api/schema';

const PREVIEW_SOURCE_LENGTH = 300;
const LIST_MARKER_PATTERN = /^ *• (\[[ x]\] )?/gm;

/** Returns the start of `message` as one line of plain text. */
export function getMessagePreview({ role, content, attachments }: Message): string {
  const source = content.slice(0, PREVIEW_SOURCE_LENGTH);
  const text =
    role === 'user'
      ? source
      : convertToPlainText(removeCitations(source)).replace(LIST_MARKER_PATTERN, '');
  return text.replace(/\s+/g, ' ').trim() || (attachments[0]?.fileName ?? 'No text');
}
