import { Screen, ScreenScrollView, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProductIntroduction } from '../auth/ProductIntroduction';
import { SignInControls } from '../auth/SignInControls';

export function AuthScreen(): ReactElement {
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ProductIntroduction />
        <SignInControls />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: spacing.xl,
  },
});
