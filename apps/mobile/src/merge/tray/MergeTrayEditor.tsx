import {
  Banner,
  Button,
  ConfirmationDialog,
  countCharacters,
  EmptyState,
  formatCount,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import type { ConversationTree } from '../../messages/conversationTree';
import { useStackNavigation } from '../../navigation/routes';
import { MAX_EXCERPT_COUNT, MAX_INSTRUCTIONS_LENGTH, MIN_EXCERPT_COUNT } from '../mergeLimits';
import { useMergeTray } from '../useMergeTray';
import { ExcerptList } from './ExcerptList';
import { InstructionsField } from './InstructionsField';
import { MergeBar } from './MergeBar';
import { describeDroppedExcerpts } from './useCreateMerge';

interface MergeTrayEditorProps {
  conversationId: string;
  tree: ConversationTree;
}

export function MergeTrayEditor({ conversationId, tree }: MergeTrayEditorProps): ReactElement {
  const navigation = useStackNavigation();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const tray = useMergeTray(conversationId, tree);
  const excerptCount = tray.excerpts.length;
  const isEmpty = excerptCount === 0;
  const hasEnoughExcerpts = excerptCount >= MIN_EXCERPT_COUNT;
  const areInstructionsTooLong = countCharacters(tray.instructions) > MAX_INSTRUCTIONS_LENGTH;
  const closeTray = (): void => navigation.goBack();

  return (
    <Screen
      header={
        <StackHeader
          title="Merge tray"
          subtitle={`${excerptCount} of ${MAX_EXCERPT_COUNT} parts`}
          backVariant="close"
          onBack={closeTray}
          actions={
            !isEmpty && (
              <Button
                variant="textNeutral"
                label="Clear"
                onPress={() => setIsConfirmingClear(true)}
              />
            )
          }
        />
      }
    >
      <ScreenScrollView ref={scrollRef}>
        {tray.droppedCount > 0 && (
          <Banner
            icon="tray-alert"
            {...describeDroppedExcerpts(tray.droppedCount)}
            action={{
              label: 'Dismiss',
              onPress: () => tray.updateTray({ excerpts: tray.excerpts }),
            }}
          />
        )}
        {isEmpty ? (
          <EmptyState
            icon="tray"
            tone="purple"
            title="The merge tray is empty"
            message={`Collect ${MIN_EXCERPT_COUNT} to ${MAX_EXCERPT_COUNT} parts from any branch of this chat, then turn them into one answer.`}
            action={{ label: 'Find parts', onPress: closeTray }}
          />
        ) : (
          <>
            <ExcerptList tray={tray} tree={tree} scrollRef={scrollRef} />
            {!hasEnoughExcerpts && (
              <Banner
                tone="purple"
                icon="tray-plus"
                message={`A merge needs at least ${MIN_EXCERPT_COUNT} parts.`}
                action={{ label: 'Find another', onPress: closeTray }}
              />
            )}
            <InstructionsField
              instructions={tray.instructions}
              isTooLong={areInstructionsTooLong}
              onChange={(instructions) => tray.updateTray({ instructions })}
            />
          </>
        )}
      </ScreenScrollView>
      {!isEmpty && (
        <MergeBar
          conversationId={conversationId}
          tray={tray}
          isValid={hasEnoughExcerpts && !areInstructionsTooLong}
        />
      )}
      <ConfirmationDialog
        isOpen={isConfirmingClear}
        title="Clear the merge tray?"
        message={`This removes ${formatCount(excerptCount, 'part')} and your instructions. The messages stay in the chat.`}
        confirmLabel="Clear tray"
        isDestructive
        onClose={() => setIsConfirmingClear(false)}
        onConfirm={() => {
          tray.clearTray();
          setIsConfirmingClear(false);
        }}
      />
    </Screen>
  );
}
