import { Screen, SegmentedControl, spacing, StackHeader } from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MergeTrayPill } from '../merge/MergeTrayPill';
import type { ConversationTree } from '../messages/conversationTree';
import { useStackNavigation } from '../navigation/routes';
import { AnswerPager } from './answers/AnswerPager';
import { BlindModeButton } from './BlindModeButton';
import { summarizeComparison, type Comparison } from './comparisonSelectors';
import { DifferencesPanel } from './differences/DifferencesPanel';
import { PromptSummary } from './PromptSummary';

interface ComparisonViewProps {
  comparison: Comparison;
  tree: ConversationTree;
}

const PANELS = [
  { value: 'answers', label: 'Answers' },
  { value: 'differences', label: 'Differences' },
] as const;

export function ComparisonView({ comparison, tree }: ComparisonViewProps): ReactElement {
  const { group, prompt, answers } = comparison;
  const navigation = useStackNavigation();
  const [panel, setPanel] = useState<(typeof PANELS)[number]['value']>('answers');
  const keptIndex = answers.findIndex(({ reply }) => reply.kept);
  const [columnIndex, setColumnIndex] = useState(Math.max(keptIndex, 0));

  return (
    <Screen
      isFullWidth
      header={
        <StackHeader
          title="Compare"
          subtitle={summarizeComparison(comparison)}
          backVariant="close"
          onBack={() => navigation.goBack()}
          actions={
            <>
              <MergeTrayPill isCompact conversationId={prompt.conversationId} tree={tree} />
              {group.keptMessageId === null && <BlindModeButton comparison={comparison} />}
            </>
          }
        />
      }
    >
      <PromptSummary prompt={prompt} />
      <SegmentedControl
        label="View"
        options={PANELS}
        value={panel}
        onChange={setPanel}
        style={styles.panelControl}
      />
      {panel === 'answers' ? (
        <AnswerPager
          comparison={comparison}
          columnIndex={columnIndex}
          onColumnChange={setColumnIndex}
        />
      ) : (
        <DifferencesPanel comparison={comparison} tree={tree} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panelControl: { marginHorizontal: spacing.lg },
});
