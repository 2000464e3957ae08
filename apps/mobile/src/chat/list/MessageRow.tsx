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
  /** Given during a switch with a pager, to the rows that it replaces. */
  replacedHeight: number | undefined;
  onSelectSibling: (message: Message, siblingId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isHighlighted,
  replacedHeight,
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
        <ReplyContent
          reply={message}
          details={details}
          pager={pager}
          replacedHeight={replacedHeight}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
