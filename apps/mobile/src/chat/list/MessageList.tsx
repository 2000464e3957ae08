import { spacing, Text } from '@branchlight/design';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Message } from '../../api/schema';
import type { ConversationTree } from '../../messages/conversationTree';
import { indexMessages } from '../../messages/messageIndex';
import { isReplyRunning } from '../../messages/replyStatus';
import { useIsSending } from '../../messages/sending/pendingMessages';
import { findMessage, getBranchLeaf, getPath } from '../../messages/treeTraversal';
import { useOpenBranch } from '../useOpenBranch';
import { useHighlightedMessageId } from './FocusHighlight';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { PathFooter } from './PathFooter';
import { getRowDetails } from './rowDetails';
import { IsScrollingContext, useScrollActivity } from './scrollActivity';
import { useAutoScroll } from './useAutoScroll';
import { useDeferredPrepend } from './useDeferredPrepend';
import { useDrawDistance } from './useDrawDistance';
import { useInitialScroll } from './useInitialScroll';
import { useReplyAnnouncement } from './useReplyAnnouncement';
import { useRevealRow } from './useRevealRow';
import { useSteppedRows } from './useSteppedRows';

interface MessageListProps {
  tree: ConversationTree;
  lastMessage: Message;
  /** Whether the composer is about to branch from `lastMessage` or edit it. */
  isForking: boolean;
  /** The list opens at this message instead of at the end. */
  focusedMessageId: string | null;
}

/** Larger than any row, so that the scroll view clamps the initial offset to its end. */
const END_OF_ROW = { viewOffset: 1_000_000 };
/** Android ignores `interactive`. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'android' ? 'on-drag' : 'interactive';

export function MessageList({
  tree,
  lastMessage,
  isForking,
  focusedMessageId,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<Message>>(null);
  const drawDistance = useDrawDistance(tree.branchesById.get(lastMessage.branchId)?.id);
  const path = useMemo(
    () => getPath(indexMessages(tree.messages), lastMessage.id),
    [tree.messages, lastMessage.id],
  );
  const focusedMessage = focusedMessageId && path.find(({ id }) => id === focusedMessageId);
  const startsAtEnd = !focusedMessage || isReplyRunning(focusedMessage);
  const highlightedId = useHighlightedMessageId(focusedMessageId);
  const { firstSteppedIndex, startSteps, endSteps, handleScrollOffset } = useSteppedRows(
    listRef,
    lastMessage.id,
  );
  const { recordScroll, isScrolling } = useScrollActivity();
  const handleOffsetChange = useLatestCallback((offset: number) => {
    recordScroll();
    handleScrollOffset(offset);
  });
  const { scrollProps, isAwayFromEnd, isDragging, startFollowing, stopFollowing } = useAutoScroll(
    listRef,
    startsAtEnd,
    handleOffsetChange,
  );
  const { rows, isRestoringPosition, handleLayoutCommit, touchProps } = useDeferredPrepend(
    listRef,
    path,
    () => isScrolling() || isDragging(),
  );
  const hasEarlierMessages = Boolean(rows[0]?.parentId);
  const { revealRow, isRevealing } = useRevealRow(listRef, hasEarlierMessages);
  const { isScrollingToInitialRow, handleLoad } = useInitialScroll(!startsAtEnd);
  const openBranch = useOpenBranch(lastMessage.conversationId);
  const isSending = useIsSending(lastMessage.conversationId);
  useReplyAnnouncement(lastMessage);

  useEffect(() => {
    if (isSending || isForking) {
      startFollowing();
    }
  }, [isSending, isForking, startFollowing]);

  const selectSibling = useLatestCallback((message: Message, siblingId: string) => {
    stopFollowing();
    openBranch(siblingId);
    const index = rows.indexOf(message);
    revealRow(index);
    const sibling = findMessage(tree, siblingId);
    if (sibling) {
      startSteps({ index, leafId: getBranchLeaf(tree, sibling).id });
    }
  });

  function jumpToLatest(): void {
    endSteps();
    startFollowing();
  }

  // FlashList measures every row when it renders, which it skips only if all props are stable.
  const renderRow = useCallback<ListRenderItem<Message>>(
    ({ item, index }) => (
      <MessageRow
        {...getRowDetails(tree, item)}
        message={item}
        isHighlighted={item.id === highlightedId}
        isStepped={index >= firstSteppedIndex}
        onSelectSibling={selectSibling}
      />
    ),
    [tree, highlightedId, firstSteppedIndex, selectSibling],
  );
  const footer = useMemo(
    () => (isForking ? null : <PathFooter tree={tree} leaf={lastMessage} />),
    [isForking, tree, lastMessage],
  );

  return (
    <View {...touchProps} style={styles.container}>
      <IsScrollingContext value={isScrolling}>
        <FlashList
          {...scrollProps}
          ref={listRef}
          aria-label="Messages"
          data={rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          initialScrollIndex={startsAtEnd ? rows.length - 1 : rows.indexOf(focusedMessage)}
          initialScrollIndexParams={startsAtEnd ? END_OF_ROW : undefined}
          drawDistance={
            isRevealing || isScrollingToInitialRow || isRestoringPosition ? 0 : drawDistance
          }
          onLoad={handleLoad}
          onCommitLayoutEffect={handleLayoutCommit}
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={hasEarlierMessages ? EarlierMessagesNote : null}
          ListFooterComponent={footer}
          ListFooterComponentStyle={styles.footer}
          contentContainerStyle={styles.content}
        />
      </IsScrollingContext>
      {isAwayFromEnd && <JumpToLatestButton onPress={jumpToLatest} />}
    </View>
  );
}

function EarlierMessagesNote(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      Earlier messages haven’t downloaded yet
    </Text>
  );
}

/** Siblings share a key, so that the list keeps its position when one replaces another. */
function getRowKey(message: Message): string {
  return message.parentId ?? 'root';
}

function getRowType(message: Message): string {
  return message.role;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.lg },
  note: { padding: spacing.lg },
});
