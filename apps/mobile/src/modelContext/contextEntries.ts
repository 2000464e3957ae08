import { formatCount } from '@branchlight/design';

import type { ContextMessage, ContextPreview } from '../api/schema';

export interface ContextPart {
  title?: string;
  text?: string;
  tokenCount?: number;
  isTrimmed?: boolean;
}

export type ContextEntry =
  | { type: 'heading'; title: string }
  | { type: 'part'; part: ContextPart; isFirst: boolean; isLast: boolean };

/** Flattens `preview` into list entries, in the order in which the model reads them. */
export function buildContextEntries({
  persona,
  memoryItems,
  files,
  messages,
}: ContextPreview): ContextEntry[] {
  const personaPart = persona
    ? { title: persona.name, text: persona.instructions }
    : { text: 'No persona is sent.' };
  const memoryParts = memoryItems.length > 0 ? memoryItems : [{ text: 'No memory is sent.' }];
  const fileParts = files.map((file) => ({ ...file, title: file.fileName }));
  const messageParts = messages.map((message, index) =>
    describeTurn(message, index === messages.length - 1),
  );

  return [
    ...buildSection('Persona', [personaPart]),
    ...buildSection('Memory', memoryParts),
    ...buildSection(formatCount(files.length, 'file'), fileParts),
    ...buildSection(formatCount(messages.length, 'message'), messageParts),
  ];
}

function describeTurn(message: ContextMessage, isLast: boolean): ContextPart {
  const { messageId, role, preview, tokenCount, isTrimmed } = message;
  const author = role === 'user' ? 'You' : 'Reply';
  const isDraft = isLast && messageId === null;
  return { title: isDraft ? 'Your draft' : author, text: preview, tokenCount, isTrimmed };
}

function buildSection(title: string, parts: ContextPart[]): ContextEntry[] {
  const partEntries = parts.map((part, index) => ({
    type: 'part' as const,
    part,
    isFirst: index === 0,
    isLast: index === parts.length - 1,
  }));
  return parts.length === 0 ? [] : [{ type: 'heading', title }, ...partEntries];
}
