import { IconButton, spacing } from '@branchlight/design';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AttachmentChip } from './AttachmentChip';
import { useDraftAttachmentList, type DraftAttachment } from './draftAttachmentStore';
import { UploadChip } from './UploadChip';
import { useDraftAttachmentEditor } from './useDraftAttachments';

export function DraftAttachmentList({ draftKey }: { draftKey: string }): ReactNode {
  const items = useDraftAttachmentList(draftKey);
  const editor = useDraftAttachmentEditor(draftKey);
  const scrollViewRef = useRef<ScrollView>(null);
  // A failed upload blocks sending, so it comes first.
  const failedItems = items.filter((item) => item.uploadState === 'failed');
  const otherItems = items.filter((item) => item.uploadState !== 'failed');

  function renderChip(item: DraftAttachment): ReactNode {
    const name = item.uploadState === 'stored' ? item.attachment.fileName : item.file.name;
    const removeButton = (
      <IconButton
        icon="close"
        iconSize={18}
        label={`Remove ${name}`}
        onPress={() => editor.removeItem(item.id)}
      />
    );
    return item.uploadState === 'stored' ? (
      <AttachmentChip key={item.id} attachment={item.attachment} trailing={removeButton} />
    ) : (
      <UploadChip
        key={item.id}
        item={item}
        trailing={removeButton}
        onRetry={() => void editor.uploadItem(item)}
      />
    );
  }

  function revealUnstoredItem(): void {
    if (failedItems.length > 0) {
      scrollViewRef.current?.scrollTo({ x: 0 });
    } else if (items.at(-1)?.uploadState !== 'stored') {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealUnstoredItem}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {[...failedItems, ...otherItems].map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
