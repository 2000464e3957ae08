import { showToast } from '@branchlight/design';

import { useNativeServices } from '../../native/NativeServicesProvider';

/** Returns a function that copies text and confirms it. */
export function useClipboard(): (text: string) => void {
  const { clipboard } = useNativeServices();
  return (text) => {
    clipboard.copyText(text);
    showToast({ type: 'success', title: 'Copied' });
  };
}
