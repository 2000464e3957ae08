import { Appearance as SystemAppearance } from 'react-native';

import type { Appearance } from '../appearance';

export const deviceAppearance: Appearance = {
  setColorScheme: (colorScheme) =>
    SystemAppearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
