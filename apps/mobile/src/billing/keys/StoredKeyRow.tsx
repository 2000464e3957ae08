import {
  ActionSheet,
  Badge,
  ConfirmationDialog,
  Icon,
  IconTile,
  ListRow,
  showToast,
  Spinner,
  useIsLargeText,
} from '@branchlight/design';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { useApiClient } from '../../api/apiClient';
import { deleteProviderKey, testProviderKey } from '../../api/providerKeysApi';
import type { KeyStatus, ProviderInfo, ProviderKey } from '../../api/schema';
import { usePaymentPrompts } from '../usePaymentPrompts';
import { describeKeyTest } from './describeKeyTest';
import { useKeyMutation } from './useProviderKeys';

interface StoredKeyRowProps {
  provider: ProviderInfo;
  storedKey: ProviderKey;
}

const STATUS_BADGES: Record<KeyStatus, ComponentProps<typeof Badge>> = {
  valid: { label: 'Valid', tone: 'accent', icon: 'check' },
  invalid: { label: 'Invalid', tone: 'danger', icon: 'alert-circle-outline' },
  untested: { label: 'Not tested', tone: 'neutral' },
};

/** A provider's masked key. It opens the menu that tests, replaces or deletes the key. */
export function StoredKeyRow({ provider, storedKey }: StoredKeyRowProps): ReactNode {
  const apiClient = useApiClient();
  const { showKeyEntry } = usePaymentPrompts();
  const isLargeText = useIsLargeText();
  const [overlay, setOverlay] = useState<'menu' | 'deletion' | null>(null);
  const keyTest = useKeyMutation({ mutationFn: () => testProviderKey(apiClient, provider.id) });
  const deletion = useKeyMutation({ mutationFn: () => deleteProviderKey(apiClient, provider.id) });
  const badge = STATUS_BADGES[storedKey.status];

  function testKey(): void {
    keyTest.mutate(undefined, {
      onSuccess: (outcome) => showToast(describeKeyTest(outcome, provider.label)),
    });
  }

  function deleteKey(): void {
    setOverlay(null);
    deletion.mutate();
  }

  return (
    <>
      <ListRow
        aria-label={`${provider.label} key ending in ${storedKey.last4}, ${badge.label}`}
        title={provider.label}
        subtitle={`•••• ${storedKey.last4}`}
        leading={!isLargeText && <IconTile text={provider.label.charAt(0)} />}
        trailing={
          <>
            {keyTest.isPending || deletion.isPending ? <Spinner /> : <Badge {...badge} />}
            <Icon name="dots-horizontal" color="textTertiary" />
          </>
        }
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isOpen={overlay === 'menu'}
        title={`${provider.label} key`}
        subtitle={`Ends in ${storedKey.last4}`}
        onClose={() => setOverlay(null)}
        actions={[
          { label: 'Test key', icon: 'check-decagram-outline', onPress: testKey },
          { label: 'Replace key', icon: 'key-change', onPress: () => showKeyEntry(provider.id) },
          {
            label: 'Delete key',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOverlay('deletion'),
          },
        ]}
      />
      <ConfirmationDialog
        isOpen={overlay === 'deletion'}
        title={`Delete your ${provider.label} key?`}
        message={`Branchlight erases the key ending in ${storedKey.last4}. ${provider.label} models will then ${provider.acceptsCredits ? 'use your credits' : 'need a new key'}.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteKey}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
