import type { Message } from '../api/schema';

export interface MessageIndex {
  messagesById: ReadonlyMap<string, Message>;
  /** Children are in creation order. The key `null` holds the messages that have no parent. */
  childrenByParentId: ReadonlyMap<string | null, readonly Message[]>;
}

// Several components read one conversation at a time, and a branch switch keeps `messages`.
const indexCache = new WeakMap<readonly Message[], MessageIndex>();

export function indexMessages(messages: readonly Message[]): MessageIndex {
  const index = indexCache.get(messages) ?? createIndex(messages);
  indexCache.set(messages, index);
  return index;
}

function createIndex(messages: readonly Message[]): MessageIndex {
  const messagesById = new Map<string, Message>();
  const childrenByParentId = new Map<string | null, Message[]>();
  const forks = new Set<Message[]>();
  for (const message of messages) {
    messagesById.set(message.id, message);
    const siblings = childrenByParentId.get(message.parentId);
    if (siblings) {
      siblings.push(message);
      forks.add(siblings);
    } else {
      childrenByParentId.set(message.parentId, [message]);
    }
  }
  forks.forEach((siblings) => siblings.sort(compareCreationOrder));
  return { messagesById, childrenByParentId };
}

/** `id` breaks ties, so that the order does not depend on the order of download. */
function compareCreationOrder(first: Message, second: Message): number {
  const timeDifference = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return timeDifference || (first.id < second.id ? -1 : 1);
}
