import { ToastHost } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppConfigContext, type AppConfig } from './common/appConfig';
import type { NativeServices } from './native/nativeServices';
import { NativeServicesProvider } from './native/NativeServicesProvider';
import { ConnectionProvider } from './offline/ConnectionProvider';
import { ThemePreferenceProvider } from './settings/ThemePreferenceProvider';

interface RootProvidersProps {
  services: NativeServices;
  config: AppConfig;
  children: ReactNode;
}

/** The providers that do not depend on who is signed in. */
export function RootProviders({ services, config, children }: RootProvidersProps): ReactElement {
  return (
    <AppConfigContext value={config}>
      <NativeServicesProvider services={services}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemePreferenceProvider>
                <ConnectionProvider>{children}</ConnectionProvider>
                <ToastHost />
              </ThemePreferenceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </NativeServicesProvider>
    </AppConfigContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
