import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { runWhenIdle } from '../../common/runWhenIdle';

/**
 * Returns how far beyond its viewport the list renders. That is 0 until the thread is idle, after the
 * list opens at its end and after a change of `branchId`, so that the rows in view do not wait for
 * the others. An undefined `branchId`, of a message that is being sent, is no change.
 */
export function useDrawDistance(branchId: string | undefined, startsAtEnd: boolean): number {
  const windowHeight = useWindowDimensions().height;
  // FlashList holds its initial row for 100 ms only, and rows measured later can displace it.
  // `useAutoScroll` holds the end for longer.
  const [drawnBranchId, setDrawnBranchId] = useState(startsAtEnd ? undefined : branchId);
  const isPending = branchId !== undefined && branchId !== drawnBranchId;

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    return runWhenIdle(() => setDrawnBranchId(branchId));
  }, [isPending, branchId]);

  return isPending ? 0 : windowHeight / 2;
}
