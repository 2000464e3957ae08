import { ScreenBannerContext } from '@branchlight/design';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import type { Account } from './auth/account';
import { BillingHost } from './billing/BillingHost';
import { ConsentSheet } from './consent/ConsentSheet';
import { startConversationCleanup } from './conversations/conversationCleanup';
import { ReplyStreamProvider } from './messages/streaming/ReplyStreamProvider';
import { useNativeServices } from './native/NativeServicesProvider';
import { StackNavigator } from './navigation/StackNavigator';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { ConnectionBanner } from './offline/ConnectionBanner';
import { startEditSync } from './offline/editSync';
import { OfflineDownloads } from './OfflineDownloads';

interface SignedInAppProps {
  account: Account;
}

const CONNECTION_BANNER = <ConnectionBanner />;

export function SignedInApp({ account }: SignedInAppProps): ReactElement {
  const navigationTheme = useNavigationTheme();
  const { fileCache } = useNativeServices();
  useEffect(() => startEditSync(account), [account]);
  useEffect(() => startConversationCleanup(account, fileCache), [account, fileCache]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <ScreenBannerContext value={CONNECTION_BANNER}>
        <ReplyStreamProvider>
          <StackNavigator />
        </ReplyStreamProvider>
        <BillingHost />
        <ConsentSheet />
        <OfflineDownloads />
      </ScreenBannerContext>
    </NavigationContainer>
  );
}
