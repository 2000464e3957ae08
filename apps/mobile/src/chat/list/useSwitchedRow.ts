import { useEffect, useState } from 'react';

import { runWhenIdle } from '../../common/runWhenIdle';

interface SwitchedRow {
  index: number;
  /** The height of the row before the switch. */
  height: number;
}

/** Holds the row whose pager was pressed, until the thread is idle. */
export function useSwitchedRow(): [SwitchedRow | null, (row: SwitchedRow) => void] {
  const [switchedRow, setSwitchedRow] = useState<SwitchedRow | null>(null);

  useEffect(() => {
    if (!switchedRow) {
      return undefined;
    }
    return runWhenIdle(() => setSwitchedRow(null));
  }, [switchedRow]);

  return [switchedRow, setSwitchedRow];
}
