import { Button, Icon, IconTile, ListRow, RowGroup, Sheet } from '@branchlight/design';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { recordConsent } from '../api/accountApi';
import { useApiClient } from '../api/apiClient';
import { queryKeys } from '../api/queryKeys';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useAppConfig } from '../common/appConfig';
import { useModels } from '../models/useModels';
import { useOpenUrl } from '../native/useOpenUrl';
import { useAccountStore, useAccountStoreApi } from '../offline/accountStores';
import { consentRequestStore } from './useRequireConsent';

export function ConsentSheet(): ReactElement {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const openUrl = useOpenUrl();
  const { privacyUrl } = useAppConfig();
  const store = useAccountStoreApi(consentRequestStore);
  const isOpen = useAccountStore(consentRequestStore, (state) => state.deferredAction !== null);
  const { data: models } = useModels();
  const providerLabels = [...new Set(models?.map((model) => model.providerLabel))];
  // Keeps the user loaded for `useRequireConsent`.
  useCurrentUser();

  function closeSheet(): void {
    store.setState({ deferredAction: null });
  }

  const consentMutation = useMutation({
    mutationFn: () => recordConsent(apiClient),
    onSuccess(user) {
      queryClient.setQueryData(queryKeys.currentUser, user);
      store.getState().deferredAction?.();
      closeSheet();
    },
  });

  const buttons = (
    <>
      <Button
        label="Agree and continue"
        isLoading={consentMutation.isPending}
        disabled={!models}
        onPress={() => consentMutation.mutate()}
      />
      <Button label="Not now" variant="textNeutral" onPress={closeSheet} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title="Before your first prompt" footer={buttons} onClose={closeSheet}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="domain" tone="blue" />}
          title="Who receives it"
          subtitle={`The provider of each model that answers: ${providerLabels.join(', ')}.`}
        />
        <ListRow
          leading={<IconTile icon="text-box-outline" tone="purple" />}
          title="What they receive"
          subtitle="Your prompt, the earlier messages and files on its branch, and any persona or memory that you use."
        />
        <ListRow
          role="link"
          leading={<IconTile icon="shield-check-outline" tone="accent" />}
          title="Privacy policy"
          trailing={<Icon name="open-in-new" size={18} color="textTertiary" />}
          onPress={() => openUrl(privacyUrl)}
        />
      </RowGroup>
    </Sheet>
  );
}
