import { createThemedStyles } from '@branchlight/design';
import { useRecyclingState } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Conversation } from '../api/schema';
import { ConversationSummary } from './ConversationSummary';
import { SwipeAction } from './SwipeAction';
import type { ConversationAction, ConversationActionHandler } from './useConversationActions';

interface ConversationRowProps {
  conversation: Conversation;
  updateTime: string;
  searchTerms?: string[];
  onAction: ConversationActionHandler;
}

const SWIPE_ACTIONS = [
  { name: 'rename', label: 'Rename', icon: 'pencil-outline', tone: 'neutral' },
  { name: 'delete', label: 'Delete', icon: 'trash-can-outline', tone: 'danger' },
] as const;

const ACCESSIBILITY_ACTIONS = [
  { name: 'share', label: 'Share' },
  ...SWIPE_ACTIONS.map(({ name, label }) => ({ name, label })),
];

export const ConversationRow = memo(function ConversationRow({
  conversation,
  updateTime,
  searchTerms,
  onAction,
}: ConversationRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [conversation.id]);

  // The list reuses this row for other conversations.
  useLayoutEffect(() => swipeableRef.current?.reset(), [conversation.id]);

  function runAction(action: ConversationAction): void {
    Keyboard.dismiss();
    swipeableRef.current?.close();
    onAction(action, conversation);
  }

  function renderSwipeActions(): ReactElement {
    return (
      <View aria-hidden={!isSwiped} style={styles.actions}>
        {SWIPE_ACTIONS.map(({ name, ...actionProps }) => (
          <SwipeAction key={name} {...actionProps} onPress={() => runAction(name)} />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderSwipeActions}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
    >
      <Pressable
        role="button"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(nativeEvent.actionName as ConversationAction)
        }
        onPress={() => runAction('open')}
        onLongPress={() => runAction('showMenu')}
        style={({ pressed }) => (pressed ? styles.pressedRow : styles.row)}
      >
        <ConversationSummary
          conversation={conversation}
          updateTime={updateTime}
          searchTerms={searchTerms}
        />
      </Pressable>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.background },
  pressedRow: { backgroundColor: colors.surfaceRaised },
  actions: { flexDirection: 'row' },
}));
