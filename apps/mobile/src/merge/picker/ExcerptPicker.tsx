import {
  Banner,
  BottomBar,
  Button,
  countCharacters,
  formatNumber,
  Screen,
  spacing,
  StackHeader,
  Text,
  useAnnouncement,
} from '@branchlight/design';
import { segmentMarkdown } from '@branchlight/design/markdown';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Message } from '../../api/schema';
import type { ConversationTree } from '../../messages/conversationTree';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { useStackNavigation } from '../../navigation/routes';
import { describeSource } from '../describeSource';
import { getUncitedContent } from '../getUncitedContent';
import { MAX_EXCERPT_COUNT, MAX_EXCERPT_LENGTH } from '../mergeLimits';
import { useMergeTray } from '../useMergeTray';
import { SegmentCard } from './SegmentCard';

interface ExcerptPickerProps {
  message: Message;
  tree: ConversationTree;
}

function describeSelection(characterCount: number, isInTray: boolean): string {
  if (isInTray) {
    return 'This part is already in the merge tray';
  }
  const limit = formatNumber(MAX_EXCERPT_LENGTH);
  if (characterCount === 0) {
    return `Tap what you want, up to ${limit} characters`;
  }
  const count = `${formatNumber(characterCount)} of ${limit} characters`;
  return characterCount > MAX_EXCERPT_LENGTH
    ? `${count}. Select less, and add the rest as another part.`
    : count;
}

/** Everything that the user selects in `message` becomes one excerpt. */
export function ExcerptPicker({ message, tree }: ExcerptPickerProps): ReactElement {
  const { conversationId } = message;
  const navigation = useStackNavigation();
  const { haptics } = useNativeServices();
  const tray = useMergeTray(conversationId, tree);
  const source = describeSource(tree, message.id);

  const content = getUncitedContent(tree, message);
  const { segments, joinFragments } = useMemo(() => segmentMarkdown(content), [content]);
  const allIds = segments.flatMap((segment) => segment.fragments.map(({ id }) => id));
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(segments.length === 1 ? allIds : []),
  );
  const isAllSelected = selectedIds.size === allIds.length;

  const excerpt = { sourceMessageId: message.id, text: joinFragments(selectedIds) };
  const characterCount = countCharacters(excerpt.text);
  const isTooLong = characterCount > MAX_EXCERPT_LENGTH;
  const isInTray = tray.findExcerpt(excerpt) !== undefined;
  const selectionText = describeSelection(characterCount, isInTray);
  useAnnouncement(isTooLong || isInTray ? selectionText : undefined);

  function changeSelection(fragmentIds: string[], isSelected: boolean): void {
    const otherIds = [...selectedIds].filter((id) => !fragmentIds.includes(id));
    setSelectedIds(new Set(isSelected ? [...otherIds, ...fragmentIds] : otherIds));
    haptics.playEffect('selection');
  }

  function addToTray(): void {
    tray.addExcerpts([excerpt]);
    haptics.playEffect('success');
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Pick parts"
          subtitle={`${source.author} · ${source.branchName}`}
          subtitleTone={source.tone}
          backVariant="close"
          onBack={() => navigation.goBack()}
          actions={
            <Button
              variant="text"
              label={isAllSelected ? 'Select none' : 'Select all'}
              onPress={() => changeSelection(allIds, !isAllSelected)}
            />
          }
        />
      }
    >
      <FlatList
        data={segments}
        extraData={selectedIds}
        initialNumToRender={16}
        renderItem={({ item }) => (
          <SegmentCard
            segment={item}
            selectedIds={selectedIds}
            onSelectionChange={changeSelection}
          />
        )}
        contentContainerStyle={styles.list}
      />
      <BottomBar>
        {tray.isFull ? (
          <Banner
            icon="tray-full"
            title="The merge tray is full"
            message={`Remove one of its ${MAX_EXCERPT_COUNT} parts to add another.`}
            action={{
              label: 'Open tray',
              onPress: () => navigation.navigate('MergeTray', { conversationId }),
            }}
          />
        ) : (
          <Text variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} align="center">
            {selectionText}
          </Text>
        )}
        <Button
          label="Add to merge tray"
          icon="tray-plus"
          disabled={characterCount === 0 || isTooLong || isInTray || tray.isFull}
          onPress={addToTray}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
