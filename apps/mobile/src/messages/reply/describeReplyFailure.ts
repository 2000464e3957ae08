import type { IconName, Tone } from '@branchlight/design';

import type { Message } from '../../api/schema';

interface FailureDescription {
  icon: IconName;
  tone: Tone;
  title: string;
}

export function describeReplyFailure(
  reply: Message,
  providerLabel = 'The provider',
): FailureDescription {
  switch (reply.errorCode) {
    case 'model_busy':
      return { icon: 'timer-sand', tone: 'warning', title: 'Model busy, retry' };
    case 'model_timeout':
      return { icon: 'clock-alert-outline', tone: 'warning', title: 'The model timed out' };
    case 'reply_interrupted':
      return { icon: 'connection', tone: 'warning', title: 'The reply was interrupted' };
    case 'empty_reply':
      return { icon: 'message-off-outline', tone: 'warning', title: 'The model gave no answer' };
    case 'context_too_long':
      return { icon: 'text-long', tone: 'warning', title: 'This is too long for the model' };
    case 'content_refused':
      return { icon: 'cancel', tone: 'warning', title: 'The model declined this request' };
    case 'invalid_key':
      return {
        icon: 'key-alert-outline',
        tone: 'danger',
        title: `${providerLabel} did not accept your key`,
      };
    case 'quota_exhausted':
      return {
        icon: 'key-alert-outline',
        tone: 'danger',
        title: `${providerLabel} says your key is out of quota`,
      };
    default:
      return { icon: 'alert-circle-outline', tone: 'danger', title: 'The model couldn’t answer' };
  }
}

export function isKeyFailure({ errorCode }: Message): boolean {
  return errorCode === 'invalid_key' || errorCode === 'quota_exhausted';
}
