import { formatCount } from '@branchlight/design';

export function formatCredits(creditAmount: number): string {
  return formatCount(creditAmount, 'credit');
}
