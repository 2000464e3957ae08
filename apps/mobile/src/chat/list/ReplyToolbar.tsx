import { IconButton, spacing } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { canExcerptMessage } from '../../merge/canExcerptMessage';
import { getUncitedContent } from '../../merge/getUncitedContent';
import { useStackNavigation } from '../../navigation/routes';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { useMessageCommands } from '../actions/messageCommands';
import { useClipboard } from '../actions/useClipboard';
import type { RowDetails } from './rowDetails';

interface ReplyToolbarProps {
  reply: Message;
  details: RowDetails;
  pager: ReactNode;
}

const ICON_PROPS = { iconSize: 19, color: 'textTertiary' } as const;

export function ReplyToolbar({
  reply,
  details: { tree, canRegenerate },
  pager,
}: ReplyToolbarProps): ReactElement {
  const { id: messageId, conversationId } = reply;
  const navigation = useStackNavigation();
  const { openDialog, setComposerTarget } = useMessageCommands();
  const copyText = useClipboard();
  const isOffline = useConnectionStatus() !== 'online';

  return (
    <View style={styles.toolbar}>
      <IconButton
        {...ICON_PROPS}
        icon="source-branch"
        label="Branch from here"
        disabled={isOffline}
        onPress={() => setComposerTarget({ type: 'branch', messageId })}
      />
      {canExcerptMessage(reply) && (
        <IconButton
          {...ICON_PROPS}
          icon="tray-plus"
          label="Add to merge tray"
          onPress={() => navigation.navigate('ExcerptPicker', { conversationId, messageId })}
        />
      )}
      {reply.content !== '' && (
        <IconButton
          {...ICON_PROPS}
          icon="content-copy"
          label="Copy reply"
          onPress={() => copyText(tree ? getUncitedContent(tree, reply) : reply.content)}
        />
      )}
      {canRegenerate && (
        <IconButton
          {...ICON_PROPS}
          icon="refresh"
          label="Regenerate"
          disabled={isOffline}
          onPress={() => openDialog({ type: 'regenerate', messageId })}
        />
      )}
      <IconButton
        {...ICON_PROPS}
        icon="dots-horizontal"
        label="More actions"
        onPress={() => openDialog({ type: 'actions', messageId })}
      />
      {pager}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the first icon, rather than its target, with the text.
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -spacing.md },
});
