import { Icon, IconTile, RowGroup, spacing, Text, Touchable } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MergeJob } from '../../api/schema';
import type { ConversationTree } from '../../messages/conversationTree';
import { useStackNavigation } from '../../navigation/routes';
import { showTrayCapacityToast } from '../showTrayCapacityToast';
import { SourceLabel } from '../SourceLabel';
import { useMergeTray } from '../useMergeTray';
import type { CitedExcerpt } from './citedExcerpts';

interface SourceListProps {
  job: MergeJob;
  tree: ConversationTree;
  excerpts: CitedExcerpt[];
  onOpen: (excerpt: CitedExcerpt) => void;
}

export function SourceList({ job, tree, excerpts, onOpen }: SourceListProps): ReactElement {
  const { conversationId } = job;
  const navigation = useStackNavigation();
  const tray = useMergeTray(conversationId, tree);

  function returnExcerptsToTray(): void {
    if (!tray.addExcerpts(excerpts)) {
      showTrayCapacityToast();
      return;
    }
    tray.updateTray({ instructions: tray.instructions || job.instructions });
    navigation.navigate('MergeTray', { conversationId });
  }

  return (
    <RowGroup>
      {excerpts.map((excerpt) => (
        <Touchable
          key={excerpt.excerptNumber}
          aria-label={`Source ${excerpt.excerptNumber}, ${excerpt.source.author}, ${excerpt.source.branchName}`}
          onPress={() => onOpen(excerpt)}
          style={styles.row}
        >
          <SourceLabel excerptNumber={excerpt.excerptNumber} source={excerpt.source} />
          <Icon name="chevron-right" color="textTertiary" />
        </Touchable>
      ))}
      <Touchable onPress={returnExcerptsToTray} style={styles.row}>
        <IconTile size="small" icon="call-merge" />
        <Text variant="captionStrong" color="textSecondary" style={styles.label}>
          Merge these parts again
        </Text>
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
