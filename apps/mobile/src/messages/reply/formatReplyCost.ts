import type { Message } from '../../api/schema';
import { formatCredits } from '../../billing/formatCredits';
import { isReplyRunning } from '../replyStatus';

/** Returns null for a reply that has no cost to show: a running, failed or imported one. */
export function formatReplyCost(reply: Message): string | null {
  if (isReplyRunning(reply) || reply.status === 'failed') {
    return null;
  }
  if (reply.isKeyPaid) {
    return 'Your key';
  }
  return reply.creditsCharged > 0 ? formatCredits(reply.creditsCharged) : null;
}
