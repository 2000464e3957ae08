import { Banner, Button, Card, SectionHeader, Sheet, useTheme } from '@branchlight/design';
import { Markdown } from '@branchlight/design/markdown';
import type { ReactElement } from 'react';

import type { ConversationTree } from '../../messages/conversationTree';
import { useStackNavigation } from '../../navigation/routes';
import { getUncitedContent } from '../getUncitedContent';
import type { CitedExcerpt } from './citedExcerpts';

interface SourceSheetProps {
  conversationId: string;
  tree: ConversationTree;
  /** `null` closes the sheet. */
  excerpt: CitedExcerpt | null;
  onClose: () => void;
}

/** Shows a cited excerpt and its source message without leaving the merged reply's branch. */
export function SourceSheet({
  conversationId,
  tree,
  excerpt,
  onClose,
}: SourceSheetProps): ReactElement {
  const { colors, tints } = useTheme();
  const navigation = useStackNavigation();
  const message = excerpt ? tree.messagesById.get(excerpt.sourceMessageId) : undefined;
  const { author = '', branchName, tone = 'neutral' } = excerpt?.source ?? {};

  function showInChat(messageId: string): void {
    onClose();
    navigation.popTo('Conversation', { conversationId, focusMessageId: messageId });
  }

  return (
    <Sheet
      isOpen={excerpt !== null}
      title={author}
      subtitle={branchName}
      onClose={onClose}
      footer={
        message && (
          <Button
            label="Show in chat"
            icon="source-branch"
            onPress={() => showInChat(message.id)}
          />
        )
      }
    >
      <SectionHeader title="Cited part" color={tone} />
      <Card style={{ borderColor: colors[tone], backgroundColor: tints[tone] }}>
        <Markdown text={excerpt?.text ?? ''} />
      </Card>
      {message && (
        <>
          <SectionHeader title="Whole message" />
          <Markdown text={getUncitedContent(tree, message)} />
        </>
      )}
      {!message && tree.isComplete && (
        <Banner
          tone="neutral"
          icon="trash-can-outline"
          message="The rest of this message was deleted with its branch."
        />
      )}
    </Sheet>
  );
}
