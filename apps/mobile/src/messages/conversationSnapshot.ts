import { replaceEqualDeep } from '@tanstack/react-query';

import type { Message, MessagePage } from '../api/schema';

/** Everything that the device holds of one conversation. It is persisted, so it is plain JSON. */
export type ConversationSnapshot = Pick<
  MessagePage,
  'conversation' | 'branches' | 'compareGroups' | 'mergeJobs'
> & {
  messages: Message[];
  /** The leaf that this device shows. `conversation.activeLeafId` is the server's. */
  activeLeafId: string | null;
  /** `messages` has every change up to this revision. Null until the first download ends. */
  revision: number | null;
};

/** Adds one page. The caller advances `revision` after the last page. */
export function mergeMessagePage(
  snapshot: ConversationSnapshot | undefined,
  page: MessagePage,
): ConversationSnapshot {
  const branchIds = new Set(page.branches.map((branch) => branch.id));
  const merged = mergeMessages(snapshot?.messages ?? [], page.items);
  const surviving = merged.filter((message) => branchIds.has(message.branchId));
  const messages = surviving.length === merged.length ? merged : surviving;

  return {
    // As the first key, `messages` keeps its offset in the JSON, so unchanged chunks stay stored.
    messages,
    conversation: replaceEqualDeep(snapshot?.conversation, page.conversation),
    branches: replaceEqualDeep(snapshot?.branches, page.branches),
    compareGroups: replaceEqualDeep(snapshot?.compareGroups, page.compareGroups),
    mergeJobs: replaceEqualDeep(snapshot?.mergeJobs, page.mergeJobs),
    activeLeafId: selectActiveLeafId(snapshot, page.activeLeafId, messages),
    revision: snapshot?.revision ?? null,
  };
}

/** A branch that was selected offline stays selected until the server's leaf moves. */
export function selectActiveLeafId(
  snapshot: ConversationSnapshot | undefined,
  serverLeafId: string | null,
  messages: Message[],
): string | null {
  const keepsLocalLeaf =
    snapshot?.conversation.activeLeafId === serverLeafId &&
    messages.some((message) => message.id === snapshot.activeLeafId);
  return keepsLocalLeaf ? snapshot.activeLeafId : serverLeafId;
}

/**
 * Pages and stream events can arrive in either order, so the higher `revision` wins. Unchanged
 * messages keep their identity, which lets their rows skip rendering.
 */
export function mergeMessages(current: Message[], incoming: Message[]): Message[] {
  if (incoming.length === 0) {
    return current;
  }
  const unmatchedById = new Map(incoming.map((message) => [message.id, message]));
  const updated = current.map((message) => {
    const replacement = unmatchedById.get(message.id);
    unmatchedById.delete(message.id);
    return replacement && replacement.revision > message.revision ? replacement : message;
  });
  const merged = [...updated, ...unmatchedById.values()];
  return merged.every((message, index) => message === current[index]) ? current : merged;
}
