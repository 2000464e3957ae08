import { spacing } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { GeneratedImagePlaceholder } from '../../attachments/GeneratedImagePlaceholder';
import { MessageAttachments } from '../../attachments/MessageAttachments';
import { MergeDivider } from '../../merge/MergeDivider';
import { MergedReplyBody } from '../../merge/MergedReplyBody';
import { ReplyFailureCard } from '../../messages/reply/ReplyFailureCard';
import { ReplyFinishNotice } from '../../messages/reply/ReplyFinishNotice';
import { TrimmedContextNote } from '../../messages/reply/TrimmedContextNote';
import { useReplyOutput } from '../../messages/reply/useReplyOutput';
import { isReplyRunning } from '../../messages/replyStatus';
import { useOpenMessageActions } from '../actions/useOpenMessageActions';
import { ContinueButton } from './ContinueButton';
import { LongPressArea } from './LongPressArea';
import { ReplyHeader } from './ReplyHeader';
import { ReplyToolbar } from './ReplyToolbar';
import type { RowDetails } from './rowDetails';
import { SiblingBodies } from './SiblingBodies';
import { useReplyStepOptions } from './useReplyStepOptions';

interface ReplyContentProps {
  reply: Message;
  details: RowDetails;
  pager: ReactNode;
  isStepped: boolean;
}

export function ReplyContent({
  reply,
  details,
  pager,
  isStepped,
}: ReplyContentProps): ReactElement {
  const { branch, mergeJob, tree, isBlind, isActiveLeaf } = details;
  const { handleLongPress } = useOpenMessageActions(reply);
  const stepOptions = useReplyStepOptions(reply, isStepped);
  const isImage = useReplyOutput(reply) === 'image';
  const isRunning = isReplyRunning(reply);
  const hasText = isRunning ? !isImage : reply.content !== '';

  return (
    <View role="article" aria-label={isActiveLeaf ? 'Latest reply' : 'Reply'} aria-busy={isRunning}>
      {mergeJob && (
        <View style={styles.divider}>
          <MergeDivider job={mergeJob} />
        </View>
      )}
      <TrimmedContextNote reply={reply} />
      <ReplyHeader reply={reply} branch={branch} isBlind={isBlind} />
      <View style={styles.parts}>
        {hasText && (
          <LongPressArea onLongPress={handleLongPress}>
            {mergeJob && tree ? (
              <MergedReplyBody
                key={reply.id}
                {...stepOptions}
                reply={reply}
                job={mergeJob}
                tree={tree}
              />
            ) : (
              <SiblingBodies reply={reply} details={details} isStepped={isStepped} />
            )}
          </LongPressArea>
        )}
        {isRunning && isImage && <GeneratedImagePlaceholder />}
        <MessageAttachments attachments={reply.attachments} align="start" />
        {reply.status === 'failed' ? (
          <ReplyFailureCard reply={reply} isBlind={isBlind} />
        ) : (
          <ReplyFinishNotice
            reply={reply}
            continueButton={isActiveLeaf && <ContinueButton reply={reply} />}
          />
        )}
      </View>
      {isRunning || reply.status === 'failed' ? (
        pager
      ) : (
        <ReplyToolbar reply={reply} details={details} pager={pager} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { paddingTop: spacing.md },
  parts: { gap: spacing.md },
});
