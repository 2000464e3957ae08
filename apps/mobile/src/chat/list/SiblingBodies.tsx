import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { useIdleValue } from '../../common/useIdleValue';
import { ReplyBody } from '../../messages/reply/ReplyBody';
import type { RowDetails } from './rowDetails';
import { useReplyStepOptions } from './useReplyStepOptions';

interface SiblingBodiesProps {
  reply: Message;
  details: RowDetails;
  isStepped: boolean;
}

interface SiblingBodyProps {
  reply: Message;
  isStepped: boolean;
  isHidden: boolean;
}

type RepliesByIndex = ReadonlyMap<number, Message | undefined>;

const NO_REPLIES: RepliesByIndex = new Map();

/**
 * Shows the text of `reply`, and prerenders that of its adjacent siblings in hidden views. A switch
 * to one of them only changes which view is hidden. Mounting and unmounting wait for an idle thread.
 */
export function SiblingBodies({ reply, details, isStepped }: SiblingBodiesProps): ReactNode {
  const { siblingIndex, prerenderedPreviousReply, prerenderedNextReply } = details;
  const replies = useMemo(
    () =>
      prerenderedPreviousReply || prerenderedNextReply
        ? new Map([
            [siblingIndex - 1, prerenderedPreviousReply],
            [siblingIndex, reply],
            [siblingIndex + 1, prerenderedNextReply],
          ])
        : NO_REPLIES,
    [siblingIndex, reply, prerenderedPreviousReply, prerenderedNextReply],
  );
  const mountedReplies = new Map(useIdleValue(replies, NO_REPLIES)).set(siblingIndex, reply);

  // The key is not the reply's id, so that a recycled row keeps its views.
  return [...mountedReplies].map(
    ([index, mountedReply]) =>
      mountedReply && (
        <SiblingBody
          key={index}
          reply={mountedReply}
          isStepped={isStepped}
          isHidden={index !== siblingIndex}
        />
      ),
  );
}

const SiblingBody = memo(function SiblingBody({
  reply,
  isStepped,
  isHidden,
}: SiblingBodyProps): ReactElement {
  const stepOptions = useReplyStepOptions(reply, isStepped || isHidden);
  // A hidden reply has only its first screen. One that was just shown loses the rest when idle.
  const isTruncated = useIdleValue(isHidden, isHidden) && isHidden;
  const maxLength = isTruncated ? stepOptions.maxInitialLength : undefined;

  // `Activity` would detach and attach the gesture handler of each table and code block.
  return (
    <View style={isHidden && styles.hidden}>
      <ReplyBody {...stepOptions} reply={reply} maxLength={maxLength} />
    </View>
  );
});

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
