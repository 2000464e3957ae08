import type { showToast } from '@branchlight/design';

import type { KeyTestOutcome } from '../../api/schema';

type ToastContent = Parameters<typeof showToast>[0];

export function describeKeyTest(outcome: KeyTestOutcome, providerLabel: string): ToastContent {
  const toasts: Record<KeyTestOutcome, ToastContent> = {
    accepted: { type: 'success', title: `Your ${providerLabel} key works` },
    rejected: {
      type: 'error',
      title: `${providerLabel} did not accept your key`,
      message: 'It may have been revoked or may have expired.',
    },
    quota_exhausted: {
      type: 'error',
      title: `Your ${providerLabel} quota is used up`,
      message: `The key is valid. Add funds or raise your limit with ${providerLabel}.`,
    },
    provider_busy: {
      type: 'info',
      title: `${providerLabel} is busy`,
      message: 'Test the key again in a moment.',
    },
    inconclusive: {
      type: 'info',
      title: `Couldn’t check with ${providerLabel}`,
      message: 'Your key may still work. Try again later.',
    },
  };
  return toasts[outcome];
}
