import { spacing } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { ComparisonCard } from '../../compare/ComparisonCard';
import { getUndecidedGroups } from '../../compare/comparisonSelectors';
import { BranchDivider } from './BranchDivider';
import { PromptBubble } from './PromptBubble';
import type { RowDetails } from './rowDetails';

interface PromptContentProps {
  prompt: Message;
  details: RowDetails;
  pager: ReactNode;
}

export function PromptContent({
  prompt,
  details: { branch, tree },
  pager,
}: PromptContentProps): ReactElement {
  const startsBranch = branch?.isRoot === false && branch.forkMessageId === prompt.parentId;

  return (
    <>
      {startsBranch && <BranchDivider branch={branch} />}
      <PromptBubble prompt={prompt} />
      {pager}
      {tree &&
        getUndecidedGroups(tree, prompt.id).map((group) => (
          <View key={group.id} style={styles.comparison}>
            <ComparisonCard group={group} tree={tree} />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  comparison: { paddingTop: spacing.md },
});
