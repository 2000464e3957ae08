import { Chip, getBranchTone, spacing, Text } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { getUndecidedGroups } from '../../compare/comparisonSelectors';
import type { ConversationTree } from '../../messages/conversationTree';
import { useIsSending } from '../../messages/sending/pendingMessages';
import { getChildren } from '../../messages/treeTraversal';
import { useSwitchBranch } from '../../messages/useSwitchBranch';
import { useMessageCommands } from '../actions/messageCommands';

interface PathFooterProps {
  tree: ConversationTree;
  leaf: Message;
}

/** Offers what follows the end of the path, where there is more than the composer. */
export function PathFooter({ tree, leaf }: PathFooterProps): ReactNode {
  const switchBranch = useSwitchBranch(leaf.conversationId);
  const { openDialog } = useMessageCommands();
  const isSending = useIsSending(leaf.conversationId);
  const children = getChildren(tree, leaf.id);

  if (isSending) {
    return null;
  }
  if (getUndecidedGroups(tree, leaf.id).length > 0) {
    return (
      <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
        Until you keep one, none of these answers is sent with your next message.
      </Text>
    );
  }
  if (children.length === 0) {
    return (
      leaf.role === 'user' && (
        <View style={styles.chips}>
          <Chip
            icon="reply-outline"
            label="Get an answer"
            tone="accent"
            onPress={() => openDialog({ type: 'regenerate', messageId: leaf.id })}
          />
        </View>
      )
    );
  }
  return (
    <View style={styles.chips}>
      <Text variant="caption" color="textSecondary">
        Continues in
      </Text>
      {children.map((child) => {
        const branch = tree.branchesById.get(child.branchId);
        return (
          branch && (
            <Chip
              key={branch.id}
              icon="source-branch"
              label={branch.name}
              tone={getBranchTone(branch.colorIndex)}
              onPress={() => switchBranch(child.id)}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
