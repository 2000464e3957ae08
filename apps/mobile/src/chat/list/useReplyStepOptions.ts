import { useWindowDimensions } from 'react-native';

import type { Message } from '../../api/schema';
import { hasLinkDefinition } from '../../messages/reply/hasLinkDefinition';
import type { ReplyStepOptions } from '../../messages/reply/ReplyBody';
import { isReplyRunning } from '../../messages/replyStatus';

/** In square points, with the margins and spacing of a typical reply. */
const AREA_PER_CHARACTER = 400;
/** A shorter reply can end in view, where a later step would move the rows below it. */
const MIN_SCREEN_COUNT = 1.5;
const STEPS_PER_SCREEN = 2;

/** If `isStepped`, makes a long reply render its first screen at once, and the rest in steps. */
export function useReplyStepOptions(reply: Message, isStepped: boolean): ReplyStepOptions {
  const { width, height } = useWindowDimensions();
  const charactersPerScreen = Math.round((width * height) / AREA_PER_CHARACTER);
  const screenCount = reply.content.length / charactersPerScreen;

  if (
    !isStepped ||
    screenCount < MIN_SCREEN_COUNT ||
    isReplyRunning(reply) ||
    hasLinkDefinition(reply.content)
  ) {
    return {};
  }
  return {
    maxInitialLength: charactersPerScreen,
    maxStepLength: Math.round(charactersPerScreen / STEPS_PER_SCREEN),
    // Without it, the list would reach its end after the first screen, and start to follow the text.
    minPartialHeight: screenCount * height,
  };
}
