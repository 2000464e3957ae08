import { showToast } from '@branchlight/design';

import { getErrorText } from './errorText';

export function showErrorToast(error: unknown): void {
  showToast({ type: 'error', title: getErrorText(error) });
}
