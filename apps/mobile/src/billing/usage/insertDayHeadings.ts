import { isSameDay } from 'date-fns';

import type { CreditHistoryEntry } from '../../api/schema';
import { formatDay } from './formatDay';

/** A string is the heading of the entries that follow it. */
export type HistoryListItem = string | CreditHistoryEntry;

export function insertDayHeadings(entries: CreditHistoryEntry[]): HistoryListItem[] {
  return entries.flatMap((entry, index) => {
    const previousEntry = entries[index - 1];
    const continuesDay = previousEntry && isSameDay(previousEntry.createdAt, entry.createdAt);
    return continuesDay ? [entry] : [formatDay(new Date(entry.createdAt)), entry];
  });
}
