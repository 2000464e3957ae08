import { replaceEqualDeep } from '@tanstack/react-query';

import type { StartEvent } from '../../api/schema';
import {
  mergeMessages,
  selectActiveLeafId,
  type ConversationSnapshot,
} from '../conversationSnapshot';

const EMPTY_RECORDS = { messages: [], branches: [], compareGroups: [], mergeJobs: [] };

/** Adds the records that a request created. Without `snapshot`, it created the conversation too. */
export function mergeStartEvent(
  snapshot: ConversationSnapshot | undefined,
  { conversation, messages, branches, compareGroup }: StartEvent,
): ConversationSnapshot {
  const previous = snapshot ?? { ...EMPTY_RECORDS, revision: 0 };
  return {
    ...previous,
    conversation,
    messages: mergeMessages(previous.messages, messages),
    branches: upsertRecords(previous.branches, branches),
    compareGroups: upsertRecords(previous.compareGroups, compareGroup ? [compareGroup] : []),
    activeLeafId: selectActiveLeafId(snapshot, conversation.activeLeafId, previous.messages),
  };
}

function upsertRecords<Item extends { id: string }>(current: Item[], incoming: Item[]): Item[] {
  const recordsById = new Map([...current, ...incoming].map((record) => [record.id, record]));
  return replaceEqualDeep(current, [...recordsById.values()]);
}
