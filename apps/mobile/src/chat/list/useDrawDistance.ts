import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { runWhenIdle } from '../../common/runWhenIdle';

/**
 * Returns how far beyond its viewport the list renders. That is 0 from a change of `branchId` until
 * the thread is idle, so that the rows in view do not wait for the others. An undefined `branchId`,
 * of a message that is being sent, is no change.
 */
export function useDrawDistance(branchId: string | undefined): number {
  const windowHeight = useWindowDimensions().height;
  const [drawnBranchId, setDrawnBranchId] = useState(branchId);
  const isSwitching = branchId !== undefined && branchId !== drawnBranchId;

  useEffect(() => {
    if (!isSwitching) {
      return undefined;
    }
    return runWhenIdle(() => setDrawnBranchId(branchId));
  }, [isSwitching, branchId]);

  return isSwitching ? 0 : windowHeight / 2;
}
