import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../clipboard';

export const deviceClipboard: Clipboard = {
  copyText: (text) => SystemClipboard.setString(text),
};
