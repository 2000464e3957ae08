import { ScreenBannerContext } from '@branchlight/design';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StackNavigator } from './navigation/StackNavigator';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { ConnectionBanner } from './offline/ConnectionBanner';

const CONNECTION_BANNER = <ConnectionBanner />;

export function SignedInApp(): ReactElement {
  const navigationTheme = useNavigationTheme();

  return (
    <NavigationContainer theme={navigationTheme}>
      <ScreenBannerContext value={CONNECTION_BANNER}>
        <StackNavigator />
      </ScreenBannerContext>
    </NavigationContainer>
  );
}
