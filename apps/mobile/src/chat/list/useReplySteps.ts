import { useKeyedState } from '@branchlight/design';
import { useWindowDimensions } from 'react-native';

import type { Message } from '../../api/schema';
import type { ReplySteps } from '../../messages/reply/ReplyBody';
import { isReplyRunning } from '../../messages/replyStatus';

/** In square points, with the margins and spacing of a typical reply. */
const AREA_PER_CHARACTER = 400;
/** A shorter reply can end in view, where a later step would move the rows below it. */
const MIN_SCREEN_COUNT = 1.5;
const STEPS_PER_SCREEN = 2;

/**
 * Makes a long reply that a branch switch brings into view render its first screen at once, and the
 * rest in steps. `replacedHeight` is the height of the switched row, and undefined at other times.
 */
export function useReplySteps(reply: Message, replacedHeight: number | undefined): ReplySteps {
  const { width, height } = useWindowDimensions();

  const [steps] = useKeyedState(reply.id, (): ReplySteps => {
    const screenLength = Math.round((width * height) / AREA_PER_CHARACTER);
    const isLong = reply.content.length > MIN_SCREEN_COUNT * screenLength;
    if (replacedHeight === undefined || !isLong || isReplyRunning(reply)) {
      return {};
    }
    return {
      maxInitialLength: screenLength,
      maxStepLength: Math.round(screenLength / STEPS_PER_SCREEN),
      // Until its next scroll event, the list renders for an offset within the replaced row.
      minPartialHeight: replacedHeight + height,
    };
  });
  return steps;
}
