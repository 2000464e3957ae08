import { ConfirmationDialog, formatCount, Icon, ListRow, showToast } from '@branchlight/design';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { deleteAccount } from '../api/accountApi';
import { useApiClient } from '../api/apiClient';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useSessionManager } from '../auth/useSession';

export function DeleteAccountRow(): ReactElement {
  const apiClient = useApiClient();
  const { endSession } = useSessionManager();
  const creditBalance = useCurrentUser().data?.creditBalance ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletionMutation = useMutation({
    async mutationFn() {
      await deleteAccount(apiClient);
      await endSession();
    },
    onSuccess: () => showToast({ type: 'success', title: 'Your account was deleted' }),
  });
  const creditWarning =
    creditBalance > 0 ? ` You will lose ${formatCount(creditBalance, 'unused credit')}.` : '';

  return (
    <>
      <ListRow
        leading={<Icon name="trash-can-outline" color="danger" />}
        title="Delete account"
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isOpen={isConfirming}
        title="Delete your account?"
        message={`All your chats, files, personas, memory and keys will be deleted.${creditWarning} This can’t be undone.`}
        confirmLabel="Delete account"
        isDestructive
        isLoading={deletionMutation.isPending}
        onConfirm={() => deletionMutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
