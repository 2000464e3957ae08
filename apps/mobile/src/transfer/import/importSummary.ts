import { formatCount } from '@branchlight/design';

import type { ImportJob } from '../../api/schema';

export interface AddedCount {
  count: number;
  noun: string;
}

export function listAddedCounts(job: ImportJob): AddedCount[] {
  return [
    { count: job.importedCount, noun: 'chat' },
    { count: job.messageCount, noun: 'message' },
    { count: job.personaCount, noun: 'persona' },
    { count: job.memoryCount, noun: 'memory item' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => ({ count, noun: count === 1 ? noun : `${noun}s` }));
}

export function listImportNotes({ extendedCount, placeholderCount }: ImportJob): string[] {
  const notes = [];
  if (extendedCount > 0) {
    notes.push(`${formatCount(extendedCount, 'chat')} that you imported before got new messages.`);
  }
  if (placeholderCount > 0) {
    const subject = formatCount(
      placeholderCount,
      'image or file wasn’t',
      'images and files weren’t',
    );
    notes.push(`${subject} imported. Your chats show what’s missing.`);
  }
  return notes;
}
