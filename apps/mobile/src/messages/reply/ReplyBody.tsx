import { Markdown, type MarkdownProps } from '@branchlight/design/markdown';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Message } from '../../api/schema';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { useOpenUrl } from '../../native/useOpenUrl';
import { isReplyRunning } from '../replyStatus';
import { StreamingIndicator } from './StreamingIndicator';
import { useReplyText, type TextStepLimits } from './useReplyText';

export interface ReplyStepOptions extends TextStepLimits {
  /** The height that the body keeps at least, until all of its text is rendered. */
  minPartialHeight?: number;
}

interface ReplyBodyProps extends Pick<MarkdownProps, 'renderCitation'>, ReplyStepOptions {
  reply: Message;
  /** Follows the text of a finished reply, once all of that text is rendered. */
  footer?: ReactNode;
}

/** A reply's text, live while it runs. This is the only component that a token renders. */
export function ReplyBody({
  reply,
  footer,
  renderCitation,
  minPartialHeight,
  ...stepLimits
}: ReplyBodyProps): ReactElement {
  const { clipboard } = useNativeServices();
  const openUrl = useOpenUrl();
  const text = useReplyText(reply, stepLimits);
  const isRunning = isReplyRunning(reply);
  const isPartial = isRunning || text !== reply.content;

  return (
    <>
      <View style={isPartial && { minHeight: minPartialHeight }}>
        <Markdown
          text={text}
          isStreaming={isPartial}
          recyclingKey={reply.id}
          onLinkPress={openUrl}
          onCopyCode={clipboard.copyText}
          renderCitation={renderCitation}
        />
        {isRunning && <StreamingIndicator replyId={reply.id} hasText={text !== ''} />}
      </View>
      {!isPartial && footer}
    </>
  );
}
