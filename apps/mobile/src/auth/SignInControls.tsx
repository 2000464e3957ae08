import { Banner, Button, spacing } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCodeText } from '../api/errorText';
import { useAppConfig } from '../common/appConfig';
import { useOpenUrl } from '../native/useOpenUrl';
import { useSession } from './useSession';
import { useSignIn } from './useSignIn';

const PROVIDER_BUTTONS = [
  { provider: 'apple', label: 'Continue with Apple', variant: 'inverse' },
  { provider: 'google', label: 'Continue with Google', variant: 'secondary' },
] as const;

export function SignInControls(): ReactElement {
  const { privacyUrl, termsUrl } = useAppConfig();
  const { pendingProvider, hasFailed, requestSignIn } = useSignIn();
  const hasExpired = useSession().status === 'expired';
  const openUrl = useOpenUrl();

  return (
    <View style={styles.controls}>
      {hasFailed && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={getErrorCodeText('sign_in_failed')}
        />
      )}
      {hasExpired && !hasFailed && (
        <Banner icon="clock-outline" title={getErrorCodeText('unauthorized')} />
      )}
      {PROVIDER_BUTTONS.map(({ provider, label, variant }) => (
        <Button
          key={provider}
          label={label}
          icon={provider}
          variant={variant}
          isLoading={pendingProvider === provider}
          disabled={pendingProvider !== null}
          onPress={() => requestSignIn(provider)}
        />
      ))}
      <View style={styles.links}>
        <Button role="link" variant="textNeutral" label="Terms" onPress={() => openUrl(termsUrl)} />
        <Button
          role="link"
          variant="textNeutral"
          label="Privacy"
          onPress={() => openUrl(privacyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  links: { flexDirection: 'row', justifyContent: 'center', marginVertical: -spacing.sm },
});
