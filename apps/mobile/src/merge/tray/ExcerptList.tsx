import { Button, Sheet, spacing } from '@branchlight/design';
import { Markdown } from '@branchlight/design/markdown';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { ConversationTree } from '../../messages/conversationTree';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { describeSource } from '../describeSource';
import type { MergeTray } from '../useMergeTray';
import { ExcerptCard } from './ExcerptCard';

interface ExcerptListProps {
  tray: MergeTray;
  tree: ConversationTree;
  /** The enclosing scroll view, which scrolls when a card is dragged to its edge. */
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

/** The excerpts, reordered by dragging or with the buttons in an excerpt's sheet. */
export function ExcerptList({ tray, tree, scrollRef }: ExcerptListProps): ReactElement {
  const { haptics } = useNativeServices();
  const [openExcerptId, setOpenExcerptId] = useState<string | null>(null);
  const openIndex = tray.excerpts.findIndex(({ id }) => id === openExcerptId);
  const openExcerpt = tray.excerpts[openIndex];

  function moveOpenExcerpt(targetIndex: number): void {
    const excerpts = [...tray.excerpts];
    excerpts.splice(targetIndex, 0, ...excerpts.splice(openIndex, 1));
    tray.updateTray({ excerpts });
  }

  const moveButtonProps = {
    variant: 'secondary',
    size: 'compact',
    style: styles.moveButton,
  } as const;
  return (
    <>
      <Sortable.Grid
        data={tray.excerpts}
        customHandle
        rowGap={spacing.md}
        overDrag="vertical"
        activeItemScale={1.03}
        dragActivationDelay={0}
        scrollableRef={scrollRef}
        onDragStart={() => haptics.playEffect('selection')}
        onDragEnd={({ data }) => tray.updateTray({ excerpts: data })}
        renderItem={({ item, index }) => (
          <ExcerptCard
            excerptNumber={index + 1}
            text={item.text}
            source={describeSource(tree, item.sourceMessageId)}
            onOpen={() => setOpenExcerptId(item.id)}
            onRemove={() => tray.removeExcerpt(item.id)}
          />
        )}
      />
      <Sheet
        isOpen={openExcerpt !== undefined}
        title={`Part ${openIndex + 1} of ${tray.excerpts.length}`}
        subtitle={openExcerpt && describeSource(tree, openExcerpt.sourceMessageId).author}
        onClose={() => setOpenExcerptId(null)}
        footer={
          <View style={styles.moveButtons}>
            <Button
              {...moveButtonProps}
              label="Move up"
              icon="arrow-up"
              disabled={openIndex === 0}
              onPress={() => moveOpenExcerpt(openIndex - 1)}
            />
            <Button
              {...moveButtonProps}
              label="Move down"
              icon="arrow-down"
              disabled={openIndex === tray.excerpts.length - 1}
              onPress={() => moveOpenExcerpt(openIndex + 1)}
            />
          </View>
        }
      >
        <Markdown text={openExcerpt?.text ?? ''} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  moveButton: { flexGrow: 1 },
});
