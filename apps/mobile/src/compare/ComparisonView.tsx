import { Screen, SegmentedControl, spacing, StackHeader } from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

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

const MIN_ONE_LINE_HEIGHT = 480;
const MIN_TWO_LINE_HEIGHT = 640;

/** In a short window or with large text, the prompt gives up its height to the answers. */
function usePromptLineCount(): number {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  if (scaledHeight < MIN_ONE_LINE_HEIGHT) {
    return 0;
  }
  return scaledHeight < MIN_TWO_LINE_HEIGHT ? 1 : 2;
}

export function ComparisonView({ comparison, tree }: ComparisonViewProps): ReactElement {
  const { group, prompt, answers } = comparison;
  const navigation = useStackNavigation();
  const promptLineCount = usePromptLineCount();
  const promptSummary = <PromptSummary prompt={prompt} lineCount={promptLineCount} />;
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
              {promptLineCount === 0 && promptSummary}
              {group.keptMessageId === null && <BlindModeButton comparison={comparison} />}
            </>
          }
        />
      }
    >
      {promptLineCount > 0 && promptSummary}
      <SegmentedControl
        label="View"
        options={PANELS}
        value={panel}
        onChange={setPanel}
        style={[styles.panelControl, promptLineCount === 0 && styles.belowHeader]}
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
  panelControl: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  belowHeader: { marginTop: spacing.sm },
});
