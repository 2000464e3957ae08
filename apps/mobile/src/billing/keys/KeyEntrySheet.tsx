import { Button, FormTextField, Sheet, showToast } from '@branchlight/design';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiClient } from '../../api/apiClient';
import { hasErrorCode } from '../../api/apiError';
import { getErrorText } from '../../api/errorText';
import { saveProviderKey } from '../../api/providerKeysApi';
import type { ProviderInfo } from '../../api/schema';
import { useOpenUrl } from '../../native/useOpenUrl';
import { ProviderList } from './ProviderList';
import { useKeyMutation, useProviders } from './useProviderKeys';

interface KeyEntrySheetProps {
  /** `null` closes the sheet. */
  providerId: string | null;
  onClose: () => void;
}

interface KeyFormProps {
  provider: ProviderInfo;
  onSaved: () => void;
}

const keyFormSchema = z.object({ key: z.string().trim().min(1, 'Paste your key here.') });

export function KeyEntrySheet({ providerId, onClose }: KeyEntrySheetProps): ReactNode {
  const isOpen = providerId !== null;
  const { data: providers } = useProviders({ enabled: isOpen });
  const provider = providers?.find(({ id }) => id === providerId);

  if (!provider) {
    // `ProviderList` shows the query's loading and error states.
    return (
      <Sheet isOpen={isOpen} title="Provider keys" onClose={onClose}>
        <ProviderList />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={`${provider.key ? 'Replace' : 'Add'} your ${provider.label} key`}
      subtitle={`${provider.label} bills you directly, and you use no credits`}
      onClose={onClose}
    >
      <KeyForm provider={provider} onSaved={onClose} />
    </Sheet>
  );
}

function KeyForm({ provider, onSaved }: KeyFormProps): ReactNode {
  const { id, label, keyUrl } = provider;
  const apiClient = useApiClient();
  const openUrl = useOpenUrl();
  const form = useForm({ resolver: zodResolver(keyFormSchema), defaultValues: { key: '' } });
  const saving = useKeyMutation({
    mutationFn: (key: string) =>
      saveProviderKey(apiClient, id, { key, useKey: true, shouldTest: true }),
    onError: (error) => form.setError('key', { message: describeSaveError(error, label) }),
  });
  const submitForm = form.handleSubmit(({ key }) =>
    saving.mutate(key, {
      onSuccess: () => {
        onSaved();
        showToast({ type: 'success', title: `${label} key saved` });
      },
    }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="key"
        label="API key"
        placeholder="Paste your key"
        hint="Encrypted on our server, and never stored on this device."
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Test and save"
        isLoading={saving.isPending}
        onPress={() => void submitForm()}
      />
      {keyUrl !== null && (
        <Button
          label={`Get a key from ${label}`}
          icon="open-in-new"
          variant="text"
          role="link"
          onPress={() => openUrl(keyUrl)}
        />
      )}
    </>
  );
}

function describeSaveError(error: unknown, providerLabel: string): string {
  if (hasErrorCode(error, 'invalid_key')) {
    return `${providerLabel} did not accept this key. Check that you copied all of it.`;
  }
  if (hasErrorCode(error, 'invalid_request')) {
    return 'This doesn’t look like a key. Copy it again, with nothing around it.';
  }
  return getErrorText(error);
}
