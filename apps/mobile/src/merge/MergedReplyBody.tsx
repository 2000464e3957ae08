import { spacing } from '@branchlight/design';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MergeJob, Message } from '../api/schema';
import type { ConversationTree } from '../messages/conversationTree';
import { ReplyBody, type ReplyStepOptions } from '../messages/reply/ReplyBody';
import { isReplyRunning } from '../messages/replyStatus';
import { Citation } from './result/Citation';
import { getCitedExcerpts, type CitedExcerpt } from './result/citedExcerpts';
import { SourceList } from './result/SourceList';
import { SourceSheet } from './result/SourceSheet';

interface MergedReplyBodyProps extends ReplyStepOptions {
  reply: Message;
  job: MergeJob;
  tree: ConversationTree;
}

/** A merged reply's text with its citations, followed by its sources. */
export function MergedReplyBody({
  reply,
  job,
  tree,
  ...stepOptions
}: MergedReplyBodyProps): ReactElement {
  const [openExcerpt, setOpenExcerpt] = useState<CitedExcerpt | null>(null);
  const excerpts = useMemo(() => getCitedExcerpts(tree, job), [tree, job]);
  const renderCitation = useCallback(
    (citationNumber: number) => {
      const excerpt = excerpts[citationNumber - 1];
      return excerpt && <Citation excerpt={excerpt} onPress={() => setOpenExcerpt(excerpt)} />;
    },
    [excerpts],
  );

  return (
    <View style={styles.body}>
      <ReplyBody {...stepOptions} reply={reply} renderCitation={renderCitation} />
      {!isReplyRunning(reply) && (
        <SourceList job={job} tree={tree} excerpts={excerpts} onOpen={setOpenExcerpt} />
      )}
      <SourceSheet
        conversationId={job.conversationId}
        tree={tree}
        excerpt={openExcerpt}
        onClose={() => setOpenExcerpt(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
});
