import type { Message } from '../../apps/mobile/src/api/schema';

const CONTENT = 'One sentence of a reply that weighs two options. '.repeat(30);

/** Each branch forks from the message at half the index of its own first message. */
export function generateMessages(messageCount: number, branchLength: number): Message[] {
  return Array.from({ length: messageCount }, (_, index) => {
    const parentIndex = index % branchLength === 0 ? index / 2 : index - 1;
    return {
      id: String(index),
      parentId: index === 0 ? null : String(parentIndex),
      branchId: String(Math.floor(index / branchLength)),
      content: CONTENT,
      createdAt: new Date(index).toISOString(),
    } as Message;
  });
}
