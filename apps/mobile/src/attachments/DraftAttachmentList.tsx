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

  function revealNewItem(): void {
    if (items.at(-1)?.uploadState !== 'stored') {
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
      onContentSizeChange={revealNewItem}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {items.map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
