import { useKeyedState } from '@branchlight/design';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { ReplyBody } from '../../messages/reply/ReplyBody';
import type { RowDetails } from './rowDetails';
import { useReplyStepOptions } from './useReplyStepOptions';
import { useValueAfterScroll } from './useValueAfterScroll';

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

type RepliesByKey = ReadonlyMap<number, Message | undefined>;

const NO_REPLIES: RepliesByKey = new Map();

/**
 * Shows the text of `reply`, and prerenders its adjacent siblings in hidden views, so that a switch
 * neither parses nor renders their Markdown. No prerender starts while the list scrolls, which
 * includes following a streaming reply.
 */
export function SiblingBodies({ reply, details, isStepped }: SiblingBodiesProps): ReactNode {
  const { siblingIndex, prerenderedPreviousReply, prerenderedNextReply } = details;
  // Keys count from the first sibling that the row shows, so that a recycled row keeps its views.
  const [initialIndex] = useKeyedState(reply.parentId ?? undefined, () => siblingIndex);
  const visibleKey = siblingIndex - initialIndex;
  const replies = useMemo(
    () =>
      prerenderedPreviousReply || prerenderedNextReply
        ? new Map([
            [visibleKey - 1, prerenderedPreviousReply],
            [visibleKey, reply],
            [visibleKey + 1, prerenderedNextReply],
          ])
        : NO_REPLIES,
    [visibleKey, reply, prerenderedPreviousReply, prerenderedNextReply],
  );
  const mountedReplies = new Map(useValueAfterScroll(replies, NO_REPLIES)).set(visibleKey, reply);

  // Just after the row is recycled, the map still has the replies of another fork.
  return [...mountedReplies].map(
    ([key, mountedReply]) =>
      mountedReply?.parentId === reply.parentId && (
        <SiblingBody
          key={key}
          reply={mountedReply}
          isStepped={isStepped}
          isHidden={key !== visibleKey}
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
  // A long hidden reply keeps only its first screen. The rest is not unmounted during the switch.
  const hasStayedHidden = useValueAfterScroll(isHidden, isHidden);
  const maxTotalLength = isHidden && hasStayedHidden ? stepOptions.maxInitialLength : undefined;

  // Flattening this view, or using `Activity`, would detach the gesture handlers of its tables.
  return (
    <View collapsable={false} style={isHidden && styles.hidden}>
      <ReplyBody {...stepOptions} reply={reply} maxTotalLength={maxTotalLength} />
    </View>
  );
});

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
