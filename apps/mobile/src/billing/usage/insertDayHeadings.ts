import { format, isSameDay, isThisYear, isToday, isYesterday } from 'date-fns';

import type { CreditHistoryEntry } from '../../api/schema';

/** A string is the heading of the entries that follow it. */
export type HistoryListItem = string | CreditHistoryEntry;

export function insertDayHeadings(entries: CreditHistoryEntry[]): HistoryListItem[] {
  return entries.flatMap((entry, index) => {
    const previousEntry = entries[index - 1];
    const continuesDay = previousEntry && isSameDay(previousEntry.createdAt, entry.createdAt);
    return continuesDay ? [entry] : [formatDayHeading(entry.createdAt), entry];
  });
}

function formatDayHeading(timestamp: string): string {
  if (isToday(timestamp)) {
    return 'Today';
  }
  if (isYesterday(timestamp)) {
    return 'Yesterday';
  }
  return format(timestamp, isThisYear(timestamp) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}
