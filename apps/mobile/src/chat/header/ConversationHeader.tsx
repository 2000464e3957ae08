import {
  getBranchTone,
  IconButton,
  spacing,
  StackHeader,
  useIsLargeText,
  type SheetAction,
} from '@branchlight/design';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Branch, Conversation, Message } from '../../api/schema';
import type { ConversationTree } from '../../messages/conversationTree';
import { useIsSending } from '../../messages/sending/pendingMessages';
import { findMessage } from '../../messages/treeTraversal';
import { useStackNavigation } from '../../navigation/routes';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { usePromptPosition } from '../composer/usePromptPosition';
import { ConversationContextSheet } from '../ConversationContextSheet';
import { useOpenCompareSetup } from '../useOpenCompareSetup';
import { BranchSwitcherSheet } from './BranchSwitcherSheet';

interface ConversationHeaderProps {
  conversationId: string;
  tree: ConversationTree;
  onOpenMenu: (conversation: Conversation, overflowActions: SheetAction[]) => void;
}

/** Below this window width, four buttons leave too little room for the title. */
const MIN_FULL_HEADER_WIDTH = 375;

export const ConversationHeader = memo(function ConversationHeader({
  conversationId,
  tree,
  onOpenMenu,
}: ConversationHeaderProps): ReactElement {
  const navigation = useStackNavigation();
  const position = usePromptPosition(conversationId, tree);
  const openCompareSetup = useOpenCompareSetup(conversationId, position);
  const isOffline = useConnectionStatus() !== 'online';
  const isSending = useIsSending(conversationId);
  const [openSheet, setOpenSheet] = useState<'branches' | 'context' | null>(null);
  const { conversation } = tree;
  const branch = findBranch(tree, position.lastMessage);
  const isNarrow = useWindowDimensions().width < MIN_FULL_HEADER_WIDTH;
  const isLargeText = useIsLargeText();
  const isContextInMenu = conversation !== null && (isNarrow || isLargeText);
  const contextAction = {
    icon: 'account-circle-outline',
    label: 'Persona and memory',
    onPress: () => setOpenSheet('context'),
  } as const;

  return (
    <>
      <StackHeader
        title={conversation?.title || 'New chat'}
        subtitle={branch?.name}
        subtitleTone={branch && getBranchTone(branch.colorIndex)}
        titleAction={
          branch && {
            label: `Switch branch, now on ${branch.name}`,
            onPress: () => setOpenSheet('branches'),
          }
        }
        onBack={() => navigation.goBack()}
        actions={
          <>
            {!isContextInMenu && <IconButton {...contextAction} />}
            <IconButton
              icon="view-column-outline"
              label="Compare"
              disabled={isOffline || isSending || position.type === 'edit'}
              onPress={openCompareSetup}
            />
            {branch && (
              <IconButton
                icon="source-branch"
                label="Tree"
                onPress={() => navigation.navigate('Tree', { conversationId })}
              />
            )}
            {conversation && (
              <IconButton
                icon="dots-vertical"
                label="Chat options"
                onPress={() => onOpenMenu(conversation, isContextInMenu ? [contextAction] : [])}
                style={styles.menu}
              />
            )}
          </>
        }
      />
      <BranchSwitcherSheet
        conversationId={conversationId}
        tree={tree}
        activeBranch={branch}
        isOpen={openSheet === 'branches'}
        onClose={() => setOpenSheet(null)}
      />
      <ConversationContextSheet
        conversationId={conversationId}
        position={position}
        isOpen={openSheet === 'context'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
});

/** A message that is still being sent has no branch yet, so its nearest ancestor's is returned. */
function findBranch(tree: ConversationTree, lastMessage: Message | undefined): Branch | undefined {
  let message = lastMessage;
  while (message && !tree.branchesById.has(message.branchId)) {
    message = findMessage(tree, message.parentId);
  }
  return message && tree.branchesById.get(message.branchId);
}

const styles = StyleSheet.create({
  menu: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
