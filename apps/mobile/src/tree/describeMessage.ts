import type { IconName, Tone } from '@branchlight/design';

import type { Message } from '../api/schema';
import { getMessagePreview } from '../messages/messageText';
import { isReplyRunning } from '../messages/replyStatus';
import { getMessageTone, type TreeModel } from './treeModel';

export interface MessageDescription {
  title: string;
  preview: string;
  tone: Tone;
  marker: Marker | null;
  isOnActivePath: boolean;
  accessibleName: string;
}

interface Marker {
  label: string;
  icon: IconName;
  tone?: Tone;
  isAnimated?: boolean;
}

const MARKERS = {
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
  running: { label: 'Writing', icon: 'dots-horizontal', isAnimated: true },
  stopped: { label: 'Stopped', icon: 'stop-circle-outline' },
  kept: { label: 'Kept', icon: 'check-circle' },
  compared: { label: 'Compared', icon: 'view-column-outline' },
} satisfies Record<string, Marker>;

export function describeMessage(model: TreeModel, message: Message): MessageDescription {
  const { tree } = model;
  const mergeJob = tree.mergeJobs.find((job) => job.resultMessageId === message.id);
  const title = mergeJob ? `Merged · ${mergeJob.excerpts.length} parts` : getAuthor(message);
  const marker = getMarker(message, mergeJob !== undefined);
  const preview = getNodePreview(message);
  const nameParts = [
    `${title}: ${preview}`,
    marker?.label,
    `Branch ${tree.branchesById.get(message.branchId)?.name}`,
    message.id === tree.activeLeafId && 'Current message',
  ];
  return {
    title,
    preview,
    tone: getMessageTone(model, message),
    marker,
    isOnActivePath: model.activePathIds.has(message.id),
    accessibleName: nameParts.filter(Boolean).join(', '),
  };
}

export function getNodePreview(message: Message): string {
  if (message.status === 'failed') {
    return 'This reply failed';
  }
  return isReplyRunning(message) ? 'Writing a reply…' : getMessagePreview(message);
}

function getAuthor(message: Message): string {
  return message.role === 'user' ? 'You' : (message.modelLabel ?? 'Assistant');
}

function getMarker(message: Message, isMergeResult: boolean): Marker | null {
  if (message.status === 'failed') {
    return MARKERS.failed;
  }
  if (isReplyRunning(message)) {
    return MARKERS.running;
  }
  if (isMergeResult) {
    return { label: `By ${getAuthor(message)}`, icon: 'call-merge' };
  }
  if (message.kept) {
    return MARKERS.kept;
  }
  if (message.compareGroupId !== null) {
    return MARKERS.compared;
  }
  return message.status === 'cancelled' ? MARKERS.stopped : null;
}
