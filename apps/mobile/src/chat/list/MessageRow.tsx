import { spacing } from '@branchlight/design';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/schema';
import { FocusHighlight } from './FocusHighlight';
import { PromptContent } from './PromptContent';
import { ReplyContent } from './ReplyContent';
import type { RowDetails } from './rowDetails';
import { SiblingPager } from './SiblingPager';

interface MessageRowProps extends RowDetails {
  message: Message;
  isHighlighted: boolean;
  /** Whether a long reply may render in steps from its start. */
  isStepped: boolean;
  onSelectSibling: (message: Message, siblingId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isHighlighted,
  isStepped,
  onSelectSibling,
  ...details
}: MessageRowProps): ReactElement {
  const pager = details.siblingCount > 1 && (
    <SiblingPager {...details} onSelect={(siblingId) => onSelectSibling(message, siblingId)} />
  );

  return (
    <View style={styles.row}>
      {isHighlighted && <FocusHighlight />}
      {message.role === 'user' ? (
        <PromptContent prompt={message} details={details} pager={pager} />
      ) : (
        <ReplyContent reply={message} details={details} pager={pager} isStepped={isStepped} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
