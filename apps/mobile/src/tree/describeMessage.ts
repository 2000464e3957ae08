import type { IconName, Tone } from '@branchlight/design';

import type { Message } from '../api/schema';
import { describeSource } from '../merge/describeSource';
import { findMergeJob } from '../merge/findMergeJob';
import { getMessagePreview } from '../messages/messageText';
import { isReplyRunning } from '../messages/replyStatus';
import type { TreeModel } from './treeModel';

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
  const { author, tone } = describeSource(tree, message.id);
  const mergeJob = findMergeJob(tree, message);
  const title = mergeJob ? `Merged · ${mergeJob.excerpts.length} parts` : author;
  const marker = getMarker(message, author, mergeJob !== undefined);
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
    tone,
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

function getMarker(message: Message, author: string, isMergeResult: boolean): Marker | null {
  if (message.status === 'failed') {
    return MARKERS.failed;
  }
  if (isReplyRunning(message)) {
    return MARKERS.running;
  }
  if (isMergeResult) {
    return { label: `By ${author}`, icon: 'call-merge' };
  }
  if (message.kept) {
    return MARKERS.kept;
  }
  if (message.compareGroupId !== null) {
    return MARKERS.compared;
  }
  return message.status === 'cancelled' ? MARKERS.stopped : null;
}
