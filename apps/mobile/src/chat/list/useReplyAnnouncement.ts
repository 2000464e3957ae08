import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Message } from '../../api/schema';
import { isReplyRunning } from '../../messages/replyStatus';

/** Tells a screen reader when the reply at the end of the list stops running. */
export function useReplyAnnouncement(lastMessage: Message): void {
  const runningReplyIdRef = useRef<string | null>(null);

  useEffect(() => {
    const isRunning = isReplyRunning(lastMessage);
    if (!isRunning && runningReplyIdRef.current === lastMessage.id) {
      const hasFailed = lastMessage.status === 'failed';
      AccessibilityInfo.announceForAccessibility(hasFailed ? 'Reply failed' : 'Reply finished');
    }
    runningReplyIdRef.current = isRunning ? lastMessage.id : null;
  }, [lastMessage]);
}
