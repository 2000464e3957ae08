import { Badge, formatCount, spacing } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '../../api/schema';

interface TrimmedContextNoteProps {
  reply: Message;
}

/** Names what the model did not receive. Renders nothing if it received everything. */
export function TrimmedContextNote({ reply }: TrimmedContextNoteProps): ReactNode {
  const { trimmedMessageCount, trimmedAttachmentNames } = reply;
  const messageCounts =
    trimmedMessageCount > 0 ? [formatCount(trimmedMessageCount, 'older message')] : [];
  const omissions = [...messageCounts, ...trimmedAttachmentNames];

  return (
    omissions.length > 0 && (
      <Badge
        icon="content-cut"
        label={`Context trimmed · ${omissions.join(', ')} left out`}
        style={styles.note}
      />
    )
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'center', marginTop: spacing.md },
});
