import {
  IconTile,
  ListRow,
  SegmentedControl,
  spacing,
  Text,
  useIsLargeText,
} from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApiClient } from '../../api/apiClient';
import { updateProviderKey } from '../../api/providerKeysApi';
import type { ProviderInfo, ProviderKey } from '../../api/schema';
import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { usePaymentPrompts } from '../usePaymentPrompts';
import { StoredKeyRow } from './StoredKeyRow';
import { useKeyMutation } from './useProviderKeys';

interface ProviderRowProps {
  provider: ProviderInfo;
}

interface PaymentModeControlProps extends ProviderRowProps {
  storedKey: ProviderKey;
}

const PAYMENT_MODES = [
  { value: 'key', label: 'My key' },
  { value: 'credits', label: 'Credits' },
] as const;

export function ProviderRow({ provider }: ProviderRowProps): ReactNode {
  const { showKeyEntry } = usePaymentPrompts();
  const isLargeText = useIsLargeText();

  if (provider.key) {
    return (
      <View>
        <StoredKeyRow provider={provider} storedKey={provider.key} />
        {(provider.acceptsCredits || !provider.key.useKey) && (
          <PaymentModeControl provider={provider} storedKey={provider.key} />
        )}
      </View>
    );
  }
  return (
    <ListRow
      aria-label={`Add key for ${provider.label}`}
      title={provider.label}
      subtitle={provider.acceptsCredits ? 'Paid with credits' : 'Needs your own key'}
      leading={!isLargeText && <IconTile text={provider.label.charAt(0)} />}
      trailing={
        <Text variant="rowStrong" color="accent">
          Add key
        </Text>
      }
      onPress={() => showKeyEntry(provider.id)}
    />
  );
}

function PaymentModeControl({ provider, storedKey }: PaymentModeControlProps): ReactNode {
  const apiClient = useApiClient();
  const isOnline = useConnectionStatus() === 'online';
  const update = useKeyMutation({
    mutationFn: (useKey: boolean) => updateProviderKey(apiClient, provider.id, { useKey }),
  });
  const isKeySelected = update.isPending ? update.variables : storedKey.useKey;

  return (
    <View style={styles.paymentMode}>
      <SegmentedControl
        label={`Pay ${provider.label} with`}
        options={PAYMENT_MODES}
        value={isKeySelected ? 'key' : 'credits'}
        disabled={!isOnline}
        onChange={(mode) => update.mutate(mode === 'key')}
      />
      {isKeySelected && storedKey.status === 'invalid' && (
        <Text variant="caption" color="danger">
          {`${provider.label} did not accept this key. Replace it, or switch to credits.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paymentMode: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
