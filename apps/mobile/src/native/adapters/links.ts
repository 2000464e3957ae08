import { Linking } from 'react-native';

import type { Links } from '../links';

export const deviceLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
