import { ThemeProvider, ToastHost } from '@branchlight/design';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createApiClient } from '../src/api/apiClient';
import { openAccount } from '../src/auth/account';
import { AccountProvider } from '../src/auth/AccountProvider';
import { AppConfigContext, type AppConfig } from '../src/common/appConfig';
import { ReplyStreamProvider } from '../src/messages/streaming/ReplyStreamProvider';
import { NativeServicesProvider } from '../src/native/NativeServicesProvider';
import type { StackParamList } from '../src/navigation/routes';
import { ConnectionProvider } from '../src/offline/ConnectionProvider';
import { createFakeNativeServices } from './createFakeNativeServices';

export const TEST_CONFIG: AppConfig = {
  apiUrl: 'http://127.0.0.1',
  version: '1.2.3',
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
};

/**
 * Opens a signed-in account on a mocked API. Passing the `services` of an earlier app simulates a
 * restart on the same device.
 */
export async function createTestApp(services = createFakeNativeServices()) {
  const apiClient = createApiClient({ apiUrl: TEST_CONFIG.apiUrl, sessionToken: 'test-token' });
  const apiMock = new AxiosMockAdapter(apiClient, { onNoMatch: 'throwException' });
  const account = await openAccount('test-user', apiClient, services.keyValueStorage);
  const navigation = createNavigationContainerRef<StackParamList>();

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppConfigContext value={TEST_CONFIG}>
        <NativeServicesProvider services={services}>
          <GestureHandlerRootView>
            <ThemeProvider preference="dark">
              <ConnectionProvider>
                <AccountProvider account={account}>
                  <NavigationContainer ref={navigation}>
                    <ReplyStreamProvider>{children}</ReplyStreamProvider>
                  </NavigationContainer>
                </AccountProvider>
              </ConnectionProvider>
              <ToastHost />
            </ThemeProvider>
          </GestureHandlerRootView>
        </NativeServicesProvider>
      </AppConfigContext>
    );
  }

  return {
    ...account,
    services,
    apiMock,
    navigation,
    wrapper: Wrapper,
    render: (element: ReactElement) => render(element, { wrapper: Wrapper }),
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
