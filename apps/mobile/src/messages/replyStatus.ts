import type { Message } from '../api/schema';

export function isReplyRunning(message: Message): boolean {
  return message.status === 'pending' || message.status === 'streaming';
}
