import { showToast } from '@branchlight/design';

import { MAX_EXCERPT_COUNT } from './mergeLimits';

export function showTrayCapacityToast(): void {
  showToast({
    type: 'info',
    title: 'Not enough room in the merge tray',
    message: `It holds ${MAX_EXCERPT_COUNT} parts. Remove some to add more.`,
  });
}
