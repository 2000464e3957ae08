import { GestureScrollView, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '../../api/schema';
import { hasLinkDefinition } from '../../messages/reply/hasLinkDefinition';
import { ReplyBody } from '../../messages/reply/ReplyBody';
import { ReplyFailureCard } from '../../messages/reply/ReplyFailureCard';
import { ReplyFinishNotice } from '../../messages/reply/ReplyFinishNotice';
import { TrimmedContextNote } from '../../messages/reply/TrimmedContextNote';
import { useRemainingScreenCount } from './useRemainingScreenCount';

interface AnswerBodyProps {
  reply: Message;
  isBlind: boolean;
  isOffscreen: boolean;
}

/** In characters. A commit cannot be interrupted, so a column catches up in small steps. */
const STEP_LENGTH = 120;
/** About how many characters fill a column on a phone. */
const FIRST_SCREEN_LENGTH = 800;
/** How many screens a column renders ahead. A fling passes several, and a swipe reveals one. */
const MAX_SCREEN_COUNTS = { visible: 4, offscreen: 1 };

function getMaxScreenCount(reply: Message, isOffscreen: boolean): number {
  if (isOffscreen) {
    return MAX_SCREEN_COUNTS.offscreen;
  }
  return hasLinkDefinition(reply.content) ? Infinity : MAX_SCREEN_COUNTS.visible;
}

/** The scrolling part of a column. It renders the text only as far as the reader may soon get. */
export function AnswerBody({ reply, isBlind, isOffscreen }: AnswerBodyProps): ReactElement {
  const { remainingScreenCount, scrollProps } = useRemainingScreenCount();
  const maxScreenCount = getMaxScreenCount(reply, isOffscreen);

  return (
    <GestureScrollView
      {...scrollProps}
      testID="answer-body"
      style={styles.viewport}
      contentContainerStyle={styles.body}
    >
      {reply.status === 'failed' && <ReplyFailureCard reply={reply} isBlind={isBlind} />}
      <TrimmedContextNote reply={reply} />
      <ReplyBody
        reply={reply}
        maxInitialLength={isOffscreen ? STEP_LENGTH : FIRST_SCREEN_LENGTH}
        minStepLength={remainingScreenCount > 0 ? STEP_LENGTH : 1}
        maxStepLength={remainingScreenCount < maxScreenCount ? STEP_LENGTH : 0}
        footer={<ReplyFinishNotice reply={reply} />}
      />
    </GestureScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
