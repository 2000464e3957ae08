import { Markdown, type MarkdownProps } from '@branchlight/design/markdown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { Message } from '../../api/schema';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { useOpenUrl } from '../../native/useOpenUrl';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { isReplyRunning } from '../replyStatus';
import { useLiveReply, type LiveReply } from '../streaming/liveReplies';
import { StreamingIndicator, type StreamingPhase } from './StreamingIndicator';

interface ReplyBodyProps extends Pick<MarkdownProps, 'renderCitation'> {
  reply: Message;
  /** Renders new text less often, which leaves the frame time to the reply that is being read. */
  isOffscreen?: boolean;
}

const OFFSCREEN_INTERVAL_MS = 1000;
const THROTTLE_OPTIONS = { leading: true, maxWait: OFFSCREEN_INTERVAL_MS };

/** A reply's text, live while it runs. This is the only component that a token renders. */
export function ReplyBody({
  reply,
  isOffscreen = false,
  renderCitation,
}: ReplyBodyProps): ReactElement {
  const { clipboard } = useNativeServices();
  const openUrl = useOpenUrl();
  const isOnline = useConnectionStatus() === 'online';
  const liveReply = useLiveReply(reply.id);
  const isRunning = isReplyRunning(reply);
  const [throttledText] = useDebounce(liveReply.text, OFFSCREEN_INTERVAL_MS, THROTTLE_OPTIONS);
  const liveText = isOffscreen ? throttledText : liveReply.text;

  return (
    <View>
      <Markdown
        key={reply.id}
        text={(isRunning && liveText) || reply.content}
        isStreaming={isRunning}
        onLinkPress={openUrl}
        onCopyCode={clipboard.copyText}
        renderCitation={renderCitation}
      />
      {isRunning && <StreamingIndicator phase={isOnline ? getPhase(liveReply) : 'reconnecting'} />}
    </View>
  );
}

function getPhase({ text, isReasoning, isDisconnected }: LiveReply): StreamingPhase {
  if (isDisconnected) {
    return 'reconnecting';
  }
  if (isReasoning) {
    return 'reasoning';
  }
  return text === '' ? 'waiting' : 'writing';
}
