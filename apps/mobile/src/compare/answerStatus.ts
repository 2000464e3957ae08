import type { ColorName, IconName } from '@branchlight/design';

import type { Message } from '../api/schema';

interface AnswerStatus {
  label: string;
  /** Absent while the answer runs. */
  icon?: IconName;
  color: ColorName;
}

const STATUSES: Record<Message['status'] | 'kept', AnswerStatus> = {
  pending: { label: 'Writing', color: 'textTertiary' },
  streaming: { label: 'Writing', color: 'textTertiary' },
  complete: { label: 'Ready', icon: 'check', color: 'textTertiary' },
  cancelled: { label: 'Stopped', icon: 'stop-circle-outline', color: 'textTertiary' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', color: 'danger' },
  kept: { label: 'Kept', icon: 'check-circle', color: 'accent' },
};

export function getAnswerStatus(reply: Message): AnswerStatus {
  return STATUSES[reply.kept ? 'kept' : reply.status];
}
